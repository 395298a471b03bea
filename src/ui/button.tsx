import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Touchable, type Tap } from './primitives';
import { Text } from './text';
import { RADIUS, TARGET, useTheme, type Tone } from './theme';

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
  onPress: (tap: Tap) => void;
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
