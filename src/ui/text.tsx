import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { isRtl } from '@/i18n/language';
import { useTheme, type Tone } from './theme';

const variants = StyleSheet.create({
  title: { fontSize: 28, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  detail: { fontSize: 14 },
  tiny: { fontSize: 11, fontWeight: '600' },
});

// On phones `left` is the start, since React Native swaps it in a right-to-left layout.
const { atStart } = StyleSheet.create({
  atStart: { flexShrink: 1, ...(Platform.OS !== 'web' && { textAlign: 'left' as const }) },
});

export function Text({
  variant = 'body',
  tone,
  style,
  ...props
}: TextProps & { variant?: keyof typeof variants; tone?: Tone }) {
  const theme = useTheme();
  const color = tone ? theme[tone].ink : variant === 'detail' ? theme.muted : theme.ink;
  // A line runs the way of the app's language, even where it starts with a name in another script.
  const writingDirection = isRtl() ? 'rtl' : 'ltr';
  return (
    <NativeText
      {...props}
      style={[variants[variant], atStart, { color, writingDirection }, style]}
    />
  );
}
