import { watch } from '../derived/projection';
import { plusDays, type TaskSource } from './source';

const ofPlant = { ownerId: 'plant.id', refId: 'plant.id', plantId: 'plant.id' };

const lastWateredOn = `coalesce(
  (select max(date) from watering where plantId = plant.id), plant.plantedOn)`;

export const plantSources: TaskSource[] = [
  {
    kind: 'water',
    ...ofPlant,
    from: 'plant where archivedOn is null',
    dueOn: plusDays(lastWateredOn, 'plant.waterEveryDays'),
    watches: [
      watch('plant', 'id', ['plantedOn', 'waterEveryDays', 'archivedOn']),
      watch('watering', 'plantId', ['date']),
    ],
  },
  {
    kind: 'harvest',
    ...ofPlant,
    from: `plant where archivedOn is null and not exists (
      select 1 from production where plantId = plant.id and date >= plant.harvestOn)`,
    dueOn: 'plant.harvestOn',
    watches: [
      watch('plant', 'id', ['harvestOn', 'archivedOn']),
      { ...watch('production', 'plantId', ['date']), when: (row) => `${row}.plantId is not null` },
    ],
  },
];
