import './polyfills';
import { i18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { getLocales } from 'expo-localization';
import { isLanguage, type Language } from '@/core/languages';
import { remembered } from '@/core/remembered';
import { regionHabits } from './region';

/** English stands beside its code and needs no catalog. */
const catalogs: Record<Language, () => Promise<{ messages: Messages }>> = {
  en: async () => ({ messages: {} }),
  es: () => import('./locales/es.po'),
  fr: () => import('./locales/fr.po'),
  de: () => import('./locales/de.po'),
  pt: () => import('./locales/pt.po'),
  it: () => import('./locales/it.po'),
  tr: () => import('./locales/tr.po'),
  ar: () => import('./locales/ar.po'),
};

const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? 'en';

/** The words are the language's; digits, date order and the clock are the device's region's. */
function formatLocale(language: Language): string {
  const { regionCode } = getLocales()[0];
  const { uses24hourClock } = regionHabits();
  const clock = uses24hourClock === null ? '' : `-hc-${uses24hourClock ? 'h23' : 'h12'}`;
  // Some regions default to another calendar, but stored days are Gregorian.
  return `${language}${regionCode ? `-${regionCode}` : ''}-u-ca-gregory${clock}`;
}

// Lingui would parse an English message anew each time that it is shown.
i18n.setMessagesCompiler(remembered(compileMessage));
i18n.loadAndActivate({ locale: 'en', locales: [formatLocale('en')], messages: {} });

let wanted: Language = 'en';

/** Null stands for the device's language. Of overlapping calls, the last wins. */
export async function activateLanguage(chosen: Language | null): Promise<void> {
  const locale = (wanted = chosen ?? deviceLanguage());
  const { messages } = await catalogs[locale]();
  if (locale === wanted && locale !== i18n.locale)
    i18n.loadAndActivate({ locale, locales: [formatLocale(locale)], messages });
}
