import { sql } from 'kysely';
import { addDays, type Day } from '@/core/days';
import type { Status } from '@/core/records/animal';
import type { Breeding, BreedingType } from '@/core/records/breeding';
import { animalLabelSql, shownAs } from './animal-label';
import type { Db } from './connection';
import { beyond, PAGE_SIZE } from './page';
import { listOf } from './records';
import { LAPSES_WITHIN_DAYS } from './tasks/source';

const sireLabel = sql<string | null>`coalesce(${sql.raw(animalLabelSql('sire'))}, sireName)`.as(
  'sire',
);

/** One dam's steps, latest first. */
export const listBreeding = (db: Db, animalId: string, after?: Pick<Breeding, 'date' | 'id'>) =>
  db
    .selectFrom('breeding')
    .leftJoin('animal as sire', 'sire.id', 'sireId')
    .selectAll('breeding')
    .select(sireLabel)
    .where('animalId', '=', animalId)
    .$if(after !== undefined, (it) =>
      it.where(beyond(['date', 'breeding.id'], [after?.date, after?.id], 'desc')),
    )
    .orderBy('date', 'desc')
    .orderBy('breeding.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();

export interface Expected {
  /** The step that it is counted from. */
  id: string;
  kind: 'birth' | 'hatch';
  dueOn: Day;
  animalId: string;
  label: string;
}

/** Births and hatches to come, soonest first, of one dam or of the farm. */
export async function listExpected(
  db: Db,
  { today, animalId }: { today: Day; animalId?: string },
  after?: Expected,
) {
  const { rows } = await sql<Expected>`
    select refId as id, kind, dueOn, animalId, ${shownAs} as label
    from task cross join animal on animal.id = animalId
    where kind in ('birth', 'hatch') and endsOn > ${today} and showOn is not null
      and dueOn >= ${addDays(today, -LAPSES_WITHIN_DAYS)}
      and ${animalId ? sql`ownerId = ${animalId}` : true}
      and ${after ? beyond(['dueOn', 'refId'], [after.dueOn, after.id]) : true}
    order by dueOn, refId limit ${PAGE_SIZE}`.execute(db);
  return rows;
}

/** The step that names the sire of young born on a day. A doe may be served again that same day. */
export async function serviceBefore(db: Db, animalId: string, bornOn: Day) {
  const steps = await listBreeding(db, animalId, { date: bornOn, id: '\uffff' });
  const open = (among: typeof steps) => {
    const step = among.find((it) => it.type !== 'pregnant');
    return step?.type === 'birth' || step?.type === 'notPregnant' ? undefined : step;
  };
  return open(steps.filter((it) => it.date < bornOn)) ?? open(steps);
}

export async function clutchIdsOf(db: Db, animalId: string): Promise<string[]> {
  const steps = db.selectFrom('breeding').select('id');
  const rows = await steps.where((eb) => eb.and({ animalId, type: 'eggsSet' })).execute();
  return rows.map((it) => it.id);
}

export async function latestSteps(db: Db, animalIds: string[]) {
  const { rows } = await sql<{ id: string; status: Status; type: BreedingType | null }>`
    select id, status, (
      select type from breeding where animalId = animal.id order by date desc, id desc limit 1
    ) as type from animal where id in ${listOf(animalIds)}`.execute(db);
  return rows;
}

/** Those that can be dams: a group often holds its sire too. */
export async function damsAmong(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('animal')
    .select('id')
    .where('id', 'in', listOf(ids))
    .where('sex', '<>', 'male')
    .orderBy('sortKey')
    .execute();
  return rows.map((it) => it.id);
}
