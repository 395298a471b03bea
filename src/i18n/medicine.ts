import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { routeLabels } from '@/core/medicine/labels';
import {
  OPEN_END,
  periodField,
  produceLabels,
  produces,
  withheldThrough,
  type DosesGiven,
  type Produce,
  type Withdrawal,
} from '@/core/medicine/withdrawal';
import type { HealthEvent } from '@/core/records/health-event';
import type { Unit } from '@/core/units';
import { formatDay, formatNumber, formatQuantity, joinFacts } from './format';

type Periods = Partial<Pick<HealthEvent, ReturnType<typeof periodField>>>;

/** Those that apply to the animals, and any other that was entered. */
export const shownProduces = (event: Periods, asked: readonly Produce[]): Produce[] =>
  produces.filter((it) => asked.includes(it) || (event[periodField(it)] ?? null) !== null);

export function periodText(event: Periods, which: Produce): string {
  const produce = i18n._(produceLabels[which]);
  const days = event[periodField(which)] ?? null;
  return days === null
    ? t`${produce}: not entered`
    : t`${produce}: ${plural(days, { one: '# day', other: '# days' })}`;
}

export function periodWithEnd(event: HealthEvent & DosesGiven, produce: Produce): string {
  const end = withheldThrough(event, produce);
  if (end === 'nothing' || end === 'notEntered') return periodText(event, produce);
  if (end === OPEN_END) return joinFacts(periodText(event, produce), t`course not finished`);
  const day = formatDay(end);
  return joinFacts(
    periodText(event, produce),
    t({ message: `through ${day}`, context: 'until and including' }),
  );
}

export const doseText = ({ dose, doseUnit, route }: Partial<HealthEvent>): string =>
  joinFacts(
    dose ? `${formatNumber(dose)} ${doseUnit ?? ''}`.trim() : null,
    route && i18n._(routeLabels[route]),
  );

export function courseText({ doseCount, given }: { doseCount: number | null; given: number }) {
  const planned = Math.max(doseCount ?? 1, given);
  return planned > 1 ? t`Doses given: ${given} of ${planned}` : null;
}

/** With `today`, a day in the same year goes without it. */
export function withholdText({ produce, throughOn }: Omit<Withdrawal, 'entered'>, today?: Day) {
  if (throughOn === OPEN_END) {
    return {
      milk: t`Withhold milk: the course is not finished`,
      eggs: t`Withhold eggs: the course is not finished`,
      meat: t`Withhold meat: the course is not finished`,
    }[produce];
  }
  const day = formatDay(throughOn, throughOn.slice(0, 4) === today?.slice(0, 4) ? 'short' : 'date');
  return {
    milk: t`Withhold milk through ${day}`,
    eggs: t`Withhold eggs through ${day}`,
    meat: t`Withhold meat through ${day}`,
  }[produce];
}

export const formatInbreeding = (fraction: number): string =>
  i18n.number(fraction, { style: 'percent', maximumFractionDigits: 2 });

export function withheldText(quantity: number, unit: Unit): string {
  const withheld = formatQuantity(quantity, unit);
  return t`${withheld} withheld`;
}
