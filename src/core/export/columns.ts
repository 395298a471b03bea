import type { Field } from '../records/field';
import { fieldsOf, kindNames, type KindName } from '../records/registry';

interface Link {
  field: string;
  target: KindName;
}

/** What a column holds. Only `field` columns are stored; the others are there to be read. */
type Content =
  | { holds: 'field'; field: string; rule: Field }
  /** The name of the first linked record, or else the text in the field `orElse`. */
  | { holds: 'name'; links: Link[]; orElse: string[] }
  | { holds: 'tag'; link: Link }
  | { holds: 'inbreeding' };

export type Column = Content & { header: string };

export const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (it) => `_${it.toLowerCase()}`);

export const csvNameOf = (kind: KindName): string => `${snakeCase(kind)}.csv`;

export const kindOfCsvName = (name: string): KindName | undefined =>
  kindNames.find((kind) => csvNameOf(kind) === name);

/** These hold a value only once the animal is deleted, which their headers say. */
const leftByAnimal = ['animalName', 'animalTag', 'animalSpecies'];

function columnsOfField(field: string, rule: Field, fields: string[]): Column[] {
  const header = `${leftByAnimal.includes(field) ? 'deleted_' : ''}${snakeCase(field)}`;
  const stored: Column = { header, holds: 'field', field, rule };
  if (!rule.target) return [stored];
  const link = { field, target: rule.target as KindName };
  const noun = field.replace(/Id$/, '');
  const orElse = [`${noun}Name`, `${noun}Tag`].filter((it) => fields.includes(it));
  const name: Column = { header: snakeCase(noun), holds: 'name', links: [link], orElse };
  const tag: Column = { header: `${name.header}_tag`, holds: 'tag', link };
  return link.target === 'animal' ? [name, tag, stored] : [name, stored];
}

const source: Column = {
  header: 'source',
  holds: 'name',
  links: [
    { field: 'animalId', target: 'animal' },
    { field: 'plantId', target: 'plant' },
    { field: 'groupId', target: 'animalGroup' },
  ],
  orElse: ['sourceName'],
};

/** Ids, timestamps and photo names: what the app made up, and no user entered. */
export const isGenerated = (column: Column): boolean =>
  column.holds === 'field' &&
  (['id', 'batchId', 'refId'].includes(column.field) ||
    ['link', 'instant', 'photo'].includes(column.rule.type));

/** The columns of a kind's CSV file, in order. Headers never change: people's sheets rely on them. */
export function columnsOf(kind: KindName): Column[] {
  const fields = fieldsOf(kind);
  const names = fields.map(([name]) => name);
  const columns = fields.flatMap(([name, rule]) => [
    ...columnsOfField(name, rule, names),
    ...(kind === 'production' && name === 'unit' ? [source] : []),
  ]);
  return kind === 'animal' ? [...columns, { header: 'inbreeding', holds: 'inbreeding' }] : columns;
}
