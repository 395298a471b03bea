import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

export const units = ['L', 'gal', 'kg', 'g', 'lb', 'oz', 'count', 'bunch'] as const;
export type Unit = (typeof units)[number];

/** Quantities of different measures are never added. */
export type Measure = 'volume' | 'mass' | 'count' | 'bunch';

/** `factor` converts to litres or kilograms, by the exact definitions. The gallon is the US one. */
export const unitFacts: Record<Unit, { measure: Measure; factor: number }> = {
  L: { measure: 'volume', factor: 1 },
  gal: { measure: 'volume', factor: 3.785411784 },
  kg: { measure: 'mass', factor: 1 },
  g: { measure: 'mass', factor: 0.001 },
  lb: { measure: 'mass', factor: 0.45359237 },
  oz: { measure: 'mass', factor: 0.028349523125 },
  count: { measure: 'count', factor: 1 },
  bunch: { measure: 'bunch', factor: 1 },
};

/** For units of one measure. */
export const convert = (quantity: number, from: Unit, to: Unit): number =>
  from === to ? quantity : (quantity * unitFacts[from].factor) / unitFacts[to].factor;

export const displayUnits: Record<'metric' | 'imperial', Record<Measure, Unit>> = {
  metric: { volume: 'L', mass: 'kg', count: 'count', bunch: 'bunch' },
  imperial: { volume: 'gal', mass: 'lb', count: 'count', bunch: 'bunch' },
};

export const unitLabels: Record<Unit, MessageDescriptor> = {
  L: msg({ message: 'L', context: 'unit' }),
  gal: msg({ message: 'US gal', context: 'unit' }),
  kg: msg({ message: 'kg', context: 'unit' }),
  g: msg({ message: 'g', context: 'unit' }),
  lb: msg({ message: 'lb', context: 'unit' }),
  oz: msg({ message: 'oz', context: 'unit' }),
  count: msg({ message: 'count', context: 'unit' }),
  bunch: msg({ message: 'bunch', context: 'unit' }),
};

export const bunches = (count: number): MessageDescriptor =>
  msg({ message: plural(count, { one: '# bunch', other: '# bunches' }) });
