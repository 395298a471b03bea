import { msg } from '@lingui/core/macro';
import type { Day } from '../days';
import { refuse } from '../refusal';
import { tidy } from './amounts';
import { isBlank } from './cells';
import { readMonth } from './dates';
import type { Plan } from './plan';
import { dateInHeader, milkingIn, namesSeveralTypes, typeIn } from './quantity-columns';
import type { Candidate, Mention, Note } from './reading';
import { holdsQuantities } from './roles';
import type { SheetRow } from './sheet-row';
import { unitInHeader, unitOf } from './unit-words';
import { milkingOf, produceIn, withheldOf } from './value-words';

/** What each column of quantities says in its header. */
export function measuresOf({ roles, headers }: Plan, today: Day) {
  const columns = roles.flatMap((role, column) => (holdsQuantities(role) ? column : []));
  const isMixed = namesSeveralTypes(columns.map((column) => headers[column] ?? ''));
  return columns.map((column) => {
    const header = headers[column] ?? '';
    const bare = header.replace(/\s*\(.*\)$/, '');
    const isSource = roles[column] === 'sourceQuantity';
    return {
      column,
      type: isMixed ? typeIn(header) : undefined,
      unit: unitInHeader(isSource ? header.slice(bare.length) : header),
      date: dateInHeader(header, today) ? bare : undefined,
      milking: isSource ? undefined : milkingIn(header),
      source: isSource ? bare : undefined,
    };
  });
}

export type Measure = ReturnType<typeof measuresOf>[number];

function dateOf(it: SheetRow, measure: Measure): Day | null {
  if (measure.date) return it.read.day(measure.date, it.plan.headerLine);
  const [year, day] = [it.code('year'), it.code('day')];
  if (!year || !day) return it.day('date');
  return it.read.day(`${year}-${readMonth(it.code('month') ?? '')}-${day}`, it.row.line);
}

export function readProduction(it: SheetRow, measure: Measure, date?: Day): Candidate | Note {
  const { row, plan } = it;
  const amount = it.read.amount(row.cells[measure.column] ?? '', row.line);
  if (!amount) return { row, outcome: 'skipped', reason: msg`It has no quantity.` };
  if (amount.value === 0) return { row, outcome: 'zero', reason: msg`The quantity is 0.` };

  const [typeCell, unitCell] = [it.cell('type'), it.cell('unit')];
  const ownType = produceIn(typeCell);
  const type = ownType ?? measure.type ?? plan.type;
  // A column of products may name a crop where others say milk or eggs.
  const product = ownType || isBlank(typeCell) ? null : typeCell;
  if (product && type !== 'crop')
    refuse('type', msg`“${product}” is not milk, eggs, wool or a crop.`);
  const rowUnit = isBlank(unitCell)
    ? null
    : (unitOf(unitCell) ?? refuse('', msg`“${unitCell}” is not a unit that the app knows.`));
  const columnUnit = measure.unit ?? (type === 'eggs' ? { unit: 'count', factor: 1 } : plan.unit);
  // A header of `Eggs` leaves it to the title to say that they are dozens.
  const isBareCount = columnUnit?.unit === 'count' && columnUnit.factor === 1;
  const unit =
    amount.unit ?? rowUnit ?? (isBareCount && plan.unit?.unit === 'count' ? plan.unit : columnUnit);

  const milking = measure.milking ?? milkingOf(it.cell('milking'));
  const variety = it.text('variety');
  const named =
    measure.source ??
    (/^\d/.test(it.cell('source')) ? it.code('source') : it.text('source')) ??
    product;
  const source = { name: named ?? variety, tag: it.code('tag') };
  const mention: Mention =
    type === 'crop'
      ? { ...source, field: 'plantId', target: 'plant', location: it.code('location') }
      : { ...source, field: 'animalId', target: 'animal' };
  return {
    row,
    draft: {
      date: dateOf(it, measure) ?? date,
      type,
      quantity: unit && unit.factor !== 1 ? tidy(amount.value * unit.factor) : amount.value,
      unit: unit?.unit,
      milking: type === 'milk' && milking !== 'midday' ? milking : null,
      withheld: it.word('withheld', withheldOf) === 'true',
      note: it.notes(named && !plan.roles.includes('note') ? variety : null),
    },
    mentions: source.name || source.tag ? [mention] : [],
    // They are the row's, so its first entry takes them.
    remarks: it.remarks.splice(0),
  };
}
