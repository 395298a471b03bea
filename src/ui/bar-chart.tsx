import { StyleSheet } from 'react-native';
import { View } from './primitives';
import { Text } from './text';
import { useTheme, type Tone } from './theme';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  /** What it is compared with, drawn as an outline beside it. */
  earlier?: number;
  /** The bar in words, for screen readers. */
  description: string;
}

const HEIGHT = 140;

export function BarChart({ bars, tone = 'water' }: { bars: Bar[]; tone?: Tone }) {
  const theme = useTheme();
  const highest = Math.max(...bars.flatMap((bar) => [bar.value, bar.earlier ?? 0])) || 1;
  const roomy = bars.length <= 7;
  const labelled = roomy ? bars : [bars[0], bars[bars.length >> 1], bars.at(-1)];
  const shape = (value: number) => ({
    flex: 1,
    height: Math.max(2, (value / highest) * HEIGHT),
    borderRadius: roomy ? 6 : 3,
  });
  return (
    <View style={{ gap: 4 }}>
      {!roomy && (
        <Text
          aria-hidden
          variant="detail"
          style={{ borderBottomWidth: 1, borderColor: theme.line }}
        >
          {bars.reduce((a, b) => (b.value > a.value ? b : a)).valueText}
        </Text>
      )}
      <View style={[styles.bars, { gap: roomy ? 6 : 2, minHeight: HEIGHT }]}>
        {bars.map((bar, index) => (
          <View key={index} accessible role="img" aria-label={bar.description} style={{ flex: 1 }}>
            {roomy && (
              <Text variant="tiny" maxFontSizeMultiplier={1.2} align="center">
                {bar.valueText}
              </Text>
            )}
            <View style={styles.bars}>
              {bar.earlier !== undefined && (
                <View style={[shape(bar.earlier), { borderWidth: 1, borderColor: theme.muted }]} />
              )}
              <View
                style={[
                  shape(bar.value),
                  { backgroundColor: theme[tone][index === bars.length - 1 ? 'ink' : 'fill'] },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
      <View aria-hidden style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
        {labelled.map((bar, index) => (
          <Text
            key={index}
            variant="small"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={roomy && { flex: 1 }}
          >
            {bar?.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bars: { flexDirection: 'row', alignItems: 'flex-end' } });
