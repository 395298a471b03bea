import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { HealthEvent } from '../records/health-event';

export const healthLabels: Record<HealthEvent['type'], MessageDescriptor> = {
  vaccination: msg`Vaccination`,
  treatment: msg`Treatment`,
  checkup: msg`Checkup`,
  note: msg`Note`,
};

export const routeLabels: Record<NonNullable<HealthEvent['route']>, MessageDescriptor> = {
  oral: msg`By mouth`,
  subcutaneous: msg`Under the skin`,
  intramuscular: msg`Into a muscle`,
  intravenous: msg`Into a vein`,
  intramammary: msg`Into the udder`,
  topical: msg`On the skin`,
  other: msg`Another way`,
};
