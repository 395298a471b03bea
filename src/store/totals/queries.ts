import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { periodOf, type Range, type Sum } from '@/core/production-chart';
import type { ProductionType } from '@/core/records/production';
import type { Measure } from '@/core/units';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';
import { slideTotals } from './periods';
import { measureOf, PARTS, partsOf } from './tables';

/** `crop` is every planting of the same species as a plant, or of the same name if it has none. */
export interface Source {
  kind: 'animal' | 'animalGroup' | 'plant' | 'crop';
  id: string;
}

function isFrom({ kind, id }: Source) {
  if (kind === 'animal') return sql`animalId = ${id}`;
  if (kind === 'animalGroup') return sql`groupId = ${id}`;
  if (kind === 'plant') return sql`plantId = ${id}`;
  return sql`plantId in (
    select other.id from plant own join plant other
      on other.speciesId = own.speciesId or (own.speciesId is null and other.sortKey = own.sortKey)
    where own.id = ${id})`;
}

const entriesOf = (source: Source) => sql`(
  select type, date, withheld, ${sql.raw(measureOf('entry'))} measure, ${sql.raw(partsOf('entry'))} parts
  from production entry where ${isFrom(source)})`;

/** The bars of the range that ends on a day, for the whole farm or one source. */
export async function sumBars(
  db: Db,
  type: ProductionType,
  range: Range,
  lastDay: Day,
  source?: Source,
) {
  const [from, to] = periodOf(range, lastDay);
  const start = sql.raw(range === 'year' ? `substr(date, 1, 8) || '01'` : 'date');
  const { rows } = await sql<Sum>`
    select ${start} start, measure, withheld, total(parts) / ${PARTS} amount
    from ${source ? entriesOf(source) : sql`dayTotal`}
    where type = ${type} and date between ${from} and ${to} group by 1, 2, 3`.execute(db);
  return rows;
}

/** All that a source ever gave, in litres, kilograms, pieces or bunches. */
export async function sumYield(db: Db, source: Source) {
  const { rows } = await sql<{ type: ProductionType; measure: Measure; amount: number }>`
    select type, measure, total(parts) / ${PARTS} amount from ${entriesOf(source)}
    where not withheld group by 1, 2`.execute(db);
  return rows;
}

export async function typesGiven(db: Db, source: Source): Promise<ProductionType[]> {
  const query = sql<{
    type: ProductionType;
  }>`select distinct type from production where ${isFrom(source)}`;
  return (await query.execute(db)).rows.map((it) => it.type).sort();
}

/** Sources by measure, the largest first. */
export async function listSourceTotals(
  db: Db,
  { type, range, today }: { type: ProductionType; range: Range; today: Day },
  after?: { measure: Measure; parts: number; source: string },
) {
  await slideTotals(db, today);
  const order = ['measure', 'parts', 'source'] as const;
  let query = db
    .selectFrom('sourceTotal')
    .leftJoin('animal', 'animal.id', 'source')
    .leftJoin('plant', 'plant.id', 'source')
    .leftJoin('animalGroup', 'animalGroup.id', 'source')
    .select([
      ...order,
      sql<string>`measure || source`.as('id'),
      sql<number>`parts / ${PARTS}`.as('amount'),
      sql<string | null>`coalesce(${shownAs}, plant.name, animalGroup.name,
        nullif(substr(source, 2), ''))`.as('name'),
      sql<Source['kind'] | null>`case when animal.id is not null then 'animal'
        when plant.id is not null then 'plant' when animalGroup.id is not null then 'animalGroup' end`.as(
        'kind',
      ),
    ])
    .where('range', '=', range)
    .where('type', '=', type)
    .limit(PAGE_SIZE);
  for (const column of order) query = query.orderBy(column, 'desc');
  if (after)
    query = query.where(
      beyond(
        [...order],
        order.map((column) => after[column]),
        'desc',
      ),
    );
  return query.execute();
}
