import fc from 'fast-check';
import { sql } from 'kysely';
import { openFarm } from '../../../tests/support/farm';
import { applyWrites, randomWrites } from '../../../tests/support/random-farm';
import { slideTotals } from '../totals/periods';
import { DERIVED_MARK } from './projection';
import { buildDerived, dropDerived } from './rebuild';

async function derivedRows(db) {
  const tables = await sql`
    select name from sqlite_schema where type = 'table' and instr(sql, ${DERIVED_MARK})`.execute(
    db,
  );
  const rows = {};
  for (const { name } of tables.rows) rows[name] = await db.selectFrom(name).selectAll().execute();
  return rows;
}

test('after any writes, every derived table equals its plain computation', async () => {
  const filled = new Set();
  await fc.assert(
    fc.asyncProperty(randomWrites, async (writes) => {
      const engine = await openFarm();
      await slideTotals(engine.db, engine.today());
      await applyWrites(engine, writes);
      const kept = await derivedRows(engine.db);
      await dropDerived(engine.db);
      await buildDerived(engine.db);
      expect(kept).toEqual(await derivedRows(engine.db));
      for (const [name, rows] of Object.entries(kept)) if (rows.length > 0) filled.add(name);
    }),
    { seed: 2027, numRuns: 25, endOnFailure: true },
  );
  expect([...filled].sort()).toEqual(Object.keys(await derivedRows((await openFarm()).db)).sort());
}, 120_000);
