import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { breedingFigures } from '@/core/animals/species';
import { fold } from '@/core/text';
import { loadFacts } from '@/i18n/encyclopedia/load';
import { fieldData } from '../support/field-data';
import { olderNames, settled } from './encyclopedia-settled';

const table = (name) =>
  Papa.parse(readFileSync(fieldData('crops', `${name}.csv`), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;

const binomial = (name) =>
  fold(name)
    .replace(/[×]|\bx\b/g, ' ')
    .split(/\s+/)
    .slice(0, 2)
    .join(' ');
const isSpecies = ({ botanical }, name) =>
  [botanical, olderNames[botanical] ?? botanical].some((ours) => binomial(ours) === binomial(name));
const singular = (name) => fold(name).replace(/(?<=o)es$|s$/, '');
const isNamed = (plant, name) =>
  plant.englishNames.some((ours) => singular(ours) === singular(name));
const overlaps = ([a, b], [c, d]) => a <= d && c <= b;
/** Varieties and growers differ by this much: a figure from half to double the source's agrees. */
const isNear = (ours, theirs) => ours >= theirs / 2 && ours <= theirs * 2;

let plants;
let animals;
const report = [];

beforeAll(async () => {
  const facts = await loadFacts();
  [plants, animals] = [[...facts.plants.values()], [...facts.animals.values()]];
});
afterAll(() => console.log(report.join('\n')));

/**
 * `compare` gives one finding for each figure that the source has. An entry agrees when any of them
 * does. Each disagreement needs its reason, and a reason goes when its disagreement does.
 */
function check(fact, entries, compare) {
  const results = entries
    .map((entry) => ({ id: entry.id, findings: compare(entry) }))
    .filter((it) => it.findings.length > 0);
  const differing = results.filter(({ findings }) => !findings.some(({ agrees }) => agrees));
  const reasons = settled[fact] ?? {};
  report.push(
    `${fact}: ${results.length} of ${entries.length} compared, ${differing.length} differ`,
  );
  expect(results.length).toBeGreaterThan(0);
  expect(
    differing
      .filter(({ id }) => !reasons[id])
      .map(
        ({ id, findings }) =>
          `${id}: ${findings.map(({ ours, theirs }) => `${ours} against ${theirs}`).join('; ')}`,
      ),
  ).toEqual([]);
  expect(Object.keys(reasons).filter((id) => !differing.some((it) => it.id === id))).toEqual([]);
}

describe('FAO EcoCrop', () => {
  const rows = table('ecocrop_facts');
  const against = (fact, compare) =>
    check(fact, plants, (plant) =>
      rows
        .filter((row) => isSpecies(plant, row.ScientificName))
        .flatMap((row) => compare(plant, row) || []),
    );

  test('soil pH meets the optimum, and keeps within what the crop stands', () =>
    against(
      'soilPh',
      ({ soilPh }, { PHOPMN, PHOPMX, PHMIN, PHMAX }) =>
        PHOPMN &&
        PHMIN && {
          ours: soilPh,
          theirs: `${PHOPMN}-${PHOPMX} within ${PHMIN}-${PHMAX}`,
          agrees:
            overlaps(soilPh, [+PHOPMN, +PHOPMX]) && soilPh[0] >= +PHMIN && soilPh[1] <= +PHMAX,
        },
    ));

  test('days to harvest lie within the crop cycle, give or take a fifth', () =>
    against('cycle', ({ harvest, weeks }, { GMIN, GMAX }) => {
      if (!harvest || !+GMAX) return null;
      const { startIndoors, plantOut } = weeks ?? {};
      const indoors =
        harvest.from === 'transplanting' && startIndoors ? (plantOut[0] - startIndoors[0]) * 7 : 0;
      const ours = [harvest.days, harvest.days + indoors];
      return { ours, theirs: `${GMIN}-${GMAX}`, agrees: overlaps(ours, [GMIN * 0.8, GMAX * 1.2]) };
    }));

  test('a tender crop dies above -5 °C, and a hardy one below 0 °C', () =>
    against('frost', ({ frost }, { KTMP, KTMPR }) => {
      const killing = [KTMP, KTMPR].filter(Boolean).map(Number);
      const agrees =
        frost === 'tender'
          ? Math.max(...killing) > -5
          : Math.min(...killing) < (frost === 'hardy' ? 0 : 1);
      return killing.length > 0 && { ours: frost, theirs: killing, agrees };
    }));

  test('a perennial is one', () =>
    against(
      'life',
      ({ life }, { LISPA }) =>
        life === 'perennial' &&
        LISPA && { ours: life, theirs: LISPA, agrees: LISPA.includes(life) },
    ));
});

describe('LiteFarm', () => {
  const rows = table('litefarm_crops');
  const against = (fact, column, scale, figureOf) =>
    check(fact, plants, (plant) => {
      const ours = figureOf(plant);
      return rows
        .filter((row) => isSpecies(plant, `${row.crop_genus} ${row.crop_specie}`))
        .filter(
          (row, _, all) =>
            isNamed(plant, row.crop_common_name) ||
            !all.some((it) => isNamed(plant, it.crop_common_name)),
        )
        .filter((row) => ours && +row[column])
        .map((row) => ({
          ours,
          theirs: `${+(row[column] * scale).toFixed(1)} (${row.crop_common_name})`,
          agrees: isNear(ours, row[column] * scale),
        }));
    });

  test('spacing', () => against('spacing', 'plant_spacing', 100, (it) => it.spacingCm));
  test('depth', () => against('depth', 'planting_depth', 100, (it) => it.depthCm));
  test('days to harvest', () => against('harvest', 'harvest_days', 1, (it) => it.harvest?.days));
});

test('sowing weeks come within a week of an extension service’s', () => {
  const rows = table('sowing_frost');
  const ids = {
    beet: 'beetroot',
    bean: 'french-bean',
    'snap bean': 'french-bean',
    corn: 'sweet-corn',
    pepper: 'sweet-pepper',
    squash: 'courgette',
    'summer squash': 'courgette',
    'winter squash': 'butternut-squash',
    'onion (sets)': 'onion',
    muskmelon: 'melon',
  };
  const weeksAgainst = (fact, isIndoors) =>
    check(fact, plants, (plant) => {
      const { startIndoors, sow, plantOut } = plant.weeks ?? {};
      const windows = (isIndoors ? [startIndoors] : [sow, plantOut]).filter(Boolean);
      return rows
        .filter(({ action }) => (action === 'start indoors') === isIndoors)
        .filter(({ crops }) =>
          crops
            .split('|')
            .some((crop) => (ids[crop] ? ids[crop] === plant.id : isNamed(plant, crop))),
        )
        .flatMap(({ from_weeks: from, to_weeks: to }) =>
          windows.map((ours) => ({
            ours,
            theirs: `${from} to ${to}`,
            agrees: overlaps(ours, [from - 1, to === '' ? Infinity : +to + 1]),
          })),
        );
    });
  weeksAgainst('weeksIndoors', true);
  weeksAgainst('weeksOutdoors', false);
});

describe('animals', () => {
  const lines = readFileSync(fieldData('animals', 'facts.md'), 'utf8').split('\n');
  const cellsOf = (id) =>
    lines
      .find((line) => line.toLowerCase().startsWith(`| ${id}`))
      .split('|')
      .slice(2);
  const poultryTemperature = cellsOf('chicken')[3];
  /** From the lowest figure of a cell to its highest, without the citations and other species. */
  function span(cell) {
    const figures = cell
      .replace(/\[\d+\]|[\d,]+ births|(Muscovy|bobwhite) \d+/g, '')
      .match(/\d+(\.\d+)?/g)
      ?.map(Number);
    return figures && [Math.min(...figures), Math.max(...figures)];
  }
  const inside = (ours, theirs, slack) =>
    ours && theirs
      ? [
          {
            ours,
            theirs,
            agrees: [ours].flat().every((it) => it >= theirs[0] - slack && it <= theirs[1] + slack),
          },
        ]
      : [];
  const meets = (ours, theirs) =>
    ours && theirs ? [{ ours, theirs, agrees: overlaps(ours, theirs) }] : [];

  test('gestation and incubation', () =>
    check('term', animals, ({ id }) =>
      inside(breedingFigures[id].termDays, span(cellsOf(id)[0]), 0.5),
    ));

  test('heat cycle', () =>
    check('heat', animals, ({ id }) =>
      inside(breedingFigures[id].cycleDays, span(cellsOf(id)[1]), 0),
    ));

  test('normal temperature', () =>
    check('temperature', animals, ({ id, temperatureC }) => {
      const cell = cellsOf(id)[3];
      return inside(
        temperatureC,
        span(cell.includes('only "poultry"') ? poultryTemperature : cell),
        0.1,
      );
    }));

  test('weaning', () =>
    check('weaning', animals, ({ id, weaningDays }) => {
      const cell = cellsOf(id)[4].includes('as goat') ? cellsOf('goat')[4] : cellsOf(id)[4];
      const inDays = cell.replace(/(\d+)(?:-(\d+))? (week|month)s/g, (_, low, high = low, unit) =>
        [low, high].map((it) => it * (unit === 'week' ? 7 : 30)).join('-'),
      );
      return meets(weaningDays, span(inDays));
    }));

  test('puberty', () => {
    const line = lines.find((it) => it.startsWith('Puberty')).toLowerCase();
    check('puberty', animals, ({ id, pubertyMonths }) =>
      meets(pubertyMonths, line.match(`${id} (\\d+)-(\\d+)`)?.slice(1).map(Number)),
    );
  });
});
