import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { plantNamed } from '@/core/encyclopedia/search';
import { findGrid } from '@/core/import/calendar-grid';
import { isFiller, type Row } from '@/core/import/cells';
import { findExported, type ExportedLayout } from '@/core/import/exported';
import { makePlan, proposeKind, type Plan } from '@/core/import/plan';
import { dateInHeader } from '@/core/import/quantity-columns';
import {
  dateOrderQuestion,
  decimalMarkQuestion,
  encodingQuestion,
  type Answers,
  type Question,
} from '@/core/import/questions';
import { holdsDates, holdsQuantities } from '@/core/import/roles';
import { cleanRow, exportedReader, sheetReader, type RowReader } from '@/core/import/rows';
import type { ImportFile, Sheet } from '@/core/import/sheet';
import { Spelling } from '@/core/import/spelling';
import { remembered } from '@/core/remembered';
import { kindNames, type KindName } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { loadEncyclopedia } from '@/i18n/encyclopedia/load';
import { startJob, type Job } from '../job';
import { listOfGrid } from './calendar-list';
import { refuseBrokenZip } from './sheets';

/** A sheet, and how it is to be read. */
export interface Part {
  sheet: Sheet;
  kind: KindName;
  readRow: RowReader;
  /** Its first rows. */
  head: Row[];
  /** Whether `sheet` and `head` are the list that was made of a wall chart. */
  isChart?: boolean;
  /** Absent for the app's own export, whose columns are known. */
  plan?: Plan;
  questions: Question[];
}

export interface Survey {
  file: ImportFile;
  answers: Answers;
  /** In the order in which they are written. */
  parts: Part[];
  questions: Question[];
}

const HEAD_ROWS = 600;

async function headOf(sheet: Sheet, encoding?: string): Promise<Row[]> {
  const head: Row[] = [];
  for await (const { rows } of sheet.read(encoding)) {
    head.push(...rows.slice(0, HEAD_ROWS - head.length).map(cleanRow));
    if (head.length >= HEAD_ROWS) break;
  }
  return head;
}

interface Columns {
  afterLine: number;
  isDate(column: number): boolean;
  isNumber(column: number): boolean;
}

/** Reads on only while a date or a number is in doubt and nothing has settled it. */
async function settleSpelling(
  sheet: Sheet,
  spelling: Spelling,
  columns: Columns,
  answers: Answers,
  job: Job,
) {
  const dateOrder = () => answers.dateOrder ?? spelling.dateOrder;
  const decimalMark = () => spelling.decimalMark ?? answers.decimalMark;
  for await (const { rows, done } of sheet.read(answers.encoding)) {
    for (const row of rows) {
      if (row.line > columns.afterLine && !row.fault)
        spelling.observe(cleanRow(row), columns.isDate, columns.isNumber);
    }
    if (!(spelling.dateDoubt && !dateOrder()) && !(spelling.numberDoubt && !decimalMark())) break;
    await job.progress(done, sheet.size);
  }
  const { dateDoubt, numberDoubt } = spelling;
  const questions = [
    dateDoubt && !spelling.dateOrder ? dateOrderQuestion(dateDoubt, !dateOrder()) : [],
    numberDoubt && !spelling.decimalMark ? decimalMarkQuestion(numberDoubt, !decimalMark()) : [],
  ].flat();
  return { questions, dateOrder: dateOrder(), decimalMark: decimalMark() };
}

async function speciesFinder() {
  const book = await loadEncyclopedia();
  return remembered((name) => (book.plants.has(name) ? name : plantNamed(book, name)?.id));
}

const exportedIn = (head: Row[]): ExportedLayout | null => (head[0] ? findExported(head[0]) : null);

