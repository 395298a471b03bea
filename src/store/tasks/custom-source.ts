import { watch, type Watch } from '../derived/projection';
import { isPresent, type TaskSource } from './source';

const watchSubject = (table: 'plant' | 'animal', column: string): Watch => ({
  ...watch(table, 'id', [column]),
  owners: (row) => `select id from customTask where ${table}Id = ${row}.id`,
});

export const customSource: TaskSource = {
  kind: 'custom',
  from: `customTask custom
    left join plant on plant.id = custom.plantId left join animal on animal.id = custom.animalId
    where not custom.done and plant.archivedOn is null and (animal.id is null or ${isPresent('animal')})`,
  ownerId: 'custom.id',
  refId: 'custom.id',
  dueOn: 'custom.dueOn',
  time: 'custom.time',
  plantId: 'custom.plantId',
  animalId: 'custom.animalId',
  bedId: 'custom.bedId',
  detail: 'custom.title',
  watches: [
    watch('customTask', 'id', ['title', 'dueOn', 'time', 'done', 'plantId', 'animalId', 'bedId']),
    watchSubject('plant', 'archivedOn'),
    watchSubject('animal', 'status'),
  ],
};
