import { View } from './primitives';
import { useTheme } from './theme';

export function Progress({ percent, label }: { percent: number; label: string }) {
  const { ink, tint } = useTheme().leaf;
  const bar = { height: 10, borderRadius: 5 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: tint }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
}
