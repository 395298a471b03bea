import { Platform, StyleSheet } from 'react-native';
import { isRtl } from '@/i18n/language';
import { Words, type WordsProps } from './primitives';
import { textSize } from './text-size';
import { useTheme, type Tone } from './theme';

/** Titles are large already, so they grow less: doubled, a word would not fit a phone's line. */
const TITLE_GROWTH = 1.4;

const sizes = {
  title: 28,
  subtitle: 21,
  heading: 17,
  strong: 16,
  body: 16,
  prose: 16,
  detail: 14,
  small: 12,
  tiny: 11,
};

const variants = StyleSheet.create({
  title: { fontSize: textSize(sizes.title, TITLE_GROWTH), fontWeight: '700' },
  subtitle: { fontSize: textSize(sizes.subtitle, TITLE_GROWTH), fontWeight: '600' },
  heading: { fontSize: textSize(sizes.heading), fontWeight: '700' },
  strong: { fontSize: textSize(sizes.strong), fontWeight: '600' },
  body: { fontSize: textSize(sizes.body) },
  prose: { fontSize: textSize(sizes.prose), lineHeight: textSize(24) },
  detail: { fontSize: textSize(sizes.detail) },
  small: { fontSize: textSize(sizes.small) },
  tiny: { fontSize: textSize(sizes.tiny), fontWeight: '600' },
});

const shrinks = { flexShrink: 1, minWidth: 0 };

// React Native swaps left and right in a right-to-left layout; a browser does not.
const aligned = StyleSheet.create({
  start: { ...shrinks, textAlign: Platform.OS === 'web' ? undefined : 'left' },
  center: { ...shrinks, textAlign: 'center' },
  end: { ...shrinks, textAlign: Platform.OS === 'web' ? ('end' as 'right') : 'right' },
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
  maxFontSizeMultiplier: most,
  ...props
}: WordsProps & Look) {
  const theme = useTheme();
  const isQuiet = variant === 'detail' || variant === 'small';
  const color = tone ? theme[tone].ink : isQuiet ? theme.muted : theme.ink;
  // A line runs the way of the app's language, even where it starts with a name in another script.
  const writingDirection = isRtl() ? 'rtl' : 'ltr';
  const isTitle = variant === 'title' || variant === 'subtitle';
  return (
    <Words
      {...props}
      maxFontSizeMultiplier={most ?? (isTitle ? TITLE_GROWTH : undefined)}
      style={[
        variants[variant],
        aligned[align],
        { color, writingDirection },
        most ? { fontSize: textSize(sizes[variant], most) } : null,
        style,
      ]}
    />
  );
}
