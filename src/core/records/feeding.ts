import { msg } from '@lingui/core/macro';
import { isTime, type Time } from '../days';
import { batchId, coded, flag, link, positive, text } from './field';
import { defineKind } from './kind';

export const splitTimes = (times: string): Time[] => times.split(' ');
export const joinTimes = (times: Time[]): string => [...new Set(times)].sort().join(' ');

export const feeding = defineKind({
  title: msg`Feeding schedules`,
  fields: {
    animalId: link('animal'),
    feed: text(100),
    amount: positive(100_000),
    unit: text(20),
    /** Times of day with spaces between: `07:00 17:00`. */
    times: coded((times) => splitTimes(times).every(isTime)),
    active: flag(true),
    batchId,
  },
});
