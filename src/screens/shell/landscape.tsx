import { iconPaths, type IconName } from '@/ui/icon-paths';
import { View } from '@/ui/primitives';
import { Circle, Path, Svg } from '@/ui/shapes';
import { RADIUS } from '@/ui/theme';

const day = { sky: '#DDECF6', light: '#F3C85B', far: '#B5D3A6', near: '#7DB173', ink: '#1F4D29' };
const dawn = { sky: '#232B42', light: '#F5E3A8', far: '#35524A', near: '#2B6436', ink: '#E1EEDD' };

const things: [icon: IconName, x: number, y: number, size: number][] = [
  ['greenhouse', 34, 44, 44],
  ['animal', 286, 68, 34],
  ['plant', 112, 98, 30],
  ['grain', 152, 100, 32],
  ['plant', 194, 104, 30],
  ['root', 234, 108, 28],
];

/** The welcome's picture: a smallholding, by day or before the morning's reminder. */
export function Landscape({ atNight }: { atNight?: boolean }) {
  const { sky, light, far, near, ink } = atNight ? dawn : day;
  return (
    <View style={{ aspectRatio: 360 / 148, borderRadius: RADIUS, overflow: 'hidden' }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 148" aria-hidden>
        <Path d="M-2-2h364v152H-2z" fill={sky} />
        <Circle cx={236} cy={44} r={22} fill={light} />
        {atNight && <Circle cx={226} cy={38} r={20} fill={sky} />}
        <Path d="M-2 88Q60 62 150 84T362 78v72H-2z" fill={far} />
        <Path d="M-2 112Q90 84 200 104T362 100v50H-2z" fill={near} />
        {things.map(([icon, x, y, size]) => (
          <Path
            key={x}
            d={iconPaths[icon]}
            fill={ink}
            transform={`translate(${x} ${y}) scale(${size / 24})`}
          />
        ))}
      </Svg>
    </View>
  );
}
