import { sql } from 'kysely';
import { species } from '@/core/animals/species';
import type { Day } from '@/core/days';
import { animalLabelSql } from './animal-label';
import type { Db } from './connection';
import { matches, PAGE_SIZE } from './page';
import { listOf } from './records';

const animal = (id: string) => `(select ${animalLabelSql()} from animal where id = ${id})`;
const plant = (id: string) => `(select name from plant where id = ${id})`;
const group = '(select name from animalGroup where id = groupId)';
const kept = `coalesce(${animal('animalId')}, animalName, animalTag)`;
const either = `coalesce(${animal('animalId')}, ${plant('plantId')})`;

/** For each kind that holds free text: what it is about, the text, and its day. */
const noted = {
  plant: ['name', `concat_ws(' ', notes, soilNotes)`, 'null'],
  animal: [animalLabelSql(), `concat_ws(' · ', breed, notes)`, 'null'],
  journalEntry: [either, 'notes', 'date'],
  healthEvent: [kept, `concat_ws(' · ', name, notes)`, 'date'],
  vetVisit: [animal('animalId'), 'reason', 'date'],
  breeding: [animal('animalId'), 'notes', 'date'],
  movement: [kept, 'notes', 'date'],
  production: [`coalesce(${either}, ${group}, sourceName)`, 'note', 'date'],
  customTask: ['title', 'notes', 'dueOn'],
} as const;

export interface FoundNote {
  id: string;
  kind: keyof typeof noted;
  subject: string | null;
  text: string | null;
  day: Day | null;
}

/** The latest uses of each medicine of that name. It steps from name to name, never through their uses. */
const usesOf = (query: string) => sql`
  with recursive product (kind, key) as (
    select value, '' from ${listOf(species)}
    union all select kind, (select min(nameKey) from medicineUse where species = kind and nameKey > key)
    from product where key is not null)
  select used.id from product cross join healthEvent used on used.id in (
    select eventId from medicineUse where species = kind and nameKey = key
    order by date desc, eventId desc limit ${PAGE_SIZE})
  where ${matches('key', query)}`;

/** The latest entered first. Only records that have a note are looked at, in an index of their own. */
export async function searchNotes(db: Db, query: string, after?: FoundNote): Promise<FoundNote[]> {
  const pages = Object.entries(noted).map(([kind, [subject, text, day]]) => {
    const uses = kind === 'healthEvent' ? sql`union select id from (${usesOf(query)})` : sql``;
    return sql`
      select id, ${sql.lit(kind)} kind, ${sql.raw(`${subject} subject, ${text} text, ${day} day`)}
      from (select id from (
              select id from ${sql.table(kind)} indexed by ${sql.id(`${kind}Notes`)}
              where notesKey is not null and ${matches('notesKey', query)} and id < ${after?.id ?? '~'}
              order by id desc limit ${PAGE_SIZE}) ${uses})
        cross join ${sql.table(kind)} using (id) where id < ${after?.id ?? '~'}`;
  });
  const all = sql<FoundNote>`${sql.join(pages, sql` union all `)} order by id desc limit ${PAGE_SIZE}`;
  return (await all.execute(db)).rows;
}
