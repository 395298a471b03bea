import { t } from '@lingui/core/macro';
import type { Toggle } from '@/core/settings';

/** The same names stand in the app's settings and in Android's. */
export const channelNames = (): Record<Toggle, string> => ({
  tasks: t`Tasks`,
  feeding: t`Feeding`,
  vet: t`Vet appointments`,
  vaccination: t`Vaccinations and health`,
  weather: t`Weather alerts`,
});
