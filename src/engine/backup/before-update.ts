import type { Farm } from '../farm';
import { withSafetyCopy } from './safety';

/** Loaded on its own, and only when the database is of an earlier release. */
export const updateSafely = (farm: Farm, migrate: () => Promise<void>) =>
  withSafetyCopy(farm, { cause: 'update', isSpare: false }, migrate);
