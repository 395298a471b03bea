import { sql } from 'kysely';
import type { Day } from '@/core/days';
import type { Db } from './connection';
import { beyond, PAGE_SIZE } from './page';
import { isUnsown, standsSince } from './stays';

export type Owner = 'plant' | 'animal';

/** How one kind of record shows in a timeline. Each part is SQL over `it`, the dated record. */
interface Strand {
  from: string;
  /** The column that holds the plant's or the animal's id. */
  owners: Partial<Record<Owner, string>>;
  date?: string;
  where?: string;
  type?: string;
  text?: string;
  quantity?: string;
  unit?: string;
  time?: string;
  photo?: string;
}

const ofPlant = { plant: 'it.plantId' };
const ofAnimal = { animal: 'it.animalId' };
const tasksDone = 'customTask task join taskDone it on it.customTaskId = task.id';

/** Within a day, the later strands stand above the earlier. An animal's milk and eggs have a chart. */
const strands = {
  planted: {
    from: 'plant it',
    owners: { plant: 'it.id' },
    date: 'it.plantedOn',
    where: `not ${isUnsown('it')}`,
  },
  plantMove: {
    from: 'plantMove it left join bed on bed.id = it.fromBedId',
    owners: ofPlant,
    text: 'bed.name',
  },
  born: { from: 'animal it', owners: { animal: 'it.id' }, date: 'it.birthDate' },
  movement: { from: 'movement it', owners: ofAnimal, type: 'direction', text: 'holding' },
  flockChange: { from: 'flockChange it', owners: ofAnimal, type: 'reason', quantity: 'head' },
  weighing: { from: 'weighing it', owners: ofAnimal, quantity: 'weight', unit: 'unit' },
  breeding: { from: 'breeding it', owners: ofAnimal, type: 'type', text: 'notes' },
  vetVisit: { from: 'vetVisit it', owners: ofAnimal, where: 'done', text: 'reason', time: 'time' },
  healthEvent: { from: 'healthEvent it', owners: ofAnimal, type: 'type', text: 'name' },
  dose: {
    from: 'healthEvent course join dose it on it.healthEventId = course.id',
    owners: { animal: 'course.animalId' },
    text: 'course.name',
  },
  watering: {
    from: 'watering it',
    owners: ofPlant,
    type: `iif(byRain, 'rain', null)`,
    quantity: 'amountL',
    time: 'time',
  },
  bedTaskDone: {
    from: `${tasksDone} join bed on bed.id = task.bedId join plant on plant.bedId = bed.id`,
    owners: { plant: 'plant.id' },
    where: `task.plantId is null
      and it.date between ${standsSince('plant')} and coalesce(archivedOn, it.date)`,
    type: 'bed.name',
    text: 'title',
  },
  taskDone: {
    from: tasksDone,
    owners: { plant: 'task.plantId', animal: 'task.animalId' },
    text: 'title',
  },
  production: {
    from: 'production it',
    owners: ofPlant,
    text: 'note',
    quantity: 'quantity',
    unit: 'unit',
  },
  journalEntry: {
    from: 'journalEntry it',
    owners: { ...ofPlant, ...ofAnimal },
    text: 'notes',
    photo: 'photo',
  },
  archived: { from: 'plant it', owners: { plant: 'it.id' }, date: 'it.archivedOn' },
} satisfies Record<string, Strand>;

export type EventKind = keyof typeof strands;

export interface JournalEvent {
  id: string;
  kind: EventKind;
  refId: string;
  /** A birth may be a year alone. */
  date: Day;
  place: number;
  /** The record's own choice, such as a vaccination, or the location that a task was for. */
  type: string | null;
  text: string | null;
  quantity: number | null;
  unit: string | null;
  time: string | null;
  photo: string | null;
}

export interface JournalFilter {
  owner: Owner;
  id: string;
  only?: EventKind | null;
}

/** Everything that was done with a plant or an animal, latest first. Each strand reads one page. */
export async function listJournal(
  db: Db,
  { owner, id, only }: JournalFilter,
  after?: JournalEvent,
): Promise<JournalEvent[]> {
  const pages = Object.entries<Strand>(strands).flatMap(([kind, strand], place) => {
    const ownerColumn = strand.owners[owner];
    if (!ownerColumn || (only && only !== kind)) return [];
    const date = sql.raw(strand.date ?? 'it.date');
    const details = (['type', 'text', 'quantity', 'unit', 'time', 'photo'] as const).map(
      (name) => `${strand[name] ?? null} as "${name}"`,
    );
    const rest =
      after &&
      beyond([date, sql.lit(place), 'it.id'], [after.date, after.place, after.refId], 'desc');
    return sql`select * from (
      select ${sql.lit(kind)} kind, it.id refId, ${date} date, ${sql.lit(place)} place, ${sql.raw(details.join(', '))}
      from ${sql.raw(strand.from)}
      where ${sql.raw(ownerColumn)} = ${id} and ${sql.raw(strand.where ?? 'true')}
        and ${date} <= ${after?.date ?? '9999'} and ${rest ?? true}
      order by ${date} desc, it.id desc limit ${PAGE_SIZE})`;
  });
  const { rows } = await sql<JournalEvent>`
    select kind || '/' || refId id, * from (${sql.join(pages, sql` union all `)})
    order by date desc, place desc, refId desc limit ${PAGE_SIZE}`.execute(db);
  return rows;
}
