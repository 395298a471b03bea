import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { dairySpecies, poultry, type Species } from '../animals/species';
import { addDays, type Day } from '../days';
import type { Sex } from '../records/animal';
import type { HealthEvent } from '../records/health-event';

export const produces = ['milk', 'eggs', 'meat'] as const;
export type Produce = (typeof produces)[number];

export const produceLabels: Record<Produce, MessageDescriptor> = {
  milk: msg`Milk`,
  eggs: msg`Eggs`,
  meat: msg`Meat`,
};

export const periodField = (produce: Produce) => `${produce}WithdrawalDays` as const;

/** The species that are asked for a period. One that was entered counts for any species. */
export const producers: Record<Produce, readonly Species[] | null> = {
  milk: dairySpecies,
  eggs: poultry,
  meat: null,
};

export const producesOf = (species: Species | null, sex: Sex | null = 'unknown'): Produce[] =>
  produces.filter(
    (it) => it === 'meat' || (sex !== 'male' && (!species || producers[it]?.includes(species))),
  );

/** The end of an unfinished course's period: it never clears. */
export const OPEN_END: Day = '9999-12-31';

/** How long after the last dose the animal's page points out a period that was left blank. */
export const BLANK_NOTICE_DAYS = 28;

export const hoursToDays = (hours: number): number => Math.ceil(hours / 24);

export interface Withdrawal {
  produce: Produce;
  /** False for a recent medicine whose period is blank: nothing is known, and so nothing is clear. */
  entered: boolean;
  /** The last day withheld, or OPEN_END. */
  throughOn: Day;
}

export interface DosesGiven {
  /** The first included. */
  given: number;
  lastOn: Day;
}

/** The last day that one medicine withholds: D + N after a last dose on day D. */
export function withheldThrough(
  event: Pick<HealthEvent, 'doseCount' | ReturnType<typeof periodField>> & DosesGiven,
  produce: Produce,
): Day | 'nothing' | 'notEntered' {
  const days = event[periodField(produce)];
  if (days === null) return 'notEntered';
  if (days === 0) return 'nothing';
  return event.given < (event.doseCount ?? 1) ? OPEN_END : addDays(event.lastOn, days);
}

/** A dose task's `refId` is its health event's id, a slash and the dose's number. */
export const eventOfDose = (refId: string): string => refId.replace(/\/\d+$/, '');
