import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './button';
import { Icon } from './icon';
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

/** A run of rows shares one card. A list says where each row stands in its run. */
export const RowPlace = createContext({ first: true, last: true });

interface RowProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  leading?: ReactNode;
  /** Badges and buttons at the row's end. */ children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onLongPress?: () => void;
  /** Badges under the detail. */
  below?: ReactNode;
  /** The row that the screen's field is for. */
  current?: boolean;
}

export function Row({
  title,
  detail,
  detailTone,
  leading,
  children,
  onPress,
  checked,
  onLongPress,
  below,
  current,
}: RowProps) {
  const { card, line, leaf, muted } = useTheme();
  const { first, last } = use(RowPlace);
  const Main = onPress ? Touchable : View;
  return (
    <View
      style={[
        styles.row,
        !first && styles.joinedAbove,
        !last && styles.joinedBelow,
        { backgroundColor: current ? leaf.tint : card, borderColor: line },
      ]}
    >
      <Main
        {...(onPress && { onPress, onLongPress })}
        {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
        style={styles.main}
      >
        {checked !== undefined && (
          <Icon name={checked ? 'checked' : 'unchecked'} color={checked ? leaf.ink : muted} />
        )}
        {leading}
        <View style={{ flex: 1 }}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="detail" tone={detailTone}>
              {detail}
            </Text>
          ) : null}
          {below ? <View style={{ alignItems: 'flex-start', paddingTop: 4 }}>{below}</View> : null}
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
  joinedAbove: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  joinedBelow: { marginBottom: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    minHeight: 56,
  },
});
