import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Text } from './text';
import { RADIUS, TARGET, useTheme, type Tone } from './theme';

export const Touchable = ({
  style,
  ...props
}: PressableProps & { style?: StyleProp<ViewStyle> }) => (
  <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
);

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  primary?: boolean;
  testID?: string;
}

export function Button({ label, icon, tone = 'leaf', primary, ...props }: ButtonProps) {
  const theme = useTheme();
  const { ink } = theme[tone];
  const [color, backgroundColor] = primary ? [theme.card, ink] : [ink, theme.card];
  return (
    <Touchable
      {...props}
      style={[styles.button, { backgroundColor, borderColor: primary ? ink : theme.line }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="strong" style={{ color }}>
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
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  round: { ...centred, width: TARGET, height: TARGET, borderRadius: TARGET / 2 },
});
