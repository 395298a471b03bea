import { View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  /** The bar in words, for screen readers. */ description: string;
}

const HEIGHT = 150;

export function BarChart({ bars }: { bars: Bar[] }) {
  const { ink } = useTheme().water;
  const highest = Math.max(...bars.map((bar) => bar.value)) || 1;
  const roomy = bars.length <= 7;
  const labelled = roomy ? bars : [bars[0], bars[bars.length >> 1], bars.at(-1)];
  return (
    <View style={{ gap: 4 }}>
      <View
        style={{
          flexDirection: 'row',
          alignItems: 'flex-end',
          gap: roomy ? 8 : 2,
          minHeight: HEIGHT + 20,
        }}
      >
        {bars.map((bar, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={bar.description}
            style={{ flex: 1, alignItems: 'center' }}
          >
            {roomy && <Text variant="tiny">{bar.valueText}</Text>}
            <View
              style={{
                width: '100%',
                height: Math.max(2, (bar.value / highest) * HEIGHT),
                borderRadius: 6,
                backgroundColor: ink,
                opacity: index === bars.length - 1 ? 1 : 0.65,
              }}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
        {labelled.map((bar, index) => (
          <Text key={index} variant="detail" style={roomy && { flex: 1, textAlign: 'center' }}>
            {bar?.label}
          </Text>
        ))}
      </View>
    </View>
  );
}
