import { useMemo } from 'react';
import type { Almanac } from '@/core/almanac/almanac';
import { useEngine, useSettings } from './engine-context';
import type { Live } from './use-live';
import { chunk, useLoaded } from './use-loaded';

export const almanacChunk = () => chunk('almanac', () => import('@/core/almanac/almanac'));

/** For the device's time zone and the farm's place. It loads after the screen has drawn. */
export function useAlmanac(): Live<Almanac> {
  const { clock } = useEngine().device;
  const { location } = useSettings();
  const loaded = useLoaded(almanacChunk());
  const data = useMemo(
    () => loaded.data?.almanacFor(clock, location),
    [loaded.data, clock, location],
  );
  return { ...loaded, data };
}
