import { t } from '@lingui/core/macro';
import { isUnlikelyWeight, type Weight } from '@/core/animals/growth';
import type { UnitSystem } from '@/core/settings';
import { convert } from '@/core/units';
import { formatDay, formatQuantity, formatSigned } from '@/i18n/format';
import type { Db } from '@/store/connection';
import { lastWeightUnit, weightBefore } from '@/store/livestock/weights';

export function formatGain(gainKg: number, system: UnitSystem): string {
  const isMetric = system === 'metric';
  const gain = formatSigned(convert(gainKg, 'kg', isMetric ? 'g' : 'lb'), {
    maximumFractionDigits: isMetric ? 0 : 2,
  });
  return isMetric ? t`${gain} g a day` : t`${gain} lb a day`;
}

export const readWeightUnit = async (db: Db, system: UnitSystem) =>
  (await lastWeightUnit(db)) ?? (system === 'metric' ? 'kg' : 'lb');

/** A question, if the weight looks like a slip. */
export async function doubtWeight(db: Db, animalId: string, name: string, weight: Weight) {
  const before = await weightBefore(db, animalId, weight.date);
  if (!before || !isUnlikelyWeight(before, weight)) return null;
  const last = formatQuantity(before.weight, before.unit);
  const typed = formatQuantity(weight.weight, weight.unit);
  const day = formatDay(before.date);
  return t`${name} weighed ${last} on ${day}. Is ${typed} a typing slip?`;
}
