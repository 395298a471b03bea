import { sql } from 'kysely';
import * as v from 'valibot';
import type { Day } from '@/core/days';
import { periodOf, ranges, type Period, type Range } from '@/core/production-chart';
import type { Db } from '../connection';
import { localState } from '../local-state';
import { ADD_UP, measureOf, partsOf, PERIODS_KEY, sourceOf } from './tables';

const covered = localState(PERIODS_KEY, v.record(v.string(), v.tuple([v.string(), v.string()])));

/** Adds, or takes away, the entries of the days between two, of which one end is left out. */
const count = (db: Db, range: Range, sign: 1 | -1, [from, to]: Period, without: Day | '') =>
  sql`
    insert into sourceTotal
    select ${range}, type, ${sql.raw(measureOf('entry'))}, ${sql.raw(sourceOf('entry'))},
      ${sign} * total(${sql.raw(partsOf('entry'))}), ${sign} * count(*)
    from production entry where date between ${from} and ${to} and date != ${without} and not withheld
    group by 2, 3, 4 ${sql.raw(ADD_UP)}`.execute(db);

async function move(db: Db, range: Range, before: Period | undefined, [from, to]: Period) {
  if (before && before[1] <= to && from <= before[1]) {
    if (before[0] < from) await count(db, range, -1, [before[0], from], from);
    await count(db, range, 1, [before[1], to], before[1]);
    await db
      .deleteFrom('sourceTotal')
      .where(sql<boolean>`entries = 0`)
      .execute();
  } else {
    await db.deleteFrom('sourceTotal').where('range', '=', range).execute();
    await count(db, range, 1, [from, to], '');
  }
}

/** Slides the totals by source on to today, reading only the days that enter and leave. */
export async function slideTotals(db: Db, today: Day): Promise<void> {
  if ((await covered.read(db))?.week?.[1] === today) return;
  await db.transaction().execute(async (it) => {
    const before = await covered.read(it);
    const after = ranges.map((range) => [range, periodOf(range, today)] as const);
    for (const [range, period] of after) await move(it, range, before?.[range], period);
    await covered.write(it, Object.fromEntries(after));
  });
}
