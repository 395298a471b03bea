import { parseArgs } from 'node:util';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { species } from '@/core/animals/species';
import { isDay } from '@/core/days';
import { snakeCase } from '@/core/export/columns';
import { headerScore } from '@/core/import/header-match';
import type { Answers } from '@/core/import/questions';
import { rolesOf, type ImportKind, type Role } from '@/core/import/roles';
import type { ImportFile } from '@/core/import/sheet';
import { unitOf } from '@/core/import/unit-words';
import { speciesOf, typeOf } from '@/core/import/value-words';
import { units } from '@/core/units';
import { fold } from '@/core/text';
import type { Part } from '@/engine/import/survey';

const USAGE = `Usage: npm run -s try-import -- animals|plants|production FILE [--type TYPE] [--unit UNIT]
  [--species SPECIES] [--date YYYY-MM-DD] [--locale LOCALE] [--encoding NAME] [--sheet NAME|NUMBER]
  [--day-first | --month-first] [--column FIELD=HEADER | --column FIELD=NUMBER]...`;

export class UsageError extends Error {}

function fail(message: string): never {
  throw new UsageError(message);
}

function attempt<Value>(work: () => Value, message: (error: Error) => string): Value {
  try {
    return work();
  } catch (error) {
    return fail(message(error as Error));
  }
}

const kindsByWord: Record<string, ImportKind> = {
  animals: 'animal',
  plants: 'plant',
  production: 'production',
};
const text = { type: 'string' } as const;
const options = {
  type: text,
  unit: text,
  species: text,
  date: text,
  locale: text,
  encoding: text,
  sheet: text,
  column: { type: 'string', multiple: true },
  'day-first': { type: 'boolean' },
  'month-first': { type: 'boolean' },
} as const;

const decimalMarkOf = (locale: string) =>
  new Intl.NumberFormat(locale.replace(/\..*/, '').replace('_', '-')).format(1.5).includes(',')
    ? ','
    : '.';

/** Also takes Python's and iconv's spellings, such as `latin-1` and `utf-16-le`. */
const encodingOf = (name: string) =>
  new TextDecoder(
    name
      .replace(/^latin-/i, 'latin')
      .replace(/-(?=[lb]e$)|-sig$/i, '')
      .replace(/^mac.?roman$/i, 'mac'),
  ).encoding;

export function parseCommand(args: string[]) {
  const { values, positionals } = attempt(
    () => parseArgs({ args, options, allowPositionals: true }),
    (error) => `${error.message}\n${USAGE}`,
  );
  const [word = '', path] = positionals;
  const kind = kindsByWord[word];
  if (!kind || !path || positionals.length > 2) fail(USAGE);
  if (values['day-first'] && values['month-first'])
    fail('Give --day-first or --month-first, not both.');

  function flag<Value>(
    name: keyof typeof values,
    read: (it: string) => Value | undefined,
    allowed: string,
  ) {
    const given = values[name];
    const message = `--${name} takes ${allowed}, not "${given}".`;
    if (typeof given !== 'string') return undefined;
    return (
      attempt(
        () => read(given),
        () => message,
      ) ?? fail(message)
    );
  }
  const answers: Answers = {
    kind,
    type: flag('type', typeOf, 'milk, eggs, wool or crop'),
    unit: flag(
      'unit',
      (it) => (unitOf(it)?.factor === 1 ? unitOf(it)?.unit : undefined),
      units.join(', '),
    ),
    species: flag('species', speciesOf, species.join(', ')),
    date: flag('date', (it) => (isDay(it) ? it : undefined), 'a date as YYYY-MM-DD'),
    decimalMark: flag('locale', decimalMarkOf, 'a locale such as en-US or de'),
    encoding: flag('encoding', encodingOf, 'an encoding such as windows-1252'),
    dateOrder: values['day-first'] ? 'dayFirst' : values['month-first'] ? 'monthFirst' : undefined,
  };
  return { kind, path, answers, columns: values.column ?? [], sheet: values.sheet };
}

export function sheetAnswer({ sheets }: ImportFile, given: string | undefined): number | undefined {
  if (given === undefined) return undefined;
  const named = sheets.findIndex((it) => it.name === given);
  const index = named >= 0 ? named : Number(given) - 1;
  return sheets[index] ? index : fail(`There is no sheet "${given}".`);
}

/** A header that was not recognised as one becomes the header by being named here. */
export function columnAnswers(kind: ImportKind, { head, plan }: Part, flags: string[]): Answers {
  const roles: readonly Role[] = rolesOf[kind];
  const answers = {
    columns: {} as Record<number, Role>,
    headerLine: undefined as number | undefined,
  };
  for (const flag of flags) {
    const [, field = '', header = ''] = /^(.*?)=(.*)$/.exec(flag) ?? [];
    const role =
      roles.find((it) => snakeCase(it) === field) ??
      (field === 'bed' ? 'location' : roles.find((it) => headerScore(field, it) === 100)) ??
      fail(
        `--column takes FIELD=HEADER or FIELD=NUMBER. The fields are ${roles.map(snakeCase).join(', ')}.`,
      );
    const placeIn = (cells: string[] = []) =>
      cells.findIndex((cell) => fold(cell) === fold(header));
    let column = /^\d+$/.test(header) ? Number(header) - 1 : placeIn(plan?.headers);
    if (column < 0) {
      const row = head.find((it) => placeIn(it.cells) >= 0);
      [answers.headerLine, column] = [row?.line, placeIn(row?.cells)];
    }
    if (!head.some((row) => column in row.cells)) fail(`This file has no column "${header}".`);
    answers.columns[column] = role;
  }
  return answers;
}
