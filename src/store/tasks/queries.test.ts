import fc from 'fast-check';
import { addDays } from '@/core/days';
import { openFarm } from '../../../tests/support/farm';
import { applyWrites, randomWrites } from '../../../tests/support/random-farm';
import { countTasks, fedIn } from '../reminders';
import { listTasks } from './queries';

const keyOf = (it) => [it.showOn, it.time ?? '', it.kind, it.batchKey].join('\t');

async function everyPage(db, window) {
  const tasks = [];
  for (let page; (page = await listTasks(db, window, tasks.at(-1), 2)).length > 0;)
    tasks.push(...page);
  return tasks.map(keyOf);
}

test('pages and counts of tasks equal a plain filter, on days long after they fell due', async () => {
  const seen = { lapsed: 0, lasting: 0 };
  await fc.assert(
    fc.asyncProperty(randomWrites, async (writes) => {
      const engine = await openFarm();
      await applyWrites(engine, writes);
      const all = await engine.db
        .selectFrom('task')
        .selectAll()
        .where('showOn', 'is not', null)
        .execute();
      for (const days of [-3, 0, 4, 30, 58, 61, 64, 150, 210, 400]) {
        const today = addDays(engine.today(), days);
        const to = addDays(today, 14);
        const open = all.filter(
          (it) => it.showOn <= to && (it.endsOn === null || it.endsOn > today),
        );
        expect(await everyPage(engine.db, { today, to })).toEqual(
          [...new Set(open.map(keyOf))].sort(),
        );

        const isAwaited = (it) => ['birth', 'hatch'].includes(it.kind) && it.endsOn > today;
        const reminded = all.filter(
          (it) =>
            it.endsOn === null || ((it.showOn >= today || isAwaited(it)) && it.endsOn > it.showOn),
        );
        const counts = await countTasks(engine.db, today);
        expect(counts.reduce((sum, it) => sum + it.count, 0)).toBe(
          new Set(reminded.map(keyOf)).size,
        );
        seen.lapsed += all.filter((it) => it.endsOn !== null && it.endsOn <= today).length;
        seen.lasting += open.filter((it) => it.showOn < addDays(today, -60)).length;
      }
    }),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
  expect(Math.min(seen.lapsed, seen.lasting)).toBeGreaterThan(0);
}, 120_000);

test.each([3, 150])(
  'a round of feeding counts and names each of %i animals once',
  async (count) => {
    const engine = await openFarm();
    const ids = Array.from({ length: count + 1 }, (_, index) => `a${index}`);
    const ration = { feed: 'Hay', amount: 1, unit: 'kg', times: '07:00 07:10' };
    await engine.write(async (changes) => {
      await changes.saveAll(
        'animal',
        ids.map((id) => ({ id, name: id, species: 'goat' })),
      );
      for (const feed of ['Hay', 'Oats'])
        await changes.saveAll(
          'feeding',
          ids.slice(1).map((animalId) => ({ ...ration, feed, animalId })),
        );
    });
    for (const to of ['07:00', '07:10'])
      expect(await fedIn(engine.db, { from: '07:00', to }, 2)).toEqual({
        count,
        names: ['a1', 'a2'],
      });
  },
);
