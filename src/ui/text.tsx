import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type Tone } from './theme';

const variants = StyleSheet.create({
  title: { fontSize: 28, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  detail: { fontSize: 14 },
  tiny: { fontSize: 11, fontWeight: '600' },
});

export function Text({
  variant = 'body',
  tone,
  style,
  ...props
}: TextProps & { variant?: keyof typeof variants; tone?: Tone }) {
  const theme = useTheme();
  const color = tone ? theme[tone].ink : variant === 'detail' ? theme.muted : theme.ink;
  return <NativeText {...props} style={[variants[variant], { color, flexShrink: 1 }, style]} />;
}
