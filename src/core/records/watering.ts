import { msg } from '@lingui/core/macro';
import { day, flag, link, optional, positive, time } from './field';
import { defineKind, notInFuture } from './kind';

export const watering = defineKind({
  title: msg`Waterings`,
  fields: {
    plantId: link('plant'),
    date: day,
    time: optional(time),
    amountL: optional(positive(1_000_000)),
    byRain: flag(),
  },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
});
