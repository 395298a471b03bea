import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Species } from '../animals/species';
import type { Day } from '../days';
import type { ProductionType } from '../records/production';
import { readAmount } from './amounts';
import { isBlank, isComment, isFiller, mentionsTotal, type Row } from './cells';
import { headerScore, SURE } from './header-match';
import { cattleRegisterHeaders } from './header-words';
import { findLayout, type Layout } from './layout';
import { proposeRoles } from './propose';
import { dateInHeader, namesSeveralTypes, quantityScore, typeIn } from './quantity-columns';
import type { Answers, Question, Topic } from './questions';
import { holdsQuantities, importKinds, type ImportKind, type Role, type Roles } from './roles';
import { isRepeatedHeader, isTotalRow } from './row-sorts';
import { sampleColumns, type SampleColumn } from './sample';
import { sexLettersOf, type SexLetters } from './sex-letters';
import { unitInHeader, type FileUnit } from './unit-words';
import { speciesOf, produceIn } from './value-words';
import { keyOf, meaningfulWords } from './vocabulary';

/** How to read someone's own sheet: the proposal, with the user's answers worked in. */
export interface Plan extends Layout {
  kind: ImportKind;
  roles: Roles;
  /** A filled cell of each column. */
  examples: string[];
  /** These three stand in where a row gives none. */
  type?: ProductionType;
  unit?: FileUnit;
  species?: Species;
  sexLetters: SexLetters;
  questions: Question[];
}

function withAnswers(proposed: Roles, given: Answers['columns'] = {}): Roles {
  const taken = Object.values(given);
  return proposed.map((role, index) =>
    index in given ? (given[index] ?? null) : taken.includes(role) ? null : role,
  );
}

const sole = <Value>(values: (Value | undefined)[]): Value | undefined => {
  const distinct = new Set(values.filter((it) => it !== undefined));
  return distinct.size === 1 ? [...distinct][0] : undefined;
};

/** From the quantity's header, else the other headers, else the title or the names of farmOS logs. */
function proposeType({ titles }: Layout, columns: SampleColumn[], roles: Roles) {
  const used = columns.filter((it) => roles[it.index]);
  const logNames = columns.find((it) => keyOf(it.header) === 'name')?.filled ?? [];
  const quantities = used.filter((it) => holdsQuantities(roles[it.index] ?? null));
  return [
    quantities.map((it) => it.header),
    quantities.flatMap((it) => it.filled.slice(0, 50)),
    used.map((it) => it.header),
    titles,
    quantities.some((it) => mentionsTotal(it.header)) ? columns.map((it) => it.header) : [],
    logNames.slice(0, 50),
    used.filter((it) => roles[it.index] === 'variety').map(() => 'crop'),
  ].reduce<ProductionType | undefined>(
    (found, texts) => found ?? sole(texts.map(typeIn)),
    undefined,
  );
}

function proposeSpecies({ headers }: Layout, roles: Roles): Species | undefined {
  if (headers.some((it) => cattleRegisterHeaders.has(keyOf(it)))) return 'cattle';
  const named = headers.filter((_, index) => /^(name|tag|id|source)$/.test(roles[index] ?? ''));
  return sole(named.flatMap(meaningfulWords).map(speciesOf));
}

