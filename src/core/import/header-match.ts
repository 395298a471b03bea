import { remembered } from '../remembered';
import {
  amountWords,
  dateWords,
  headerWords,
  nameWords,
  numberWords,
  otherEventWords,
  subjectWords,
  weightWords,
} from './header-words';
import { holdsDates, rolesOf, type ImportKind, type Role } from './roles';
import { unitInHeader } from './unit-words';
import { milkingOf, speciesOf, typeOf } from './value-words';
import { meaningfulWords } from './vocabulary';

/** From this score on, a header is believed whatever stands below it. */
export const SURE = 80;

const isSubject = (word: string) => subjectWords.has(word) || speciesOf(word) !== undefined;

/** Words that may stand beside a role's own without changing it: `Cow name`, `Sire ID`. */
function isQualifier(role: Role, word: string): boolean {
  if (holdsDates(role)) return role !== 'date' && dateWords.has(word);
  if (role === 'tag') return isSubject(word) || /^(id|no|nr|n|num\w*|رقم)$/.test(word);
  if (role === 'name' || role === 'id') return isSubject(word);
  const names = ['mother', 'father', 'source', 'location', 'group', 'breed', 'variety'];
  const isLabel = nameWords.has(word) || numberWords.has(word);
  return names.includes(role) ? isLabel : isSubject(word);
}

const wordsOutsideBrackets = remembered((header) =>
  meaningfulWords(header.normalize('NFKC').replace(/(.)[([].*[)\]]/, '$1')),
);

/** How well a header names a role, from 0 to 100. */
export function headerScore(header: string, role: Role): number {
  const known = headerWords[role];
  const words = wordsOutsideBrackets(header);
  if (!known || words.length === 0) return 0;
  if (role === 'date' && words.some((word) => otherEventWords.has(word))) return 0;
  const whole = words.join('');
  const core = words.filter((word) => !isQualifier(role, word)).join('');
  if (known.sure.has(whole)) return 100;
  if (known.sure.has(core)) return 90;
  if (known.likely.has(whole)) return 60;
  if (known.likely.has(core)) return 50;
  // A column of names is often headed by what they are: `Cow`, `Hen`.
  if ((role === 'name' || role === 'source') && speciesOf(core || whole)) return 55;
  const mayBeLonger = holdsDates(role) || role === 'note';
  return mayBeLonger && words.some((word) => known.sure.has(word)) ? 45 - words.length : 0;
}

export const namesQuantity = (header: string): boolean =>
  unitInHeader(header) !== undefined ||
  meaningfulWords(header).some(
    (word) => amountWords.has(word) || weightWords.has(word) || typeOf(word) || milkingOf(word),
  );

export const isKnownHeader = (header: string, kind: ImportKind): boolean =>
  header.length <= 60 &&
  (rolesOf[kind].some((role) => headerScore(header, role) > 0) ||
    (kind === 'production' && namesQuantity(header)));
