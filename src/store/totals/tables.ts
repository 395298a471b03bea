import type { Day } from '@/core/days';
import type { Range } from '@/core/production-chart';
import type { ProductionType } from '@/core/records/production';
import { unitFacts, units, type Measure, type Unit } from '@/core/units';
import { derivedTable, type Projection } from '../derived/projection';

/** Amounts are whole billionths of a litre, kilogram or piece, so adding and taking away never drifts. */
export const PARTS = 1e9;

interface Total {
  type: ProductionType;
  measure: Measure;
  parts: number;
  entries: number;
}
export interface DayTotalRow extends Total {
  date: Day;
  withheld: boolean;
}
export interface SourceTotalRow extends Total {
  range: Range;
  /** A record's id, a name after `:`, or empty. */
  source: string;
}

const byUnit = (row: string, value: (unit: Unit) => string | number) =>
  `case ${row}.unit ${units.map((unit) => `when '${unit}' then ${value(unit)}`).join(' ')} end`;

export const measureOf = (row: string) => byUnit(row, (unit) => `'${unitFacts[unit].measure}'`);
export const partsOf = (row: string) =>
  `round(${row}.quantity * ${byUnit(row, (unit) => unitFacts[unit].factor * PARTS)})`;
export const sourceOf = (row: string) =>
  `coalesce(${row}.animalId, ${row}.plantId, ${row}.groupId, ':' || ${row}.sourceName, '')`;

export const ADD_UP =
  'on conflict do update set parts = parts + excluded.parts, entries = entries + excluded.entries';

/** The periods that `sourceTotal` covers stand in local state, by range. */
export const PERIODS_KEY = 'chartPeriods';
const periods = `json_each((select value from localState where key = '${PERIODS_KEY}')) period`;
const inPeriod = (row: string) =>
  `${row}.date between period.value ->> 0 and period.value ->> 1 and not ${row}.withheld`;

const count = (row: 'old' | 'new', sign: 1 | -1) => [
  `insert into dayTotal values (${row}.type, ${row}.date, ${measureOf(row)}, ${row}.withheld,
     ${sign} * ${partsOf(row)}, ${sign}) ${ADD_UP}`,
  `insert into sourceTotal select period.key, ${row}.type, ${measureOf(row)}, ${sourceOf(row)},
     ${sign} * ${partsOf(row)}, ${sign} from ${periods} where ${inPeriod(row)} ${ADD_UP}`,
];
const dropEmpty = [
  'delete from dayTotal where type = old.type and date = old.date and entries = 0',
  'delete from sourceTotal where entries = 0',
];

/** What the charts show, kept so that they never read the entries themselves. */
export const productionTotals: Projection = {
  create: [
    derivedTable(
      'dayTotal',
      `type text, date text, measure text, withheld integer, parts real, entries integer,
       primary key (type, date, measure, withheld)`,
    ),
    derivedTable(
      'sourceTotal',
      `range text, type text, measure text, source text, parts real, entries integer,
       primary key (range, type, measure, source)`,
    ),
    'create index sourceTotalRanked on sourceTotal (range, type, measure, parts, source)',
    'create index sourceTotalEmpty on sourceTotal (entries) where entries = 0',
  ],
  fill: [
    `insert into dayTotal select type, date, ${measureOf('entry')}, withheld,
       total(${partsOf('entry')}), count(*) from production entry group by 1, 2, 3, 4`,
    `insert into sourceTotal select period.key, entry.type, ${measureOf('entry')}, ${sourceOf('entry')},
       total(${partsOf('entry')}), count(*)
     from ${periods} cross join production entry where ${inPeriod('entry')} group by 1, 2, 3, 4`,
  ],
  triggers: [
    { event: 'after insert on production', statements: count('new', 1) },
    { event: 'after delete on production', statements: [...count('old', -1), ...dropEmpty] },
    {
      event: 'after update on production',
      statements: [...count('old', -1), ...count('new', 1), ...dropEmpty],
    },
  ],
};
