import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRtl } from '@/i18n/language';
import { Path, Svg } from '@/ui/shapes';
import { Text } from '@/ui/text';
import { useTheme, type Tone } from '@/ui/theme';

export interface Mark {
  /** The index of the hour that it stands at. */
  index: number;
  label: string;
}

interface HourlyChartProps {
  title: string;
  /** The extremes or the total in words, which is also what a screen reader hears. */
  summary: string;
  /** One for each hour. */
  values: number[];
  /** The scale reaches at least this far, so that a trifle looks like one. */
  span: [low: number, high: number];
  format: (value: number) => string;
  marks: Mark[];
  tone: Tone;
  height: number;
  bars?: boolean;
  /** A value to draw a dashed line at, if the scale holds it. */
  threshold?: number;
}

const MARGIN = 7;

export function HourlyChart(props: HourlyChartProps) {
  const { title, summary, values, span, format, marks, height, threshold } = props;
  const theme = useTheme();
  const { ink } = theme[props.tone];
  const [width, setWidth] = useState(0);
  const [low, high] = [Math.min(span[0], ...values), Math.max(span[1], ...values)];
  const step = width / values.length;
  const offsetOf = (index: number) => (index + 0.5) * step;
  const xOf = (index: number) => (isRtl() ? width - offsetOf(index) : offsetOf(index));
  const yOf = (value: number) => MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN);
  const across = (value: number) => `M0 ${yOf(value)}H${width}`;
  const levels = [high, (high + low) / 2, low];
  const grid = [...levels.map(across), ...marks.map(({ index }) => `M${xOf(index)} 0V${height}`)];
  const trace = values.map((value, index) =>
    props.bars
      ? `M${xOf(index)} ${yOf(low)}V${yOf(value)}`
      : `${index ? 'L' : 'M'}${xOf(index)} ${yOf(value)}`,
  );
  return (
    <View style={{ gap: 4 }}>
      <View style={styles.heading}>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="detail">{summary}</Text>
      </View>
      <View accessible role="img" aria-label={`${title}: ${summary}`} style={styles.plot}>
        <View style={[styles.scale, { height }]}>
          {levels.map((level) => (
            <Text key={level} variant="tiny" tone="neutral" align="end">
              {format(level)}
            </Text>
          ))}
        </View>
        <View style={{ flex: 1 }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={height}>
            <Path d={grid.join('')} stroke={theme.line} />
            {threshold !== undefined && threshold >= low && threshold <= high && (
              <Path d={across(threshold)} stroke={theme.water.ink} strokeDasharray="4 4" />
            )}
            <Path
              d={trace.join('')}
              fill="none"
              stroke={ink}
              strokeWidth={props.bars ? step * 0.8 : 2.5}
              strokeLinejoin="round"
            />
          </Svg>
          <View style={{ flexDirection: 'row' }}>
            <View style={{ width: offsetOf(marks[0]?.index ?? 0) }} />
            {marks.map(({ index, label }, at) => (
              <View key={index} style={{ flex: (marks[at + 1]?.index ?? values.length) - index }}>
                <Text variant="tiny" tone="neutral">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: 8,
  },
  plot: { flexDirection: 'row', gap: 6 },
  scale: { minWidth: 28, justifyContent: 'space-between' },
});