async function surveyList(
  sheet: Sheet,
  head: Row[],
  answers: Answers,
  today: Day,
  job: Job,
): Promise<Part> {
  const spelling = new Spelling(today);
  const exported = exportedIn(head);
  if (exported && (answers.kind ?? exported.kind) === exported.kind) {
    const isDate = (column: number) => {
      const it = exported.columns[column];
      return it?.holds === 'field' && it.rule.type.startsWith('day');
    };
    const columns = { afterLine: 1, isDate, isNumber: () => false };
    const { questions, ...found } = await settleSpelling(sheet, spelling, columns, answers, job);
    const readRow = exportedReader(exported, 1, { today, ...found });
    return { sheet, kind: exported.kind, readRow, head, questions };
  }

  if (head.every(isFiller)) refuse('file', msg`This file has no rows to import.`);
  const plan = makePlan(head, answers.kind ?? proposeKind(head, today), answers, today);
  const { roles, headers, headerLine } = plan;
  const columns = {
    afterLine: plan.dataAfterLine,
    isDate: (column: number) => holdsDates(roles[column] ?? null),
    isNumber: (column: number) => holdsQuantities(roles[column] ?? null),
  };
  const dated = headers.map((it) => (dateInHeader(it, today) ? it.replace(/\s*\(.*\)$/, '') : ''));
  spelling.observe({ line: headerLine, cells: dated }, columns.isNumber, () => false);
  const { questions, ...found } = await settleSpelling(sheet, spelling, columns, answers, job);
  const findSpecies = plan.kind === 'plant' ? await speciesFinder() : undefined;
  const readRow = sheetReader(plan, answers, { today, ...found }, findSpecies);
  return {
    sheet,
    kind: plan.kind,
    readRow,
    head,
    plan,
    questions: [...plan.questions, ...questions],
  };
}

const surveySheet: typeof surveyList = async (sheet, head, answers, today, job) => {
  const grid = (answers.kind ?? 'production') === 'production' && findGrid(head, today);
  if (!grid) return surveyList(sheet, head, answers, today, job);
  const list = listOfGrid(sheet, head, grid, answers.date);
  const given: Answers = {
    ...answers,
    kind: 'production',
    headerLine: grid.header.line,
    columns: { ...Object.fromEntries(list.roles.entries()), ...answers.columns },
  };
  const part = await surveyList(list.sheet, list.head, given, today, job);
  return { ...part, isChart: true, questions: [list.question, ...part.questions] };
};

async function partsOf(file: ImportFile, answers: Answers, today: Day, job: Job): Promise<Part[]> {
  const heads: Row[][] = [];
  for (const sheet of file.sheets) heads.push(await headOf(sheet, answers.encoding));
  const survey = (index: number, given = answers) =>
    surveySheet(file.sheets[index] as Sheet, heads[index] ?? [], given, today, job);
  if (file.sheets.length === 0) refuse('file', msg`This file has no rows to import.`);
  if (answers.sheet !== undefined || file.sheets.length === 1)
    return [await survey(answers.sheet ?? 0)];

  const parts: Part[] = [];
  if (file.isZip && heads.every(exportedIn)) {
    for (const index of heads.keys())
      parts.push(await survey(index, { ...answers, kind: undefined }));
    return parts.sort((a, b) => kindNames.indexOf(a.kind) - kindNames.indexOf(b.kind));
  }
  // A workbook may start with a cover or a summary, or keep each kind on a sheet of its own.
  const fits = heads.map((head) => {
    if (findGrid(head, today)) return (answers.kind ?? 'production') === 'production' ? 2 : 0;
    const kind = proposeKind(head, today);
    const plan = makePlan(head, answers.kind ?? kind, {}, today);
    const isUsable = plan.headerLine > 0 && !plan.questions.some((it) => it.topic === 'columns');
    return isUsable ? (plan.kind === kind ? 2 : 1) : 0;
  });
  return [await survey(fits.indexOf(Math.max(...fits) as 0))];
}

/** Proposes how to read a file, and says what it must ask first. It reads no record of the farm. */
export async function surveyFile(
  file: ImportFile,
  answers: Answers,
  today: Day,
  job = startJob(),
): Promise<Survey> {
  const parts = await partsOf(file, answers, today, job).catch(refuseBrokenZip);
  const all = [
    ...(answers.encoding ? [encodingQuestion(false)] : []),
    ...parts.flatMap((it) => it.questions),
  ];
  const questions = all.filter(
    (it, index) => all.findIndex(({ topic }) => topic === it.topic) === index,
  );
  return { file, answers, parts, questions };
}
