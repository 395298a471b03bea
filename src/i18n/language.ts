import { i18n } from '@lingui/core';
import { useSyncExternalStore } from 'react';
import { directionOf, isLanguage, type Language } from '@/core/languages';

export const activeLanguage = (): Language => (isLanguage(i18n.locale) ? i18n.locale : 'en');

export const isRtl = (): boolean => directionOf(activeLanguage()) === 'rtl';

const subscribe = (listener: () => void) => i18n.on('change', listener);

export const useLanguage = (): Language => useSyncExternalStore(subscribe, activeLanguage);
