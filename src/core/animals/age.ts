import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { addMonths, daysBetween, type Day } from '../days';

/** In the unit that a keeper would say: days, then weeks, months and years. */
export function ageOn(bornOn: Day, day: Day): MessageDescriptor {
  const monthNumber = (it: Day) => Number(it.slice(0, 4)) * 12 + Number(it.slice(5, 7));
  const begun = monthNumber(day) - monthNumber(bornOn);
  const months = addMonths(bornOn, begun) > day ? begun - 1 : begun;
  const days = Math.max(0, daysBetween(bornOn, day));
  const [years, weeks] = [Math.floor(months / 12), Math.floor(days / 7)];
  if (years >= 2) return msg({ message: plural(years, { one: '# year', other: '# years' }) });
  if (months >= 4) return msg({ message: plural(months, { one: '# month', other: '# months' }) });
  if (weeks >= 2) return msg({ message: plural(weeks, { one: '# week', other: '# weeks' }) });
  return msg({ message: plural(days, { one: '# day', other: '# days' }) });
}
