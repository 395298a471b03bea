import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Text } from './text';
import { RADIUS, TARGET, useTheme, type Tone } from './theme';

type TouchableProps = PressableProps & {
  style?: StyleProp<ViewStyle>;
  'aria-haspopup'?: 'dialog';
};

/** A browser lets Space press only buttons. Radios, switches and tabs must answer it too. */
const pressBySpace = ({ onPress, role }: TouchableProps) =>
  Platform.OS === 'web' &&
  role && {
    onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }) {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };

export const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    {...pressBySpace(props)}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  primary?: boolean;
  /** Words alone, for a rare action. */
  quiet?: boolean;
  'aria-expanded'?: boolean;
  testID?: string;
}

export function Button({ label, icon, tone = 'leaf', primary, quiet, ...props }: ButtonProps) {
  const theme = useTheme();
  const { ink } = theme[tone];
  const [color, backgroundColor] = primary ? [theme.card, ink] : [ink, theme.card];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        !quiet && { backgroundColor, borderColor: primary ? ink : theme.line },
      ]}
    >
      {icon && <Icon name={icon} color={color} size={22} />}
      <Text variant="strong" align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  ringed,
  onPress,
}: {
  label: string;
  icon: IconName;
  ringed?: boolean;
  onPress: () => void;
}) {
  const { ink, leaf } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.round, ringed && { borderWidth: 2, borderColor: leaf.ink }]}
    >
      <Icon name={icon} color={ringed ? leaf.ink : ink} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  button: {
    ...centred,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  round: { ...centred, width: TARGET, height: TARGET, borderRadius: TARGET / 2 },
});
