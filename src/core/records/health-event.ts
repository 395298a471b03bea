import { msg } from '@lingui/core/macro';
import { fold, searchKey } from '../text';
import { batchId, choice, day, notes, optional, positive, text, whole } from './field';
import { keptAnimal } from './kept-animal';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const healthTypes = ['vaccination', 'treatment', 'checkup', 'note'] as const;
export const routes = [
  'oral',
  'subcutaneous',
  'intramuscular',
  'intravenous',
  'intramammary',
  'topical',
  'other',
] as const;

export const TWICE_A_DAY = 0.5;

export const isMedicine = (type: unknown): boolean =>
  type === 'vaccination' || type === 'treatment';

/** Null is "not entered", which is never the same as 0. */
const withdrawalDays = optional(whole(0, 999));

export const healthEvent = defineKind({
  title: msg`Health events`,
  fields: {
    ...keptAnimal,
    type: choice(healthTypes),
    /** Of the first dose, for a medicine. */
    date: day,
    /** The product, for a medicine. */
    name: text(100),
    nextDueOn: optional(day),
    notes,
    batchId,
    reason: optional(text(200)),
    lotNumber: optional(text(60)),
    dose: optional(positive(1_000_000)),
    doseUnit: optional(text(20)),
    route: optional(choice(routes)),
    /** Planned doses of a course, the first included. */
    doseCount: optional(whole(1, 365)),
    /** Whole days, or TWICE_A_DAY. Without it a course is daily. */
    doseEveryDays: optional(positive(365)),
    givenBy: optional(text(100)),
    vet: optional(text(100)),
    supplier: optional(text(100)),
    purchaseProof: optional(text(100)),
    meatWithdrawalDays: withdrawalDays,
    milkWithdrawalDays: withdrawalDays,
    eggsWithdrawalDays: withdrawalDays,
  },
  rules: ({ date, nextDueOn, doseEveryDays }, today) => [
    doseEveryDays !== TWICE_A_DAY &&
      !Number.isInteger(doseEveryDays ?? 1) && {
        field: 'doseEveryDays',
        message: msg`Enter a whole number.`,
      },
    notInFuture('date', date, today),
    nextDueOn !== null &&
      nextDueOn <= date && {
        field: 'nextDueOn',
        message: msg`The next date must come after this one.`,
      },
  ],
  keys: (it) => ({ nameKey: fold(it.name), notesKey: searchKey(it.notes) }),
});
export type HealthEvent = EntryOf<typeof healthEvent>;
