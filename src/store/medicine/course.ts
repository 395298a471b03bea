/** SQL over a health event, by its alias. */

export const isMedicine = (event: string): string =>
  `${event}.type in ('vaccination', 'treatment')`;

export const dosesGiven = (event: string): string =>
  `(1 + (select count(*) from dose where healthEventId = ${event}.id))`;

export const lastDoseOn = (event: string): string =>
  `max(${event}.date, coalesce((select max(date) from dose where healthEventId = ${event}.id), ''))`;

export const isUnfinished = (event: string): string =>
  `(${dosesGiven(event)} < coalesce(${event}.doseCount, 1))`;

export const sqlList = (words: readonly string[]): string =>
  `(${words.map((word) => `'${word}'`).join(', ')})`;
