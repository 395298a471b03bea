import { directionOf } from '@/core/languages';
import type { ApplyDirection } from './port';

export const applyDirection: ApplyDirection = (language) => {
  Object.assign(document.documentElement, { lang: language, dir: directionOf(language) });
  return null;
};
