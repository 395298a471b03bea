import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import * as v from 'valibot';
import type { Day } from '../days';
import { Refusal, type Problem } from '../refusal';
import { describeIssue, id, type Field } from './field';

type Fields<Entry> = { [Name in keyof Entry]: Field<Entry[Name]> };
type Keys = Record<string, string | null>;

export interface Kind<Entry, EntryKeys extends Keys = Keys> {
  /** The plural, as a heading. */
  title: MessageDescriptor;
  fields: Fields<Entry>;
  /** Rules across fields, run once each field is valid. Those that need other records are actions'. */
  rules?(entry: Entry, today: Day): (Problem | false)[];
  /** Columns for sorting and search. They are computed at each write and never exported. */
  keys?(entry: Entry): EntryKeys;
}

export function defineKind<Entry, EntryKeys extends Keys = Record<never, never>>(
  kind: Omit<Kind<NoInfer<Entry>, EntryKeys>, 'fields'> & { fields: Fields<Entry> },
): Kind<{ id: string } & Entry, EntryKeys> {
  return { ...kind, fields: { id, ...kind.fields } as Fields<{ id: string } & Entry> };
}

export type EntryOf<K> = K extends { fields: Fields<infer Entry> } ? Entry : never;

export const notInFuture = (field: string, day: Day | null, today: Day): Problem | false =>
  day !== null && day > today && { field, message: msg`This date cannot be in the future.` };

/** Blank text is no value, and spaces around text are never meant. */
const tidy = (value: unknown) =>
  typeof value === 'string' ? value.trim() || null : (value ?? null);

/** The valid record for a draft, or a Refusal that names every field at fault. */
export function validate<Entry>(kind: Kind<Entry>, draft: object, today: Day): Entry {
  const entry: Record<string, unknown> = {};
  const problems: Problem[] = [];
  for (const [name, field] of Object.entries<Field>(kind.fields)) {
    const result = v.safeParse(field.schema, tidy((draft as Record<string, unknown>)[name]));
    if (result.success) entry[name] = result.output;
    else problems.push({ field: name, message: describeIssue(field, result.issues[0]) });
  }
  if (problems.length === 0) {
    problems.push(...(kind.rules?.(entry as Entry, today) ?? []).filter((it) => it !== false));
  }
  if (problems.length > 0) throw new Refusal(problems);
  return entry as Entry;
}
