import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polyline, Rect } from 'react-native-svg';
import { isRtl } from '@/i18n/language';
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
  const xOf = (index: number) => (index + 0.5) * step;
  const yOf = (value: number) => MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN);
  const across = (value: number) => ({ x1: 0, x2: width, y1: yOf(value), y2: yOf(value) });
  const levels = [high, (high + low) / 2, low];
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
            <G transform={isRtl() ? `translate(${width} 0) scale(-1 1)` : undefined}>
              {levels.map((level) => (
                <Line key={level} {...across(level)} stroke={theme.line} />
              ))}
              {marks.map(({ index }) => (
                <Line key={index} x1={xOf(index)} x2={xOf(index)} y2={height} stroke={theme.line} />
              ))}
              {threshold !== undefined && threshold >= low && threshold <= high && (
                <Line {...across(threshold)} stroke={theme.water.ink} strokeDasharray="4 4" />
              )}
              {props.bars ? (
                values.map((value, index) => (
                  <Rect
                    key={index}
                    x={xOf(index) - step * 0.4}
                    y={yOf(value)}
                    width={step * 0.8}
                    height={yOf(low) - yOf(value)}
                    rx={1.5}
                    fill={ink}
                  />
                ))
              ) : (
                <Polyline
                  points={values.map((value, index) => `${xOf(index)},${yOf(value)}`).join(' ')}
                  fill="none"
                  stroke={ink}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                />
              )}
            </G>
          </Svg>
          <View style={{ flexDirection: 'row' }}>
            <View style={{ width: xOf(marks[0]?.index ?? 0) }} />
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
