export const languages = ['en', 'es', 'fr', 'de', 'pt', 'it', 'tr', 'ar'] as const;
export type Language = (typeof languages)[number];
