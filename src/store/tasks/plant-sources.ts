import { EARLY_HARVEST_DAYS } from '@/core/tasks/task';
import { watch } from '../derived/projection';
import { plusDays, type TaskSource } from './source';
import { watchHemisphere, wateringDueOn } from './watering-due';

const ofPlant = { ownerId: 'plant.id', refId: 'plant.id', plantId: 'plant.id' };

export const plantSources: TaskSource[] = [
  {
    kind: 'plant',
    ...ofPlant,
    // What has been watered is in the ground.
    from: `plant where planned and archivedOn is null
      and not exists (select 1 from watering where plantId = plant.id)`,
    dueOn: 'plant.plantedOn',
    watches: [
      watch('plant', 'id', ['plantedOn', 'planned', 'archivedOn']),
      watch('watering', 'plantId', []),
    ],
  },
  {
    kind: 'water',
    ...ofPlant,
    from: 'plant where archivedOn is null',
    dueOn: wateringDueOn,
    watches: [
      watch('plant', 'id', [
        'plantedOn',
        'planned',
        'waterEveryDays',
        'winterWaterEveryDays',
        'archivedOn',
      ]),
      watch('watering', 'plantId', ['date']),
      watchHemisphere,
    ],
  },
  {
    kind: 'harvest',
    ...ofPlant,
    from: `plant where archivedOn is null and not exists (
      select 1 from production where plantId = plant.id 
        and date >= ${plusDays('plant.harvestOn', -EARLY_HARVEST_DAYS)})`,
    dueOn: 'plant.harvestOn',
    watches: [
      watch('plant', 'id', ['harvestOn', 'archivedOn']),
      { ...watch('production', 'plantId', ['date']), when: (row) => `${row}.plantId is not null` },
    ],
  },
];
