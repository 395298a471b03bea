import { suitsOf } from '@/core/almanac/suits';
import { loadEncyclopedia } from '@/i18n/encyclopedia/load';
import { openFarm } from '../../tests/support/farm';
import { listSuited } from './almanac';

let farm;

beforeAll(async () => {
  farm = await openFarm();
  await farm.write(async (changes) => {
    const plant = (id, more) =>
      changes.save('plant', { id, name: id, plantedOn: '2027-03-01', ...more });
    await plant('Roma', { speciesId: 'tomato', waterEveryDays: 2, harvestOn: '2027-04-20' });
    await plant('Nantes', { speciesId: 'carrot', harvestOn: '2027-06-01' });
    await plant('Boskoop', { speciesId: 'apple' });
    await plant('Radish');
    await plant('Unknown');
    await plant('Old', { speciesId: 'carrot', archivedOn: '2027-04-01' });
    const task = (title, more) =>
      changes.save('customTask', { id: title.split(' ')[0], title, dueOn: '2027-04-17', ...more });
    await task('Pruning the hedge');
    await task('Thin', { plantId: 'Nantes' });
    await task('Mend the gate');
  });
});

async function suited(omen, tag = '') {
  const { plants } = await loadEncyclopedia('en');
  const found = await listSuited(farm.db, '2027-04-16', suitsOf(omen, plants.values(), tag));
  return [found.plants.map((it) => it.name), found.tasks.map((it) => `${it.kind} ${it.refId}`)];
}

test('each advice lists the plants and tasks that it speaks of', async () => {
  expect(await suited({ advice: 'plant' }, 'Plant')).toEqual([['Boskoop', 'Roma'], []]);
  expect(await suited({ advice: 'prune' }, 'Prune')).toEqual([
    ['Boskoop', 'Nantes', 'Radish'],
    ['custom Pruning'],
  ]);
  expect(await suited({ advice: 'harvest' }, 'Harvest')).toEqual([[], ['harvest Roma']]);
  expect(await suited({ advice: 'rest' }, 'Rest')).toEqual([[], []]);
});

test('a part’s day lists its plants and their tasks of that week, but no watering', async () => {
  expect(await suited({ part: 'root' })).toEqual([['Nantes', 'Radish'], ['custom Thin']]);
  expect(await suited({ part: 'fruit' })).toEqual([['Boskoop', 'Roma'], ['harvest Roma']]);
  expect(await suited({ part: 'flower' })).toEqual([[], []]);
});

test('a planned sowing suits the days that favour its crop', async () => {
  await farm.write((changes) =>
    changes.save('plant', {
      id: 'Pear',
      name: 'Pear',
      speciesId: 'pear',
      plantedOn: '2027-04-19',
      planned: true,
    }),
  );
  expect((await suited({ advice: 'plant' }, 'Plant'))[1]).toEqual(['plant Pear']);
  expect((await suited({ advice: 'prune' }, 'Prune'))[1]).not.toContain('plant Pear');
});
