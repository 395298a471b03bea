import { addDays, addMonths, eachDay, monthOf, type Day } from './days';
import type { UnitSystem } from './settings';
import { convert, displayUnits, unitFacts, type Unit } from './units';

export type Range = 'week' | 'month' | 'year';

/** The first day of each bar. Every range includes today. */
export const barStarts = (range: Range, today: Day): Day[] =>
  range === 'year'
    ? Array.from({ length: 12 }, (_, index) => addMonths(`${monthOf(today)}-01`, index - 11))
    : eachDay(addDays(today, range === 'week' ? -6 : -29), today);

interface Sum {
  unit: Unit;
  quantity: number;
}
interface Sums {
  byDay: (Sum & { date: Day })[];
  bySource: (Sum & { sourceId: string; source: string | null })[];
}

/** A chart for each measure that has entries: volume and mass are never added. */
export function chartsOf({ byDay, bySource }: Sums, starts: Day[], system: UnitSystem) {
  return Object.entries(displayUnits[system]).flatMap(([measure, unit]) => {
    const fits = (it: Sum) => unitFacts[it.unit].measure === measure;
    const amount = (it: Sum) => convert(it.quantity, it.unit, unit);
    const total = (sums: Sum[]) => sums.reduce((sum, it) => sum + amount(it), 0);
    const days = byDay.filter(fits);
    if (days.length === 0) return [];
    const bars = starts.map((start, index) => ({
      start,
      value: total(
        days.filter(({ date }) => date >= start && date < (starts[index + 1] ?? '9999')),
      ),
    }));
    const sources = new Map<string, { id: string; name: string | null; value: number }>();
    for (const it of bySource.filter(fits)) {
      sources.set(it.sourceId, {
        id: it.sourceId,
        name: it.source,
        value: (sources.get(it.sourceId)?.value ?? 0) + amount(it),
      });
    }
    return [
      {
        unit,
        total: total(days),
        bars,
        sources: [...sources.values()].sort((a, b) => b.value - a.value),
      },
    ];
  });
}