function questionsOf(plan: Plan, columns: SampleColumn[], answers: Answers, today: Day) {
  const questions: Question[] = [];
  const ask = (topic: Topic, message: MessageDescriptor, isOpen: boolean) =>
    questions.push({ topic, message, isOpen });
  const withRole = (...roles: Role[]) =>
    columns.filter((it) => roles.some((role) => plan.roles[it.index] === role));
  const lacks = (...roles: Role[]) => withRole(...roles).every((it) => it.filled.length === 0);
  const hasGaps = (role: Role) =>
    lacks(role) || withRole(role).some((it) => it.cells.some(isBlank));

  if (plan.kind === 'animal') {
    if (lacks('name', 'tag', 'id'))
      ask('columns', msg`Which column holds the name or the tag?`, true);
    if (hasGaps('species')) {
      ask('species', msg`Which species are these animals?`, lacks('species') && !plan.species);
    }
  } else if (plan.kind === 'plant') {
    if (lacks('name', 'species', 'variety'))
      ask('columns', msg`Which column holds the name?`, true);
    if (hasGaps('plantedOn')) {
      const isOpen = lacks('plantedOn') && !answers.date;
      ask('date', msg`Which date should rows without one get?`, isOpen);
    }
  } else {
    const quantities = withRole('quantity', 'sourceQuantity');
    if (quantities.length === 0) {
      ask('columns', msg`Which column holds the quantity?`, true);
      return questions;
    }
    const isMixed = namesSeveralTypes(quantities.map((it) => it.header));
    const namesOthers = withRole('type').some((it) => !it.cells.every(produceIn));
    if (!isMixed && (lacks('type') || namesOthers)) {
      ask('type', msg`Which type of production is this?`, lacks('type') && !plan.type);
    }
    const typeCells = withRole('type')[0]?.filled ?? [];
    const isEggs = (column: SampleColumn) =>
      typeCells.length > 0
        ? typeCells.every((cell) => produceIn(cell) === 'eggs')
        : (isMixed ? typeIn(column.header) : plan.type) === 'eggs';
    const bare = quantities.filter(
      (it) =>
        !isEggs(it) &&
        !unitInHeader(it.header) &&
        it.filled.some((cell) => readAmount(cell)?.unit === null),
    );
    if (bare.length > 0 && hasGaps('unit')) {
      const hasOwn = bare.some((it) => it.filled.some((cell) => readAmount(cell)?.unit));
      ask('unit', msg`Which unit are the quantities in?`, lacks('unit') && !hasOwn && !plan.unit);
    }
    const hasParts = !lacks('year') && !lacks('month') && !lacks('day');
    if (hasGaps('date') && !hasParts && !quantities.every((it) => dateInHeader(it.header, today))) {
      const hasUnused = columns.some((it) => it.shape === 'date' && !plan.roles[it.index]);
      const isOpen = lacks('date') && !answers.date;
      if (isOpen && hasUnused && !answers.columns)
        ask('columns', msg`Which column holds the date?`, true);
      ask('date', msg`Which date should rows without one get?`, isOpen);
    }
    if (answers.createSources && plan.type !== 'crop') {
      ask('species', msg`Which species are these animals?`, Boolean(plan.type) && !plan.species);
    }
  }
  return questions;
}

/** `Milk (L)` or `Eggs in dozens`, but no price. */
const statesUnit = (title: string) =>
  /[([]|\b(in|en|em) /i.test(title) &&
  (unitInHeader(title)?.unit !== 'count' || quantityScore(title) >= 0);

const SAMPLE_ROWS = 500;

export function makePlan(head: Row[], kind: ImportKind, answers: Answers, today: Day): Plan {
  const layout = findLayout(head, kind, today, answers.headerLine);
  const rows = head
    .filter((row) => row.line > layout.dataAfterLine && !isFiller(row) && !isComment(row))
    .filter((row) => !isRepeatedHeader(row, layout.headers) && !isTotalRow(row, [], today))
    .slice(0, SAMPLE_ROWS);
  const columns = sampleColumns(layout.headers, rows, today);
  const roles = withAnswers(proposeRoles(kind, columns, today), answers.columns);
  const titleUnit = sole(layout.titles.filter(statesUnit).map(unitInHeader));
  const plan: Plan = {
    ...layout,
    kind,
    roles,
    examples: columns.map((it) => it.filled[0] ?? ''),
    type: answers.type ?? proposeType(layout, columns, roles),
    unit: answers.unit ? { unit: answers.unit, factor: 1 } : titleUnit,
    species: answers.species ?? proposeSpecies(layout, roles),
    sexLetters: sexLettersOf(columns[roles.indexOf('sex')]),
    questions: [],
  };
  return { ...plan, questions: rows.length > 0 ? questionsOf(plan, columns, answers, today) : [] };
}

const telling: Role[] = [
  'sex',
  'species',
  'birthDate',
  'mother',
  'father',
  'plantedOn',
  'quantity',
];

/** The kind under which the most columns mean something. */
export function proposeKind(head: Row[], today: Day): ImportKind {
  const scores = importKinds.map((kind) => {
    const { roles, headers } = makePlan(head, kind, {}, today);
    const worth = (role: Role, header = '') => {
      if (holdsQuantities(role))
        return roles.includes('date') || dateInHeader(header, today) ? 5 : 1;
      return telling.includes(role) && (!header || headerScore(header, role) >= SURE) ? 3 : 1;
    };
    return roles.reduce((sum, role, index) => sum + (role ? worth(role, headers[index]) : 0), 0);
  });
  return importKinds[scores.indexOf(Math.max(...scores))] ?? 'animal';
}
