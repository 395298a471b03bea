import { EARLY_HARVEST_DAYS } from '@/core/tasks/task';
import { watch, type Watch } from '../derived/projection';
import { isPlan } from '../stays';
import { plusDays, type TaskSource } from './source';
import { watchHemisphere, wateringDueOn } from './watering-due';

const ofPlant = { ownerId: 'plant.id', refId: 'plant.id', plantId: 'plant.id' };

const watchFirstWatering: Watch = {
  ...watch('watering', 'plantId', []),
  when: (row) => `(select planned from plant where id = ${row}.plantId)`,
};

export const plantSources: TaskSource[] = [
  {
    kind: 'plant',
    ...ofPlant,
    from: `plant where archivedOn is null and ${isPlan('plant')}`,
    dueOn: 'plant.plantedOn',
    watches: [watch('plant', 'id', ['plantedOn', 'planned', 'archivedOn']), watchFirstWatering],
  },
  {
    kind: 'water',
    ...ofPlant,
    from: `plant where archivedOn is null and not ${isPlan('plant')}`,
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
    from: `plant where archivedOn is null and not ${isPlan('plant')} and not exists (
      select 1 from production where plantId = plant.id 
        and date >= ${plusDays('plant.harvestOn', -EARLY_HARVEST_DAYS)})`,
    dueOn: 'plant.harvestOn',
    watches: [
      watch('plant', 'id', ['harvestOn', 'planned', 'archivedOn']),
      watchFirstWatering,
      { ...watch('production', 'plantId', ['date']), when: (row) => `${row}.plantId is not null` },
    ],
  },
];
