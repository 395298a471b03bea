import { sql } from 'kysely';
import { TASK_LEEWAY_DAYS, type Suits } from '@/core/almanac/suits';
import { addDays, type Day } from '@/core/days';
import type { Task } from '@/core/tasks/task';
import type { Db } from './connection';
import { speciesList } from './growing';
import { listOf } from './records';

/** A card has room for this many of each. */
const SHOWN = 12;

type SuitedTask = Pick<
  Task,
  'kind' | 'refId' | 'showOn' | 'plantId' | 'animalId' | 'subject' | 'detail'
>;

/** The first of the user's growing plants, and of their open tasks near a day, that suit it. */
export async function listSuited(db: Db, day: Day, suits: Suits) {
  const plantSuits = sql`species in ${speciesList(suits)}`;
  const plants = await sql<{ id: string; name: string }>`
    select id, name from plant where id in (
      select plantId from growing where ${plantSuits} order by sortKey, plantId limit ${SHOWN})
    order by sortKey, id`.execute(db);
  const tasks = await sql<SuitedTask>`
    select kind, refId, showOn, task.plantId, task.animalId, plant.name as subject, detail
    from task left join plant on plant.id = task.plantId
    where showOn between ${addDays(day, -TASK_LEEWAY_DAYS)} and ${addDays(day, TASK_LEEWAY_DAYS)}
      and task.animalId is null and kind <> 'water' and (
        +kind in ${listOf(suits.kinds)}
        or +kind in ${listOf(suits.kindsByPlant)}
          and (select ${plantSuits} from growing where growing.plantId = task.plantId)
        or +kind = 'plant' and plant.speciesId in ${listOf(suits.sownIds)}
        or +kind = 'custom'
          and instr((select notesKey from customTask where id = refId), ${suits.word}) > 0)
    order by showOn limit ${SHOWN}`.execute(db);
  return { plants: plants.rows, tasks: tasks.rows };
}
