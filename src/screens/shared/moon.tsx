import type { Day } from '@/core/days';
import { litShape, moonOn } from '@/core/moon';
import { Circle, Path, Svg } from '@/ui/shapes';
import { night } from '@/ui/theme';
import { useEngine, useSettings } from './engine-context';

export function useMoon(day: Day) {
  return moonOn(day, useEngine().device.clock);
}

export function MoonIcon({ cycle, size }: { cycle: number; size: number }) {
  const { path } = litShape(cycle, useSettings().location?.lat ?? 0);
  return (
    <Svg width={size} height={size} viewBox="-1 -1 2 2" aria-hidden style={{ flexShrink: 0 }}>
      <Circle r={1} fill={night.shade} />
      <Path d={path} fill={night.lit} />
    </Svg>
  );
}
