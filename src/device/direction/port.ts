import type { Language } from '@/core/languages';

/** Lays the app out for a language. Gives a restart, where that is needed before it shows. */
export type ApplyDirection = (language: Language) => (() => Promise<void>) | null;
