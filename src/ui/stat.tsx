import { Touchable, View } from './primitives';
import { Row } from './row';
import { Text } from './text';
import { RADIUS, useTheme } from './theme';

interface StatProps {
  label: string;
  value: string;
  detail?: string | null;
  onPress?: () => void;
}

/** One figure on a card. Several share a line inside `Stats`. */
function Stat({ label, value, detail, onPress }: StatProps) {
  const { card, line } = useTheme();
  const Box = onPress ? Touchable : View;
  return (
    <Box
      {...(onPress && { onPress })}
      style={{
        flexGrow: 1,
        maxWidth: '100%',
        padding: 12,
        borderWidth: 1,
        borderRadius: RADIUS,
        borderColor: line,
        backgroundColor: card,
      }}
    >
      <Text variant="detail">{label}</Text>
      <Text variant="heading" tone={onPress && 'leaf'}>
        {value}
      </Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </Box>
  );
}

export function Stats({ stats }: { stats: (StatProps | false | null | undefined)[] }) {
  const shown = stats.filter((it) => !!it);
  const [first] = shown;
  if (!first) return null;
  if (shown.length === 1)
    return (
      <Row
        title={first.label}
        detail={first.detail ?? undefined}
        onPress={first.onPress}
        value={first.value}
        leads={Boolean(first.onPress)}
      />
    );
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
      {shown.map((it) => (
        <Stat key={it.label} {...it} />
      ))}
    </View>
  );
}
