import { CompiledQuery } from 'kysely';
import { fieldsOf, type KindName } from '@/core/records/registry';
import { runAll, type Db } from '../connection';

const linkLabel = (kind: string, field: string, label = 'name') =>
  `(select ${label} from ${kind} where id = it.${field})`;

/** What makes two records the same, as SQL over the row `it`. */
function likeness(kind: KindName): string[] {
  const own = (...fields: string[]) => fields.map((field) => `it.${field}`);
  if (kind === 'animal') return own('name', 'tag', 'species', 'birthDate');
  if (kind === 'plant') return own('name', 'bedId', 'plantedOn');
  if (kind === 'taskMark') return own('kind', 'refId', 'dueOn');
  if (kind === 'production') {
    // By name, so that it does not matter whether the source was a record at the time.
    const source = `lower(coalesce(it.sourceName, ${linkLabel('plant', 'plantId')},
      ${linkLabel('animal', 'animalId', 'coalesce(name, tag)')}, ${linkLabel('animalGroup', 'groupId')}))`;
    return [...own('date', 'type', 'unit', 'milking'), 'cast(it.quantity as real)', source];
  }
  return fieldsOf(kind)
    .filter(([name, { type }]) => !/^(id|batchId)$/.test(name) && !/instant|photo/.test(type))
    .map(([name, { type }]) => (type === 'number' ? `cast(it.${name} as real)` : `it.${name}`));
}

const run = async <Row>(db: Db, query: string, ...values: string[]) =>
  (await db.executeQuery<Row>(CompiledQuery.raw(query, values))).rows;

/**
 * Tells which records the farm held before an import. Each stored record answers for one row only,
 * so a repeated file adds nothing, and two equal rows within a file are both kept.
 */
export class Twins {
  /** Production is counted a day at a time, as the file reaches that day; other kinds at once. */
  private readonly counted = new Set<string>();
  private isEmpty = true;

  private constructor(private readonly db: Db) {}

  static async open(db: Db): Promise<Twins> {
    await runAll(db, [
      'create table importTwin (key text primary key, unmatched integer not null) without rowid',
    ]);
    return new Twins(db);
  }

  close = () => runAll(this.db, ['drop table importTwin']);

  private keySql = (kind: KindName) => `json_array('${kind}', ${likeness(kind).join(', ')})`;

  /** Call it before any of these are stored. */
  async countStored(kind: KindName, entries: object[]): Promise<void> {
    const byDay = kind === 'production';
    const parts = new Set(entries.map((it) => (byDay && 'date' in it ? String(it.date) : kind)));
    const fresh = [...parts].filter((part) => !this.counted.has(part));
    if (fresh.length === 0) return;
    for (const part of fresh) this.counted.add(part);
    await run(
      this.db,
      `insert into importTwin select ${this.keySql(kind)}, count(*) from ${kind} it
       where ${byDay ? 'it.date in (select value from json_each(?))' : '? is not null'} group by 1`,
      JSON.stringify(fresh),
    );
    this.isEmpty &&= (await run(this.db, 'select 1 from importTwin limit 1')).length === 0;
  }

  /** The places, among these entries, of those that the farm already holds. */
  async match(kind: KindName, entries: object[]): Promise<Set<number>> {
    await this.countStored(kind, entries);
    const matched = new Set<number>();
    if (this.isEmpty || entries.length === 0) return matched;
    const key = this.keySql(kind);
    const fields = fieldsOf(kind).flatMap(([name]) => (key.includes(`it.${name}`) ? name : []));
    const rows = entries.map((entry) => fields.map((it) => (entry as Record<string, unknown>)[it]));
    const twins = await run<{ place: number; key: string; unmatched: number }>(
      this.db,
      `select it.place, twin.key, twin.unmatched
       from (select key as place, ${fields.map((it, index) => `value ->> ${index} as ${it}`).join(', ')}
         from json_each(?)) it
       cross join importTwin twin on twin.key = ${key} where twin.unmatched > 0`,
      JSON.stringify(rows),
    );
    const left = new Map<string, number>();
    for (const { place, key, unmatched } of twins) {
      const count = left.get(key) ?? unmatched;
      if (count > 0) matched.add(place);
      left.set(key, Math.max(count - 1, 0));
    }
    await run(
      this.db,
      'replace into importTwin select value ->> 0, value ->> 1 from json_each(?)',
      JSON.stringify([...left]),
    );
    return matched;
  }
}
