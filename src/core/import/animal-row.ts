import { msg } from '@lingui/core/macro';
import type { Day } from '../days';
import { hasLeft } from '../records/animal';
import { refuse } from '../refusal';
import { remembered } from '../remembered';
import { isBlank } from './cells';
import { numberWords } from './header-words';
import type { Candidate, ParentMention } from './reading';
import { codeIn, type SheetRow } from './sheet-row';
import { flagOf, sexOf, speciesIn, statusOf, synelExitOf } from './value-words';
import { keyOf, meaningfulWords } from './vocabulary';

const namesNumber = remembered((header) =>
  meaningfulWords(header).some((it) => numberWords.has(it)),
);

/** Pedigree programs write 0 for no parent. `Clover (0412)` is also tried as a tag and as a name. */
function textsOf(cell: string): string[] {
  const code = /^(Nan|Nil)$/.test(cell) ? cell : codeIn(cell);
  if (code === null || code === '0') return [];
  const [, name, tag] = /^(.+?)\s*\((.+)\)$/.exec(code) ?? [];
  return name && tag ? [code, tag, name] : [code];
}

function parentsOf(it: SheetRow): ParentMention[] {
  const { roles, headers } = it.plan;
  const named = (['mother', 'father'] as const).map((role): ParentMention => {
    const columns = roles.flatMap((own, index) => (own === role ? index : []));
    const rank = (column: number) => (namesNumber(headers[column] ?? '') ? 0 : 1);
    columns.sort((a, b) => rank(a) - rank(b));
    return { field: `${role}Id`, texts: columns.flatMap((at) => textsOf(it.row.cells[at] ?? '')) };
  });
  const listed = it
    .cell('parents')
    .split(/[,;|]/)
    .map((text) => ({ field: null, texts: textsOf(text.trim()) }));
  return [...named, ...listed].filter(({ texts }) => texts.length > 0);
}

const withoutPoint = (cell: string) => cell.replace(/\.0$/, '');
const sexIn = (cell: string) =>
  cell.includes('♀') ? 'female' : cell.includes('♂') ? 'male' : sexOf(withoutPoint(cell));

/** Such a column holds a date, or only says yes or no. */
function exitIn(it: SheetRow, role: 'leftOn' | 'diedOn'): { on: Day | null } | null {
  const flag = flagOf(it.cell(role));
  const on = flag ? null : it.day(role);
  return on || flag === 'true' ? { on } : null;
}

export function readAnimal(it: SheetRow): Candidate {
  const [name, ref] = [it.text('name'), it.code('id')];
  // Where there is a tag column, the file's own numbers only link its rows.
  const tag = it.code('tag') ?? (name && it.plan.roles.includes('tag') ? null : ref);
  const species =
    it.word('species', speciesIn) ??
    (isBlank(it.cell('species')) ? it.plan.species : 'other') ??
    refuse('species', msg`This is needed.`);
  const [left, died] = [exitIn(it, 'leftOn'), exitIn(it, 'diedOn')];
  const given = it.word('status', keyOf(it.header('status')) === 'causso' ? synelExitOf : statusOf);
  const status = died ? 'deceased' : left && !(given && hasLeft(given)) ? 'sold' : given;
  const sex = it.word('sex', (cell) => it.plan.sexLetters[species]?.[keyOf(cell)] ?? sexIn(cell));
  const head = it.read.amount(it.cell('head'), it.row.line)?.value;
  const group = it.text('group');
  return {
    row: it.row,
    draft: {
      name,
      tag,
      species,
      breed: it.text('breed'),
      sex,
      birthDate: it.read.dayOrYear(it.cell('birthDate'), it.row.line),
      status,
      leftOn: died?.on ?? left?.on,
      isFlock: it.word('isFlock', flagOf) === 'true' || (head ?? 0) > 1,
      notes: it.notes(),
    },
    mentions: group ? [{ field: 'groupId', target: 'animalGroup', name: group }] : [],
    parents: parentsOf(it),
    ref,
    head,
    remarks: it.remarks,
  };
}
