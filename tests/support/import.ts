import Papa from 'papaparse';
import { plainStyle } from '@/core/export/csv';
import type { Answers } from '@/core/import/questions';
import type { KindName } from '@/core/records/registry';
import { fileOfBytes } from '@/core/source-file';
import type { Engine } from '@/engine/engine';
import { csvOf } from '@/engine/export/csv';
import { runImport } from '@/engine/import/run';
import { openImportFile } from '@/engine/import/sheets';
import { surveyFile } from '@/engine/import/survey';
import type { Job } from '@/engine/job';
import { listNotes } from '@/store/import/history';

type Content = string | Uint8Array;

export async function surveyOf(engine: Engine, content: Content, answers: Answers = {}) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const file = await openImportFile(fileOfBytes('records', bytes), engine.today());
  return surveyFile(file, answers, engine.today());
}

/** Imports a file, taking the proposals, and gives the run with all its notes. */
export async function importInto(engine: Engine, content: Content, answers?: Answers, job?: Job) {
  const run = await runImport(engine, await surveyOf(engine, content, answers), job);
  const notes = await listNotes(engine.db, run.id);
  for (let page = notes; page.length > 0; notes.push(...page)) {
    page = await listNotes(engine.db, run.id, notes.at(-1));
  }
  return { ...run, notes };
}

/** The farm's records as the export shows them, by header. */
export async function exportedRows(engine: Engine, kind: KindName) {
  let text = '';
  for await (const piece of csvOf(engine.db, kind, plainStyle)) text += piece;
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
