import { reconcileReminders } from '@/engine/reminders';
import type { openFarm } from './farm';

type Farm = Awaited<ReturnType<typeof openFarm>>;

/** Reconciles, then lists what is pending as `2027-04-18 07:00 Water Basil` or `daily 09:00 ...`. */
export async function pendingLines(farm: Farm, channel?: string): Promise<string[]> {
  await reconcileReminders(farm);
  const { notifications, clock } = farm.device;
  return (await notifications.pending())
    .filter((it) => !channel || it.channel === channel)
    .map(({ when, title }) => {
      const { day, time } =
        'at' in when ? clock.local(when.at) : { day: 'daily', time: when.dailyAt };
      return `${day} ${time} ${title}`;
    })
    .sort();
}

export const many = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const addPlants = (farm: Farm, count: number, values = {}) =>
  farm.write((changes) =>
    changes.saveAll(
      'plant',
      many(count, (index) => ({
        name: count === 1 ? 'Basil' : `Plant ${index + 1}`,
        plantedOn: farm.today(),
        waterEveryDays: 2,
        ...values,
      })),
    ),
  );

export const addGoats = (farm: Farm, count: number) =>
  farm.write((changes) =>
    changes.saveAll(
      'animal',
      many(count, (index) => ({
        name: count === 1 ? 'Clover' : `Goat ${index + 1}`,
        species: 'goat' as const,
      })),
    ),
  );

export const feedAll = (farm: Farm, animals: { id: string }[], times: (index: number) => string) =>
  farm.write((changes) =>
    changes.saveAll(
      'feeding',
      animals.map(({ id }, index) => ({
        animalId: id,
        feed: 'Hay',
        amount: 1,
        unit: 'kg',
        times: times(index),
      })),
    ),
  );
