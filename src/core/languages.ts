export const languages = ['en', 'es', 'fr', 'de', 'pt', 'it', 'tr', 'ar'] as const;
export type Language = (typeof languages)[number];

/** Each under its own name, so that it can be found from any other. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  tr: 'Türkçe',
  ar: 'العربية',
};

export const isLanguage = (code: unknown): code is Language => languages.includes(code as Language);

export const directionOf = (language: Language) => (language === 'ar' ? 'rtl' : 'ltr');
