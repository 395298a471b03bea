import { fieldData } from '../support/field-data';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { inbreedingById } from '@/core/animals/inbreeding';

test.each([
  ['mrode_textbook', 6],
  ['gazelle_atlas', 948],
  ['hinterwald_clean', 1179],
  ['holstein_pedcows', 6547],
])('every coefficient in %s matches to 1e-6', (name, count) => {
  const text = readFileSync(fieldData('pedigree', `${name}.csv`), 'utf8');
  const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  const found = inbreedingById(
    rows.map(({ id, dam, sire }) => ({ id, motherId: dam || null, fatherId: sire || null })),
  );
  expect(rows).toHaveLength(count);
  expect(rows.filter((row) => !(Math.abs(found.get(row.id) - Number(row.F)) <= 1e-6))).toEqual([]);
});
