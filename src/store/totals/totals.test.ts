import fc from 'fast-check';
import { addDays } from '@/core/days';
import { barStarts, chartsOf, periodOf, ranges } from '@/core/production-chart';
import { unitFacts } from '@/core/units';
import { openFarm } from '../../../tests/support/farm';
import { listSourceTotals, sumBars, sumYield } from './queries';

const entry = fc.record({
  slot: fc.nat(12),
  ago: fc.oneof(fc.nat(35), fc.nat(420)),
  quantity: fc.integer({ min: 1, max: 99_999 }).map((it) => it / 100),
  unit: fc.constantFrom('L', 'gal', 'kg', 'lb'),
  sourceName: fc.constantFrom(null, 'Bo', 'Ivy'),
  withheld: fc.boolean(),
});
const step = fc.oneof(
  entry,
  fc.record({ drop: fc.nat(12) }),
  fc.record({ look: fc.oneof(fc.nat(3), fc.nat(400)) }),
);

test('after any edits and any moves of the date, the totals equal a plain sum of the entries', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), async (steps) => {
      const engine = await openFarm();
      for (const { slot, ago, drop, look, ...rest } of [...steps, { look: 0 }]) {
        if (drop !== undefined) await engine.write((it) => it.remove('production', [`e${drop}`]));
        else if (look === undefined) {
          const date = addDays(engine.today(), -ago);
          await engine.write((it) =>
            it.save('production', { ...rest, id: `e${slot}`, type: 'milk', date }),
          );
        } else await compare(engine.db, addDays(engine.today(), -look));
      }
    }),
    { seed: 8, numRuns: 30 },
  ));

async function compare(db, today) {
  const all = await db.selectFrom('production').selectAll().execute();
  for (const range of ranges) {
    const [from, to] = periodOf(range, today);
    const plain = {};
    for (const it of all.filter(({ date, withheld }) => date >= from && date <= to && !withheld)) {
      const { measure, factor } = unitFacts[it.unit];
      const key = `${measure} ${it.sourceName}`;
      plain[key] = (plain[key] ?? 0) + it.quantity * factor;
    }
    const sources = await listSourceTotals(db, { type: 'milk', range, today });
    expect(sources.map((it) => `${it.measure} ${it.name}`).sort()).toEqual(
      Object.keys(plain).sort(),
    );
    for (const it of sources) expect(it.amount).toBeCloseTo(plain[`${it.measure} ${it.name}`], 7);
    const charts = chartsOf(
      await sumBars(db, 'milk', range, today),
      barStarts(range, today),
      'metric',
    );
    for (const { measure, total, values } of charts) {
      const shares = sources.filter((it) => it.measure === measure).map((it) => it.amount);
      for (const parts of [shares, values])
        expect(parts.reduce((a, b) => a + b, 0)).toBeCloseTo(total, 7);
    }
  }
}

test('a crop is every planting of one species, and withheld milk is totalled apart', async () => {
  const engine = await openFarm();
  const date = engine.today();
  await engine.write(async (it) => {
    for (const [id, speciesId] of [
      ['a', 'tomato'],
      ['b', 'tomato'],
      ['c', 'leek'],
    ]) {
      await it.save('plant', { id, name: id, speciesId, plantedOn: date });
      await it.save('production', { type: 'crop', date, quantity: 500, unit: 'g', plantId: id });
    }
    await it.save('production', { type: 'milk', date, quantity: 3, unit: 'L' });
    await it.save('production', { type: 'milk', date, quantity: 2, unit: 'L', withheld: true });
  });
  expect(await sumYield(engine.db, { kind: 'crop', id: 'a' })).toEqual([
    { type: 'crop', measure: 'mass', amount: 1 },
  ]);
  const [milk] = chartsOf(
    await sumBars(engine.db, 'milk', 'week', date),
    barStarts('week', date),
    'metric',
  );
  expect(milk).toMatchObject({ total: 3, withheld: 2, values: [0, 0, 0, 0, 0, 0, 3] });
});
