import type { Day } from '../days';
import { readDate, readDateNumber, readMonth, readYear } from './dates';
import { headerScore, SURE } from './header-match';
import { otherFigureWords } from './header-words';
import { dateInHeader, quantityColumns, speciesColumns, typeIn } from './quantity-columns';
import { holdsDates, rolesOf, type ImportKind, type Role, type Roles } from './roles';
import { mostly, type SampleColumn } from './sample';
import { unitOf } from './unit-words';
import {
  flagOf,
  milkingOf,
  produceIn,
  sexOf,
  speciesIn,
  speciesOf,
  statusOf,
  typeOf,
} from './value-words';
import { meaningfulWords } from './vocabulary';

/** Whether a column's cells can be what its header suggests. */
function agrees(
  role: Role,
  { header, filled, shape }: SampleColumn,
  score: number,
  today: Day,
): boolean {
  if (filled.length === 0) return score >= SURE;
  if (holdsDates(role)) {
    // `Sold` and `Died` may hold a yes or a no.
    const isExit = role === 'leftOn' || role === 'diedOn';
    const isDate = (cell: string) =>
      readDate(cell, today) ||
      readDateNumber(cell, today) ||
      (isExit && score >= SURE && flagOf(cell)) ||
      (role === 'birthDate' && readYear(cell));
    return (
      mostly(filled, isDate) || (score >= SURE && shape === 'text' && /\d/.test(filled[0] ?? ''))
    );
  }
  if (shape === 'date' && role !== 'note') return false;
  if (role === 'type') return filled.some(produceIn);
  if (role === 'milking') return mostly(filled, milkingOf);
  if (role === 'month') return mostly(filled, readMonth);
  if (role === 'day' || role === 'year' || role === 'head') return shape === 'number';
  if (role === 'unit') return shape !== 'number' && (score >= SURE || mostly(filled, unitOf));
  if (score >= SURE) return true;
  if (role === 'species') return mostly(filled, speciesIn);
  if (role === 'status') return mostly(filled, statusOf);
  if (role === 'source') {
    // Numbers under `Cow ID` are tags. Under `Hens` or the French `Nombre` they are counts.
    const words = meaningfulWords(header);
    const holdsTags =
      words.some(speciesOf) && !words.some((it) => it !== 'id' && otherFigureWords.has(it));
    return shape === 'number' ? holdsTags : shape !== 'type';
  }
  return role !== 'name' || shape !== 'species';
}

function byHeader(kind: ImportKind, columns: SampleColumn[], roles: Roles, today: Day) {
  const offers = columns.flatMap((column) =>
    rolesOf[kind].flatMap((role) => {
      const score = headerScore(column.header, role);
      if (score === 0 || !agrees(role, column, score, today)) return [];
      return { role, index: column.index, score: column.filled.length > 0 ? score : score / 10 };
    }),
  );
  // Of two dates that fit equally, the one further left is no likelier to be right.
  const [date, rival] = offers.filter((it) => it.role === 'date').sort((a, b) => b.score - a.score);
  const isDateOpen = date !== undefined && date.score < SURE && date.score === rival?.score;
  for (const { role, index } of offers.sort((a, b) => b.score - a.score)) {
    if (role === 'date' && isDateOpen) continue;
    const isParent = role === 'mother' || role === 'father';
    if (roles[index] === null && (isParent || !roles.includes(role))) roles[index] = role;
  }
}

/** What the cells themselves give away, for a file with no header or with unknown words in it. */
function byContent(kind: ImportKind, columns: SampleColumn[], roles: Roles, today: Day) {
  const free = () => columns.filter((it) => roles[it.index] === null && it.shape !== 'blank');
  const hasNoHeader = columns.every((it) => it.header === '');
  const lacks = (...wanted: Role[]) => !wanted.some((role) => roles.includes(role));
  const give = (role: Role, test: (column: SampleColumn) => unknown) => {
    const found = free().filter(test);
    if (found[0] && lacks(role) && (hasNoHeader || found.length === 1))
      roles[found[0].index] = role;
  };
  const shaped = (shape: string) => (column: SampleColumn) => column.shape === shape;
  const unnamed = (shape: string) => (column: SampleColumn) =>
    !column.header && column.shape === shape;

  if (kind === 'animal') {
    give('sex', (it) => it.shape !== 'number' && it.shape !== 'species' && it.filled.every(sexOf));
    give('species', shaped('species'));
    give('status', shaped('status'));
    give('birthDate', unnamed('date'));
    give('birthDate', (it) => !it.header && it.filled.every(readYear));
    if (hasNoHeader)
      give(
        'tag',
        (it) => it.shape !== 'date' && it.filled.every((cell) => /^\S*\d\S*$/.test(cell)),
      );
    if (hasNoHeader || lacks('name', 'tag', 'id')) give('name', shaped('text'));
  } else if (kind === 'plant') {
    give('plantedOn', unnamed('date'));
    if (hasNoHeader || lacks('name', 'species', 'variety')) give('name', shaped('text'));
  } else {
    const isWide = columns.some((it) => dateInHeader(it.header, today));
    // Beside a column for each date, another date is something else, such as the last calving.
    if (isWide) roles.forEach((role, index) => role === 'date' && (roles[index] = null));
    else if (lacks('day') || lacks('month')) give('date', shaped('date'));
    if (!lacks('date')) {
      roles.forEach(
        (role, index) => /^(year|month|day)$/.test(role ?? '') && (roles[index] = null),
      );
    }
    give('type', (it) => it.filled.every(typeOf));
    give(
      'unit',
      (it) =>
        (!it.header || it.shape === 'unit') &&
        it.filled.every(unitOf) &&
        !/measure/i.test(it.header),
    );
    const isCalendar = (it: SampleColumn) =>
      headerScore(it.header, 'year') +
        headerScore(it.header, 'month') +
        headerScore(it.header, 'day') >
      0;
    const unused = columns.filter((it) => roles[it.index] === null && !isCalendar(it));
    const bySpecies = speciesColumns(unused);
    for (const { index } of bySpecies) roles[index] = 'sourceQuantity';
    const taken = bySpecies[0] && typeIn(bySpecies[0].header);
    const rest = unused.filter((it) => !taken || (typeIn(it.header) ?? taken) !== taken);
    for (const { index } of quantityColumns(rest, today)) roles[index] = 'quantity';
    if (hasNoHeader || isWide)
      give('source', (it) => it.shape === 'text' && (hasNoHeader || it.index === 0));
    if (hasNoHeader) give('note', shaped('text'));
  }
}

export function proposeRoles(kind: ImportKind, columns: SampleColumn[], today: Day): Roles {
  const roles: Roles = columns.map(() => null);
  byHeader(kind, columns, roles, today);
  byContent(kind, columns, roles, today);
  return roles;
}
