import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import * as v from 'valibot';
import { isDay, isTime, type Day, type Time } from '../days';

export type FieldType =
  | 'text'
  | 'day'
  | 'dayOrYear'
  | 'time'
  | 'instant'
  | 'number'
  | 'flag'
  | 'choice'
  | 'link'
  | 'photo';

/** One column of a record: its rule, and what CSV, import and backup need to know of it. */
export interface Field<Value = unknown> {
  type: FieldType;
  schema: v.GenericSchema<unknown, Value>;
  optional?: true;
  /** A choice's values. */
  options?: readonly string[];
  /** The kind that a link points to. */
  target?: string;
}

const written = (type: FieldType, isValid: (text: string) => boolean): Field<string> => ({
  type,
  schema: v.pipe(v.string(), v.check(isValid)),
});

export const text = (maxLength: number): Field<string> => ({
  type: 'text',
  schema: v.pipe(v.string(), v.maxLength(maxLength)),
});

/** Text that the app writes in a fixed form. */
export const coded = (isValid: (text: string) => boolean) => written('text', isValid);

// The bounds catch a slipped digit, and keep date arithmetic within four-digit years.
const isLikelyDay = (day: string) => isDay(day) && day >= '1900' && day < '2200';

export const day: Field<Day> = written('day', isLikelyDay);
export const dayOrYear = written(
  'dayOrYear',
  (it) => isLikelyDay(it) || isLikelyDay(`${it}-01-01`),
);
export const time: Field<Time> = written('time', isTime);
export const instant = written('instant', (it) => !Number.isNaN(Date.parse(it)));

export const number = (min: number, max: number): Field<number> => ({
  type: 'number',
  schema: v.pipe(v.number(), v.minValue(min), v.maxValue(max)),
});

export const positive = (max: number): Field<number> => ({
  type: 'number',
  schema: v.pipe(v.number(), v.gtValue(0), v.maxValue(max)),
});

export const whole = (min: number, max: number): Field<number> => ({
  type: 'number',
  schema: v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)),
});

export const flag = (fallback = false): Field<boolean> => ({
  type: 'flag',
  schema: v.nullish(v.boolean(), fallback),
});

export const choice = <const Option extends string>(
  options: readonly Option[],
  fallback?: NoInfer<Option>,
): Field<Option> => ({
  type: 'choice',
  options,
  schema: v.pipe(
    v.unknown(),
    v.transform((value) => value ?? fallback ?? null),
    v.picklist(options),
  ),
});

export const id = coded((it) => /^[\w-]{1,64}$/.test(it));

export const link = (target: string): Field<string> => ({ ...id, type: 'link', target });

export const optional = <Value>(field: Field<Value>): Field<Value | null> => ({
  ...field,
  optional: true,
  schema: v.nullable(field.schema),
});

/** A file name only: the folder that holds it moves when the app is updated. */
export const isPhotoName = (name: string): boolean => /^[\w-]{1,64}\.jpg$/.test(name);
export const photo = optional(written('photo', isPhotoName));

export const notes = optional(text(10_000));

/** Shared by records that were entered together, which show as one task. */
export const batchId = optional(id);

export const required = msg`This is needed.`;

export function describeIssue(field: Field, issue: v.BaseIssue<unknown>): MessageDescriptor {
  const limit = Number(issue.requirement);
  if (issue.input === null) return required;
  if (issue.type === 'max_length') {
    return msg({
      message: plural(limit, {
        one: 'Use at most # character.',
        other: 'Use at most # characters.',
      }),
    });
  }
  if (issue.type === 'integer') return msg`Enter a whole number.`;
  if (issue.type === 'gt_value') return msg`Enter a number greater than 0.`;
  if (issue.type === 'min_value') return { ...atLeast, values: { limit } };
  if (issue.type === 'max_value') return { ...atMost, values: { limit } };
  if (field.type === 'number') return msg`This is not a number.`;
  if (field.type === 'day' || field.type === 'dayOrYear') return msg`This is not a valid date.`;
  if (field.type === 'time') return msg`This is not a valid time.`;
  return msg`This value is not allowed here.`;
}

const atLeast = msg({ message: 'Enter at least {limit, number}.' });
const atMost = msg({ message: 'Enter at most {limit, number}.' });
