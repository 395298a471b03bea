import { milksByRound } from '@/store/production';
import { useLive } from './use-live';

/** Milk is logged the way it was the last time: in the round, or as one entry. */
export const useMilkLink = () =>
  useLive(milksByRound).data ? '/milking-round' : '/production/new?type=milk';
