import { SOUTHERN_SPRING, WINTER_MONTHS, WINTER_STARTS } from '@/core/garden/season';
import type { Watch } from '../derived/projection';
import { plusDays } from './source';

const isSouthern = `coalesce(
  (select (value ->> 'lat') < 0 from setting where key = 'location'),
  (select (value ->> 'hasFrost') and (value ->> 'starts') between '${SOUTHERN_SPRING.join("' and '")}'
    and (value ->> 'ends') < (value ->> 'starts') from setting where key = 'season'))`;

const monthsIntoWinter = `(strftime('%m', day) + 12 -
  iif(${isSouthern}, ${WINTER_STARTS.south}, ${WINTER_STARTS.north})) % 12`;

/** A watering from before the planting is not counted, unless it shows that a plan was carried out. */
const after = (days: string) =>
  plusDays(
    `coalesce((select max(date) from watering where plantId = plant.id
      and (plant.planned or date >= plant.plantedOn)), plant.plantedOn)`,
    days,
  );

/**
 * The first day on which the interval of that day's season has passed. Each interval gives a day,
 * which waits for its own season if it falls in the other; the earlier of the two is due.
 */
export const wateringDueOn = `iif(plant.winterWaterEveryDays is null, ${after('plant.waterEveryDays')}, (
  select min(iif((months < ${WINTER_MONTHS}) = inWinter, day,
    date(day, 'start of month', (iif(inWinter, 12, ${WINTER_MONTHS}) - months) || ' months')))
  from (select day, inWinter, ${monthsIntoWinter} months from (
    select column1 inWinter,
      ${after('iif(column1, nullif(plant.winterWaterEveryDays, 0), plant.waterEveryDays)')} day
    from (values (0), (1))))))`;

export const watchHemisphere: Watch = {
  table: 'setting',
  owners: () => 'select id from plant where winterWaterEveryDays is not null',
  when: (row) => `${row}.key in ('location', 'season')`,
};
