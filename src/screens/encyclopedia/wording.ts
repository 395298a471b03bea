import { i18n } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { PlantFacts, Range } from '@/core/encyclopedia/entries';
import type { UnitSystem } from '@/core/settings';
import { scaleOf, temperatureIn } from '@/i18n/weather-units';

export const lifeLabels = {
  annual: msg({ message: 'Annual', context: 'plant' }),
  biennial: msg({ message: 'Biennial', context: 'plant' }),
  perennial: msg({ message: 'Perennial', context: 'plant' }),
};

export const sunLabels = { full: msg`Full sun`, partial: msg`Partial shade`, shade: msg`Shade` };

export const frostLabels = {
  tender: msg({ message: 'Tender', context: 'harmed by any frost' }),
  halfHardy: msg({ message: 'Half-hardy', context: 'stands a light frost' }),
  hardy: msg({ message: 'Hardy', context: 'stands frost' }),
};

export const problemLabels = { disease: msg`Disease`, pest: msg`Pest`, disorder: msg`Disorder` };

export function formatRange([low, high]: Range, fractionDigits = 0): string {
  const digits = { minimumFractionDigits: fractionDigits, maximumFractionDigits: 1 };
  return [...new Set([low, high])].map((value) => i18n.number(value, digits)).join('–');
}

export function formatLength(cm: number, units: UnitSystem): string {
  if (units === 'metric') {
    const amount = i18n.number(cm < 100 ? cm : cm / 100);
    return cm < 100 ? t`${amount} cm` : t`${amount} m`;
  }
  const inches = cm / 2.54;
  const value = inches < 48 ? inches : inches / 12;
  // The figures are round ones, so 10 cm reads 4 in and not 3.9.
  const steps = value < 1 ? 10 : value < 5 ? 2 : 1;
  const amount = i18n.number(Math.max(1, Math.round(value * steps)) / steps);
  return inches < 48
    ? t({ message: `${amount} in`, context: 'inches' })
    : t({ message: `${amount} ft`, context: 'feet' });
}

export function formatBodyTemperature([low, high]: Range, units: UnitSystem): string {
  const range = formatRange([temperatureIn(low, units), temperatureIn(high, units)], 1);
  return `${range}\u00a0${scaleOf(units)}`;
}

export const formatInterval = (days: number) =>
  plural(days, { one: 'Every day', other: 'Every # days' });

export function formatDayRange([low, high]: Range): string {
  const range = formatRange([low, high]);
  return plural(high, { one: `${range} day`, other: `${range} days` });
}

export function formatMonthRange([low, high]: Range): string {
  const range = formatRange([low, high]);
  return plural(high, { one: `${range} month`, other: `${range} months` });
}

export const formatHarvest = ({ days, from }: NonNullable<PlantFacts['harvest']>) =>
  from === 'sowing'
    ? plural(days, { one: '# day from sowing', other: '# days from sowing' })
    : plural(days, { one: '# day from planting out', other: '# days from planting out' });

/** Weeks counted from the last frost of spring, or the first of autumn. */
export function formatWeeks([low, high]: Range, frost: 'last' | 'first'): string {
  if (low < 0 && high > 0) {
    const [before, after] = [-low, high];
    return frost === 'last'
      ? t`From ${plural(before, { one: '# week', other: '# weeks' })} before the last frost to ${plural(after, { one: '# week', other: '# weeks' })} after it`
      : t`From ${plural(before, { one: '# week', other: '# weeks' })} before the first frost to ${plural(after, { one: '# week', other: '# weeks' })} after it`;
  }
  const most = Math.max(-low, high);
  const range = formatRange(low < 0 ? [Math.abs(high), most] : [low, most]);
  if (low < 0)
    return frost === 'last'
      ? plural(most, {
          one: `${range} week before the last frost`,
          other: `${range} weeks before the last frost`,
        })
      : plural(most, {
          one: `${range} week before the first frost`,
          other: `${range} weeks before the first frost`,
        });
  return frost === 'last'
    ? plural(most, {
        one: `${range} week after the last frost`,
        other: `${range} weeks after the last frost`,
      })
    : plural(most, {
        one: `${range} week after the first frost`,
        other: `${range} weeks after the first frost`,
      });
}
