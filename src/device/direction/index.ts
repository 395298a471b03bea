import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { directionOf } from '@/core/languages';
import type { ApplyDirection } from './port';

// expo-localization's `supportsRTL` must stay unset: at each start it would put the phone's
// direction in place of this one.
export const applyDirection: ApplyDirection = (language) => {
  const rtl = directionOf(language) === 'rtl';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  return I18nManager.isRTL === rtl ? null : () => reloadAppAsync('Layout direction changed');
};
