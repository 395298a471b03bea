// Runs the app's importer on an empty farm in memory. See docs/import.md.
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { i18n } from '@lingui/core';
import { plainStyle } from '@/core/export/csv';
import { MustAsk, type Question, type Topic } from '@/core/import/questions';
import { Refusal } from '@/core/refusal';
import { fileOfBytes } from '@/core/source-file';
import { fakeDevice } from '@/device/fake';
import { openEngine } from '@/engine/engine';
import { csvOf } from '@/engine/export/csv';
import { runImport } from '@/engine/import/run';
import { openImportFile } from '@/engine/import/sheets';
import { surveyFile } from '@/engine/import/survey';
import { addedCount } from '@/engine/import/undo';
import { listNotes } from '@/store/import/history';
import { columnAnswers, parseCommand, sheetAnswer, UsageError } from './try-import-flags';

const flagFor: Record<Topic, string> = {
  encoding:
    '--encoding, such as windows-1252 (Western Europe), windows-1254 (Turkish), windows-1256 (Arabic) or utf-16le',
  columns: '--column FIELD=HEADER or --column FIELD=NUMBER',
  type: '--type milk|eggs|wool|crop',
  unit: '--unit L|gal|kg|g|lb|oz|count|bunch',
  species: '--species, such as cattle',
  date: '--date YYYY-MM-DD',
  dateOrder: '--day-first or --month-first',
  decimalMark: '--locale, such as en (1,234.5) or de (1.234,5)',
};

const ask = ({ message, topic }: Question) =>
  console.error(`${i18n._(message)} Answer with ${flagFor[topic]}.`);

async function main(): Promise<number> {
  const { kind, path, answers, columns, sheet } = parseCommand(process.argv.slice(2));
  const today = new Date().toLocaleDateString('sv');
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
  const file = await openImportFile(fileOfBytes(basename(path), bytes), today);
  answers.sheet = sheetAnswer(file, sheet);
  let survey = await surveyFile(file, answers, today);
  const [part] = survey.parts;
  if (part && columns.length > 0) {
    survey = await surveyFile(file, { ...answers, ...columnAnswers(kind, part, columns) }, today);
  }
  const open = survey.questions.filter((it) => it.isOpen);
  open.forEach(ask);
  if (open.length > 0) return 1;
  if (survey.parts.length < file.sheets.length) {
    const names = file.sheets.map((it) => it.name).join(', ');
    console.error(`Read the sheet ${part?.sheet.name}. Choose among ${names} with --sheet.`);
  }

  const engine = await openEngine(fakeDevice({ today }));
  const run = await runImport(engine, survey);
  for await (const text of csvOf(engine.db, kind, plainStyle)) process.stdout.write(text);
  let notes = await listNotes(engine.db, run.id);
  for (; notes.length > 0; notes = await listNotes(engine.db, run.id, notes.at(-1))) {
    for (const { file, line, reason, text } of notes) {
      console.error(`${file ? `${file}, line` : 'Line'} ${line}: ${reason} [${text}]`);
    }
  }
  const { zero, known, skipped } = run.noted;
  if (zero + known + skipped > 0) {
    console.error(
      `Not taken: ${zero} with a quantity of zero, ${known} repeated, ${skipped} other.`,
    );
  }
  return addedCount(run) === 0 && skipped > 0 ? 1 : 0;
}

function report(error: unknown): number {
  if (error instanceof MustAsk) ask(error.question);
  else if (error instanceof Refusal)
    error.problems.forEach((it) => console.error(i18n._(it.message)));
  else if (error instanceof UsageError || (error instanceof Error && 'syscall' in error)) {
    console.error(error.message);
    return 2;
  } else throw error;
  return 1;
}

void main()
  .catch(report)
  .then((code) => (process.exitCode = code));
