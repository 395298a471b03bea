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

// React Native swaps left and right in a right-to-left layout; a browser does not.
const aligned = StyleSheet.create({
  start: { flexShrink: 1, textAlign: Platform.OS === 'web' ? undefined : 'left' },
  end: { flexShrink: 1, textAlign: Platform.OS === 'web' ? ('end' as 'right') : 'right' },
});

interface Look {
  variant?: keyof typeof variants;
  tone?: Tone;
  align?: keyof typeof aligned;
}

export function Text({
  variant = 'body',
  tone,
  align = 'start',
  style,
  ...props
}: TextProps & Look) {
  const theme = useTheme();
  const color = tone ? theme[tone].ink : variant === 'detail' ? theme.muted : theme.ink;
  // A line runs the way of the app's language, even where it starts with a name in another script.
  const writingDirection = isRtl() ? 'rtl' : 'ltr';
  return (
    <NativeText
      {...props}
      style={[variants[variant], aligned[align], { color, writingDirection }, style]}
    />
  );
}
