import { msg } from '@lingui/core/macro';
import { limits, refuseSize } from '@/core/import/limits';
import { MustAsk } from '@/core/import/questions';
import type { Candidate, Note } from '@/core/import/reading';
import type { KindName } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { buildDerived, dropDerived } from '@/store/derived/rebuild';
import { createFamilyTables, dropFamilyTables } from '@/store/import/family';
import { listNotes, putRun, type ImportNote, type ImportRun } from '@/store/import/history';
import { Twins } from '@/store/import/twins';
import { Changes } from '../changes';
import type { Engine } from '../engine';
import { startJob, type Job } from '../job';
import { Ledger } from './ledger';
import type { NewSources } from './mentions';
import { linkParents } from './parents';
import { withheldCheck } from './pooled';
import { refuseBrokenZip } from './sheets';
import type { Part, Survey } from './survey';
import { Writer, type Valid } from './writer';

const RECORDS_A_BATCH = 1000;
/** From here on, building totals and tasks afresh is quicker than keeping them up row by row. */
const BULK_BYTES = 500_000;
export const PREVIEW_ROWS = 2000;
const EXAMPLES = 5;

export interface Preview {
  run: ImportRun;
  /** Whether the counts cover the file, and not only its first rows. */
  isWhole: boolean;
  examples: (Valid & { kind: KindName })[];
  notes: (ImportNote & { id: string })[];
  /** Some names of sources that are no record. */
  newSources: string[];
}

async function* batchesOf({ sheet, readRow }: Part, encoding?: string) {
  let readings: (Candidate | Note)[] = [];
  for await (const { rows, done } of sheet.read(encoding)) {
    for (const row of rows) {
      if (row.line > limits.rows + 1) refuseSize();
      readings.push(...readRow(row));
      if (readings.length < RECORDS_A_BATCH) continue;
      yield { readings, done };
      readings = [];
    }
  }
  yield { readings, done: sheet.size };
}

async function writeFile(
  changes: Changes,
  survey: Survey,
  job: Job,
  { mostRows = Infinity, isBulk = false },
) {
  const { file, answers, parts } = survey;
  const open = survey.questions.find((it) => it.isOpen);
  if (open) throw new MustAsk(open);
  const { db } = changes;
  const ledger = new Ledger(changes, file.name);
  const result = { run: ledger.run, isWhole: true, examples: [] as Preview['examples'] };
  const newSources = new Set<string>();
  const mayHoldWithheld = await withheldCheck(db);
  if (isBulk) await dropDerived(db);
  const twins = await Twins.open(db);
  const sources: NewSources = {
    create: answers.createSources ?? false,
    species: answers.species ?? parts[0]?.plan?.species,
    seen: (name) => newSources.size < 20 && newSources.add(name),
  };
  const writer = new Writer(ledger, twins, sources, mayHoldWithheld);
  await createFamilyTables(db);

  const total = parts.reduce((sum, it) => sum + it.sheet.size, 0) || 1;
  let [before, rowCount] = [0, 0];
  for (const part of parts) {
    const { kind, sheet } = part;
    const stretch = job.part(before / total, (before += sheet.size) / total);
    const reading = kind === 'animal' ? stretch.part(0, 0.6) : stretch;
    ledger.file = parts.length > 1 ? sheet.name : null;
    for await (const { readings, done } of batchesOf(part, answers.encoding)) {
      result.isWhole = rowCount < mostRows || (result.isWhole && readings.length === 0);
      if (!result.isWhole) break;
      rowCount += readings.length;
      const added = await writer.write(kind, readings);
      result.examples.push(
        ...added.slice(0, EXAMPLES - result.examples.length).map((it) => ({ ...it, kind })),
      );
      await reading.progress(done, sheet.size);
    }
    if (!result.isWhole) break;
    const isLastOfAnimals = kind === 'animal' && parts[parts.indexOf(part) + 1]?.kind !== kind;
    if (isLastOfAnimals) await linkParents(ledger, writer.youngCount, stretch.part(0.6, 1));
  }
  if (rowCount === 0) refuse('file', msg`This file has no rows to import.`);
  await dropFamilyTables(db);
  await twins.close();
  return { ...result, newSources: [...newSources] };
}

/** One transaction: a failure, a cancel or a question on the way leaves the farm as it was. */
export const runImport = (engine: Engine, survey: Survey, job = startJob()): Promise<ImportRun> =>
  engine.write(async (changes) => {
    const isBulk = survey.parts.reduce((sum, it) => sum + it.sheet.size, 0) > BULK_BYTES;
    const writing = job.part(0, isBulk ? 0.85 : 1);
    const { run } = await writeFile(changes, survey, writing, { isBulk }).catch(refuseBrokenZip);
    if (isBulk) await buildDerived(changes.db);
    await putRun(changes.db, run);
    await job.progress(1, 1);
    return run;
  });

/** The import itself on the first rows, rolled back, so that a preview cannot differ from the result. */
export async function previewImport(
  engine: Engine,
  survey: Survey,
  job = startJob(),
): Promise<Preview> {
  const db = await engine.db.startTransaction().execute();
  try {
    const changes = new Changes(db, engine.device);
    const result = await writeFile(changes, survey, job, { mostRows: PREVIEW_ROWS }).catch(
      refuseBrokenZip,
    );
    return { ...result, notes: await listNotes(db, result.run.id) };
  } finally {
    await db.rollback().execute();
  }
}
