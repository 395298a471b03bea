import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './button';
import { Text } from './text';
import { RADIUS, useTheme, type Tone } from './theme';

export function Badge({ label, tone, small }: { label: string; tone: Tone; small?: boolean }) {
  const backgroundColor = useTheme()[tone].tint;
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: 12,
        paddingHorizontal: small ? 3 : 10,
        paddingVertical: small ? 1 : 4,
      }}
    >
      <Text variant={small ? 'tiny' : 'detail'} tone={tone}>
        {label}
      </Text>
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  leading?: ReactNode;
  /** Badges and buttons at the row's end. */ children?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, detail, detailTone, leading, children, onPress }: RowProps) {
  const { card, line } = useTheme();
  const Main = onPress ? Touchable : View;
  return (
    <View style={[styles.row, { backgroundColor: card, borderColor: line }]}>
      <Main {...(onPress && { onPress })} style={styles.main}>
        {leading}
        <View style={{ flex: 1 }}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="detail" tone={detailTone}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Main>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    marginBottom: 6,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    minHeight: 56,
  },
});
