import { Children, createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Heading } from './layout';
import { Touchable, View } from './primitives';
import { Text } from './text';
import { useTextScale } from './text-size';
import { RADIUS, useTheme, type Tone } from './theme';

export function Badge({ label, tone, small }: { label: string; tone: Tone; small?: boolean }) {
  const backgroundColor = useTheme()[tone].tint;
  return (
    <View
      style={{
        backgroundColor,
        maxWidth: '100%',
        borderRadius: 12,
        paddingHorizontal: small ? 3 : 10,
        paddingVertical: small ? 1 : 4,
      }}
    >
      <Text variant={small ? 'tiny' : 'small'} tone={tone} style={styles.badge}>
        {label}
      </Text>
    </View>
  );
}

/** A run of rows shares one card. A list says where each row stands in its run. */
export const RowPlace = createContext({ first: true, last: true });

/** Joins a few rows into one card. What can grow goes in a `List`. */
export function Rows({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {title ? <Heading>{title}</Heading> : null}
      {Children.map(rows, (row, index) => (
        <RowPlace value={{ first: index === 0, last: index === rows.length - 1 }}>{row}</RowPlace>
      ))}
    </View>
  );
}

/** What a row's words need. Where badges and buttons would leave less, they move below. */
const ROOM_FOR_WORDS = 104;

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
  /** An arrow says that the row leads to another screen. */
  leads?: boolean;
  /** A figure at the row's end, read out with it. */
  value?: string;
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
  leads,
  value,
}: RowProps) {
  const { card, line, leaf, muted } = useTheme();
  const { first, last } = use(RowPlace);
  const flexBasis = ROOM_FOR_WORDS * useTextScale() + (leading ? 72 : 24);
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
        style={[styles.main, { flexBasis }]}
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
        {value ? (
          <Text variant="strong" align="end" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {leads && <Icon name="next" color={muted} />}
      </Main>
      {children ? <View style={styles.end}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  joinedAbove: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  joinedBelow: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  value: { flexShrink: 0, maxWidth: '50%' },
  badge: { fontWeight: '600' },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingEnd: 12,
    paddingVertical: 6,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    minHeight: 56,
    borderRadius: RADIUS,
  },
});
