import type { Place } from '@/core/settings';

/** Null if the user refuses or no position can be had. */
export type Locate = () => Promise<Place | null>;
