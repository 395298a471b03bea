import type { KindName } from '@/core/records/registry';

/** A table that exists only for speed. Triggers keep it, and it can always be built again. */
export interface Projection {
  /** Its table, by `derivedTable`, and its indexes. */
  create: string[];
  /** The plain computation that fills it from the records. */
  fill: string[];
  triggers: Trigger[];
}

export interface Trigger {
  /** For example `after insert on watering`. */
  event: string;
  /** An empty view to create for it, which other triggers call by inserting an id. */
  view?: string;
  when?: string;
  statements: string[];
}

export const DERIVED_MARK = '/* derived */';

/** The mark stays in the stored schema, so a later release knows what it may drop. */
export const derivedTable = (name: string, columns: string): string =>
  `create table ${name} (${DERIVED_MARK} ${columns}) without rowid`;

type RowName = 'old' | 'new';

/** A table whose changes outdate some owners' rows in a projection. */
export interface Watch {
  table: KindName | 'setting' | 'withdrawal';
  /** The owner's id as an expression over the changed row, or a select of several. */
  owners(row: RowName): string;
  /** An update matters only if it changes one of these. */
  columns?: string[];
  when?(row: RowName): string;
}

export const watch = (table: KindName, ownerColumn: string, columns?: string[]): Watch => ({
  table,
  owners: (row) => `${row}.${ownerColumn}`,
  columns: columns && [ownerColumn, ...columns],
});

/**
 * Triggers that compute the rows of each touched owner afresh. They share one body: SQLite parses
 * every trigger at each start, and compiles all that a write may fire.
 */
export function refreshTriggers(
  name: string,
  watches: Watch[],
  refresh: (owner: string) => string[],
): Trigger[] {
  const view = `refresh_${name}`;
  const call = (owners: string) => [
    `insert into ${view} ${owners.startsWith('select') ? owners : `values (${owners})`}`,
  ];
  const callers = watches.flatMap(({ table, owners, columns, when }) => {
    const changed = columns?.map((name) => `old.${name} is not new.${name}`).join(' or ');
    const onUpdate = (row: RowName, extra?: string): Trigger => ({
      event: `after update on ${table}`,
      when: allOf(changed, when?.(row), extra),
      statements: call(owners(row)),
    });
    const moved = columns?.[0] ? `old.${columns[0]} is not new.${columns[0]}` : undefined;
    return [
      {
        event: `after insert on ${table}`,
        when: when?.('new'),
        statements: call(owners('new')),
      },
      {
        event: `after delete on ${table}`,
        when: when?.('old'),
        statements: call(owners('old')),
      },
      onUpdate('new'),
      // A row can move to another owner, or stop being one that matters.
      ...(columns?.[0] === 'id' && !when ? [] : [onUpdate('old', when ? undefined : moved)]),
    ];
  });
  return [
    { event: `instead of insert on ${view}`, view, statements: refresh('new.id') },
    ...callers,
  ];
}

const allOf = (...conditions: (string | undefined)[]) =>
  conditions
    .filter(Boolean)
    .map((it) => `(${it})`)
    .join(' and ') || undefined;
