import { sql } from 'kysely';
import { addDays, type Day } from '@/core/days';
import type { SpeciesKeys } from '@/core/encyclopedia/search';
import type { Db } from './connection';
import { speciesList } from './growing';

export const MOST_NAMED = 50;

/** In the ground, and open to the sky. A plant without a location counts as outside. */
const isOutside = (today: Day) => sql<boolean>`plant.plantedOn <= ${today}
  and not exists (select 1 from bed where bed.id = plant.bedId and cover != 'outdoors')
  and not exists (select 1 from task sowing where sowing.ownerId = plant.id and sowing.kind = 'plant')`;

/** Up to MOST_NAMED plants of these species that stand outside. */
export const listOutside = (db: Db, keys: SpeciesKeys, today: Day) =>
  db
    .selectFrom('growing')
    .innerJoin('plant', 'plant.id', 'plantId')
    .leftJoin('bed as place', 'place.id', 'plant.bedId')
    .select(['plant.id', 'plant.name', 'place.name as place'])
    .where('species', 'in', speciesList(keys))
    .where(isOutside(today))
    .limit(MOST_NAMED)
    .execute();

/** Outdoor plants that want water by tomorrow, and have had none today. */
export const thirstyOutside = (db: Db, today: Day) =>
  db
    .selectFrom('task')
    .innerJoin('plant', 'plant.id', 'task.refId')
    .select('plant.id')
    .where('showOn', '<=', addDays(today, 1))
    .where(sql`+task.kind`, '=', 'water')
    .where(isOutside(today))
    .where(
      sql<boolean>`not exists (select 1 from watering where plantId = plant.id and date = ${today})`,
    );

export const isAnyThirstyOutside = async (db: Db, today: Day): Promise<boolean> =>
  (await thirstyOutside(db, today).limit(1).execute()).length > 0;
