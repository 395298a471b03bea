import { useState } from 'react';
import { View } from 'react-native';
import { isRtl } from '@/i18n/language';
import { Circle, Path, Svg } from './shapes';
import { Text } from './text';
import { useTheme } from './theme';

interface LineChartProps {
  /** In the order of `x`. The scale of `y` starts at 0. */
  points: { x: number; y: number }[];
  /** The chart in words, for screen readers. */
  description: string;
  formatY: (y: number) => string;
  xLabels: [first: string, last: string];
}

const HEIGHT = 170;
const MARGIN = 10;
const MOST_DOTS = 40;

/** Round values from 0 to just past the highest. */
function ticksUpTo(highest: number): number[] {
  const power = 10 ** Math.floor(Math.log10(highest / 4));
  const step = power * ([1, 2, 5].find((it) => it * power * 4 >= highest) ?? 10);
  return Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => index * step);
}

export function LineChart({ points, description, formatY, xLabels }: LineChartProps) {
  const { leaf, line, card } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = ticksUpTo(Math.max(...points.map((it) => it.y)));
  const [from, to] = [points[0]?.x ?? 0, points.at(-1)?.x ?? 0];
  const yOf = (y: number) => MARGIN + (1 - y / (ticks.at(-1) ?? 1)) * (HEIGHT - 2 * MARGIN);
  const dots = points.map(({ x, y }) => {
    const share = to > from ? (x - from) / (to - from) : 0.5;
    return { cx: MARGIN + (isRtl() ? 1 - share : share) * (width - 2 * MARGIN), cy: yOf(y) };
  });
  return (
    <View accessible role="img" aria-label={description} style={{ flexDirection: 'row', gap: 6 }}>
      <View style={{ height: HEIGHT, justifyContent: 'space-between', paddingVertical: 3 }}>
        {[...ticks].reverse().map((tick) => (
          <Text key={tick} variant="tiny" tone="neutral" align="end">
            {formatY(tick)}
          </Text>
        ))}
      </View>
      <View style={{ flex: 1 }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          <Path d={ticks.map((tick) => `M0 ${yOf(tick)}H${width}`).join('')} stroke={line} />
          <Path
            d={`M${dots.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`}
            fill="none"
            stroke={leaf.ink}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {dots.length <= MOST_DOTS &&
            dots.map((dot, index) => (
              <Circle key={index} {...dot} r={4} fill={card} stroke={leaf.ink} strokeWidth={2.5} />
            ))}
        </Svg>
        <View style={{ flexDirection: 'row', justifyContent: 'space-between', gap: 8 }}>
          <Text variant="detail">{xLabels[0]}</Text>
          <Text variant="detail">{xLabels[1]}</Text>
        </View>
      </View>
    </View>
  );
}
