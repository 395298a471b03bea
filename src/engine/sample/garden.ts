import { t } from '@lingui/core/macro';
import { addDays } from '@/core/days';
import type { UnitSystem } from '@/core/settings';
import { displayUnits } from '@/core/units';
import { loadEncyclopedia } from '@/i18n/encyclopedia/load';
import type { Changes } from '../changes';

/** Species, bed, days since planting, and days since the last watering. */
const plantings = [
  ['tomato', 'greenhouse', 78, 3],
  ['basil', 'greenhouse', 35, 1],
  ['cucumber', 'greenhouse', 20, 0],
  ['lettuce', 'bed', 62, 0],
  ['carrot', 'bed', 30, 1],
  ['spinach', 'bed', 36, 0],
] as const;

export async function addGarden(changes: Changes, units: UnitSystem): Promise<void> {
  const ago = (days: number) => addDays(changes.today, -days);
  const { plants } = await loadEncyclopedia();
  await changes.saveAll('bed', [
    { id: 'greenhouse', name: t`Greenhouse`, cover: 'covered' },
    { id: 'bed', name: t`North bed` },
  ]);
  for (const [id, bedId, age, dry] of plantings) {
    const { name, waterEveryDays, harvest } = plants.get(id) ?? {};
    const harvestOn = harvest && harvest.days > age ? ago(age - harvest.days) : null;
    await changes.save('plant', {
      id,
      speciesId: id,
      name,
      bedId,
      plantedOn: ago(age),
      waterEveryDays,
      harvestOn,
    });
    await changes.save('watering', { id, plantId: id, date: ago(dry) });
  }
  await changes.save('plantMove', {
    id: 'move',
    plantId: 'lettuce',
    date: ago(30),
    fromBedId: 'greenhouse',
  });
  await changes.saveAll(
    'production',
    [0.4, 0.7, 0.6, 1.1].map((quantity, index) => ({
      type: 'crop',
      plantId: index === 0 ? 'lettuce' : 'tomato',
      date: ago(7 - 2 * index),
      quantity,
      unit: displayUnits[units].mass,
    })),
  );
  await changes.save('journalEntry', {
    id: 'note',
    plantId: 'tomato',
    date: ago(9),
    notes: t`The first truss is turning red.`,
  });
  await changes.save('customTask', {
    id: 'task',
    title: t`Clean the hen house`,
    dueOn: ago(-2),
    repeatEvery: 1,
    repeatUnit: 'week',
  });
  await changes.save('taskDone', { id: 'done', customTaskId: 'task', date: ago(5) });
}
