import { addDays, type Day } from '../days';
import { readAmount } from './amounts';
import type { Candidate } from './reading';
import type { SheetRow } from './sheet-row';
import { soilOf } from './value-words';

/** `3`, `3 days` or `every 3 days`, but neither a range nor weeks. */
function daysIn(cell: string): number | null {
  const text = cell.replace(
    /^(every|cada|tous les|alle|ogni|كل) | ?(d|days?|d[ií]as?|jours?|Tagen?|giorn[oi]|gün|يوم|أيام)$/gi,
    '',
  );
  const value = readAmount(text)?.value['.'];
  return value !== undefined && Number.isInteger(value) && value >= 0 && value < 20_000
    ? value
    : null;
}

/** The id of the encyclopedia's entry for a name. */
export type FindSpecies = (name: string) => string | undefined;

export function readPlant(
  it: SheetRow,
  { date, today }: { date?: Day; today: Day },
  findSpecies?: FindSpecies,
): Candidate {
  const species = it.text('species');
  const [name, variety, location] = [it.text('name'), it.text('variety'), it.code('location')];
  const plantedOn = it.day('plantedOn') ?? date;
  const speciesId = findSpecies?.(species ?? name ?? '');
  const days = it.word('daysToHarvest', daysIn);
  return {
    row: it.row,
    draft: {
      name: name ?? species ?? variety,
      speciesId,
      plantedOn,
      planned: plantedOn !== undefined && plantedOn > today,
      harvestOn:
        it.word('harvestOn', () => it.dayIfAny('harvestOn')) ??
        (plantedOn && days ? addDays(plantedOn, days) : null),
      waterEveryDays: it.word('waterEveryDays', daysIn) || null,
      winterWaterEveryDays: it.word('winterWaterEveryDays', daysIn),
      soilType: it.word('soilType', soilOf),
      soilPhTarget: it.word('soilPhTarget', (cell) => readAmount(cell)?.value['.']),
      soilNotes: it.text('soilNotes'),
      archivedOn: it.day('archivedOn'),
      notes: it.notes(speciesId ? null : name && species, (name ?? species) && variety),
    },
    mentions: location ? [{ field: 'bedId', target: 'bed', name: location }] : [],
    remarks: it.remarks,
  };
}
