import { sql } from 'kysely';
import type { Day } from '@/core/days';
import type { Outcome } from '@/core/import/reading';
import type { KindName } from '@/core/records/registry';
import type { Db } from '../connection';
import { PAGE_SIZE } from '../page';

// What imports did is kept among the local state: it is no record, so no backup or export holds it.

export interface ImportRun {
  id: string;
  fileName: string;
  date: Day;
  added: Partial<Record<KindName, number>>;
  noted: Record<Outcome, number>;
}

/** A row that was not taken, or was taken with a part left out. */
export interface ImportNote {
  /** Within a zip. */
  file: string | null;
  line: number;
  outcome: Outcome;
  reason: string;
  /** The start of the row. */
  text: string;
}

const RUNS = 'import/run/';
const notesOf = (runId: string) => `import/of/${runId}/notes/`;
const recordsOf = (runId: string, kind: KindName) => `import/of/${runId}/${kind}/`;
const spansOf = (kind: string) => `import/spans/${kind}/`;
const numbered = (prefix: string, place: number) => prefix + String(place).padStart(9, '0');
const under = (prefix: string) => sql`key > ${prefix} and key < ${`${prefix}~`}`;

const putText = (db: Db, key: string, value: string) =>
  db.replaceInto('localState').values({ key, value }).execute();

const put = (db: Db, key: string, value: unknown) => putText(db, key, JSON.stringify(value));

export const putRun = (db: Db, run: ImportRun) => put(db, RUNS + run.id, run);

/** Newest first. */
export async function listRuns(db: Db): Promise<ImportRun[]> {
  const { rows } = await sql<{ value: string }>`
    select value from localState where ${under(RUNS)} order by key desc limit 50`.execute(db);
  return rows.map((row) => JSON.parse(row.value));
}

export async function getRun(db: Db, id: string): Promise<ImportRun | null> {
  const query = db
    .selectFrom('localState')
    .select('value')
    .where('key', '=', RUNS + id);
  return JSON.parse((await query.executeTakeFirst())?.value ?? 'null');
}

export async function forgetRun(db: Db, { id, added }: ImportRun): Promise<void> {
  for (const kind of Object.keys(added)) {
    await sql`delete from localState where ${under(`${spansOf(kind)}${id}/`)}`.execute(db);
  }
  await sql`delete from localState where key = ${RUNS + id}`.execute(db);
  await sql`delete from localState where ${under(`import/of/${id}/`)}`.execute(db);
}

/** Where a page of added records is kept, and the days that it covers. */
export interface PageSpan {
  key: string;
  from: Day;
  to: Day;
}

export function spanOf(entries: object[]): Omit<PageSpan, 'key'> {
  const days = entries.map((it) => ('date' in it ? String(it.date) : '')).sort();
  return { from: days[0] ?? '', to: days.at(-1) ?? '' };
}

/**
 * Keeps the ids of added records, each with its row's fingerprint if it has one. `place` is the
 * number of records of this kind that the import added before these.
 */
export async function putAdded(
  db: Db,
  runId: string,
  kind: KindName,
  place: number,
  entries: { id: string }[],
  fingerprints: string[],
) {
  const key = numbered(recordsOf(runId, kind), place);
  // As the keys of an object, a million ids would stay in the engine's table of names.
  const pairs = entries.map((it, at) => `"${it.id}":${JSON.stringify(fingerprints[at] ?? '')}`);
  await putText(db, key, `{${pairs.join()}}`);
  if (fingerprints.some(Boolean)) {
    await put(db, numbered(`${spansOf(kind)}${runId}/`, place), { key, ...spanOf(entries) });
  }
}

export async function listSpans(db: Db, kind: KindName): Promise<PageSpan[]> {
  const query = sql<{ value: string }>`select value from localState where ${under(spansOf(kind))}`;
  return (await query.execute(db)).rows.map((row) => JSON.parse(row.value));
}

/** A subquery of the ids that an import added. */
export const addedIds = (runId: string, kind: KindName) => sql`(
  select listed.key from (select value as ids from localState where ${under(recordsOf(runId, kind))}),
    json_each(ids) listed)`;

export async function* addedIdPages(db: Db, runId: string, kind: KindName) {
  const prefix = recordsOf(runId, kind);
  for (let after = prefix; ;) {
    const { rows } = await sql<{ key: string; value: string }>`
      select key, value from localState where key > ${after} and key < ${`${prefix}~`}
      order by key limit 1`.execute(db);
    if (!rows[0]) return;
    yield Object.keys(JSON.parse(rows[0].value));
    after = rows[0].key;
  }
}

export async function putNotes(db: Db, runId: string, place: number, notes: ImportNote[]) {
  const rows = notes.map((note, index) => [numbered(notesOf(runId), place + index), note]);
  await sql`
    insert into localState (key, value)
    select value ->> 0, value -> 1 from json_each(${JSON.stringify(rows)})`.execute(db);
}

export async function listNotes(
  db: Db,
  runId: string,
  after?: { id: string },
): Promise<(ImportNote & { id: string })[]> {
  const { rows } = await sql<{ key: string; value: string }>`
    select key, value from localState
    where key > ${after?.id ?? notesOf(runId)} and key < ${`${notesOf(runId)}~`}
    order by key limit ${PAGE_SIZE}`.execute(db);
  return rows.map(({ key, value }) => ({ id: key, ...JSON.parse(value) }));
}
