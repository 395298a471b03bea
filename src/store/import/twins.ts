import { CompiledQuery } from 'kysely';
import type { Production } from '@/core/records/production';
import { fieldsOf, type KindName } from '@/core/records/registry';
import { runAll, type Db } from '../connection';
import { listSpans, spanOf, type PageSpan } from './history';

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
 * Tells which records the farm held before an import: those that an earlier import made of the same
 * row, and those that say the same. Each stored record answers for one row only, so a repeated file
 * adds nothing, and two equal rows within a file are both kept.
 */
export class Twins {
  /** Production is listed a day at a time, as the file reaches that day; other kinds at once. */
  private readonly listed = new Set<string>();
  private readonly unlistedPages = new Map<KindName, PageSpan[]>();
  private isEmpty = true;

  private constructor(private readonly db: Db) {}

  static async open(db: Db): Promise<Twins> {
    await runAll(db, [
      'create table importTwin (key text, id text, primary key (key, id)) without rowid',
      'create index importTwinById on importTwin (id)',
    ]);
    return new Twins(db);
  }

  close = () => runAll(this.db, ['drop table importTwin']);

  private keySql = (kind: KindName) => `json_array('${kind}', ${likeness(kind).join(', ')})`;

  /** Lists the stored records that these could be, before any of their days is added to. */
  private async list(kind: KindName, entries: object[]): Promise<void> {
    const byDay = kind === 'production';
    const parts = new Set(entries.map((it) => (byDay && 'date' in it ? String(it.date) : kind)));
    const fresh = [...parts].filter((part) => !this.listed.has(part));
    if (fresh.length === 0) return;
    for (const part of fresh) this.listed.add(part);
    await run(
      this.db,
      `insert into importTwin select ${this.keySql(kind)}, id from ${kind} it
       where ${byDay ? 'it.date in (select value from json_each(?))' : '? is not null'}`,
      JSON.stringify(fresh),
    );

    const { from, to } = spanOf(entries);
    const isNear = (page: PageSpan) => !byDay || (page.from <= to && page.to >= from);
    const pages = this.unlistedPages.get(kind) ?? (await listSpans(this.db, kind));
    this.unlistedPages.set(
      kind,
      pages.filter((it) => !isNear(it)),
    );
    for (const { key } of pages.filter(isNear)) {
      await run(
        this.db,
        `insert or ignore into importTwin select added.value, added.key
         from json_each((select value from localState where key = ?)) added
         cross join ${kind} it on it.id = added.key where added.value <> ''`,
        key,
      );
    }
    this.isEmpty &&= (await run(this.db, 'select 1 from importTwin limit 1')).length === 0;
  }

  private async keysOf(kind: KindName, entries: object[]): Promise<string[]> {
    const key = this.keySql(kind);
    const fields = fieldsOf(kind).flatMap(([name]) => (key.includes(`it.${name}`) ? name : []));
    const values = entries.map((entry) =>
      fields.map((it) => (entry as Record<string, unknown>)[it]),
    );
    const columns = fields.map((it, index) => `value ->> ${index} as ${it}`).join(', ');
    const query = `select ${key} as key from (select ${columns} from json_each(?)) it`;
    return (await run<{ key: string }>(this.db, query, JSON.stringify(values))).map((it) => it.key);
  }

  /** For each row, the id of the stored record that it repeats, if any. */
  async match(
    kind: KindName,
    entries: object[],
    fingerprints: string[],
  ): Promise<(string | undefined)[]> {
    await this.list(kind, entries);
    if (this.isEmpty || entries.length === 0) return [];
    const keys = await this.keysOf(kind, entries);
    const found = await run<{ key: string; ids: string }>(
      this.db,
      `select asked.value as key, (select json_group_array(id) from (
         select id from importTwin where key = asked.value limit ${2 * entries.length})) as ids
       from json_each(?) asked where ids <> '[]'`,
      JSON.stringify([...new Set([...fingerprints, ...keys])]),
    );
    const free = new Map<string, string[]>(
      found.map((it) => [it.key, JSON.parse(it.ids).reverse()]),
    );
    const taken = new Set<string>();
    function take(key: string): string | undefined {
      let id = free.get(key)?.pop();
      while (id !== undefined && taken.has(id)) id = free.get(key)?.pop();
      if (id !== undefined) taken.add(id);
      return id;
    }
    const ids = fingerprints.map(take).map((id, place) => id ?? take(keys[place] ?? ''));
    const used = JSON.stringify([...taken]);
    await run(this.db, 'delete from importTwin where id in (select value from json_each(?))', used);
    return ids;
  }

  /** After `match`: the places of the entries whose milking the farm held before the import. */
  async rivalMilkings(entries: Production[]): Promise<Set<number>> {
    if (this.isEmpty) return new Set();
    const found = await run<{ place: number }>(
      this.db,
      `select asked.key as place from json_each(?) asked where exists (
         select 1 from production cross join importTwin using (id)
         where (animalId, date, milking) = (asked.value ->> 0, asked.value ->> 1, asked.value ->> 2))`,
      JSON.stringify(entries.map((it) => [it.milking && it.animalId, it.date, it.milking])),
    );
    return new Set(found.map((it) => it.place));
  }
}
