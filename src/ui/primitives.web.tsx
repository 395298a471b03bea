// react-native-web's View, Text and Pressable each run a dozen hooks for gestures and measuring,
// which a screen of rows pays for hundreds of times. These are plain elements with its
// styles. Their base classes stand in public/index.html.
import { createElement, type CSSProperties, type MouseEvent } from 'react';
import { StyleSheet } from 'react-native';
import { isRtl } from '@/i18n/language';
import type { TouchableProps, ViewProps, WordsProps } from './primitives';

type Resolve = (style: unknown, options: object) => [string, CSSProperties | null];

const MOST_LOOKS = 2000;
const looks = new Map<string, { className: string; style: CSSProperties | null }>();

function lookOf(base: string, style: unknown) {
  const writingDirection = isRtl() ? 'rtl' : 'ltr';
  const key = base + writingDirection + JSON.stringify(style);
  if (!looks.has(key)) {
    if (looks.size >= MOST_LOOKS) looks.clear();
    const [classes, inline] = (StyleSheet as unknown as Resolve)([style], { writingDirection });
    looks.set(key, { className: `${base} ${classes}`, style: inline });
  }
  return looks.get(key);
}

const tags: Record<string, string> = { main: 'main', navigation: 'nav', banner: 'header' };

export const View = ({ style, testID, accessible, ...props }: ViewProps) =>
  createElement(tags[props.role ?? ''] ?? 'div', {
    ...props,
    ...lookOf('box', style),
    'data-testid': testID,
  });

export function Words({ style, testID, ...rest }: WordsProps) {
  const { selectable, maxFontSizeMultiplier, ...props } = rest;
  return createElement(props.role === 'heading' ? `h${props['aria-level']}` : 'div', {
    ...props,
    ...lookOf('words', style),
    'data-testid': testID,
  });
}

export function Touchable({ style, testID, onPress, onLongPress, ...rest }: TouchableProps) {
  const { accessible, accessibilityHint, accessibilityState, ...props } = rest;
  function onClick({ currentTarget, timeStamp }: MouseEvent) {
    // The button's own place, since a key has none.
    const { x, y } = currentTarget.getBoundingClientRect();
    onPress?.({ x, y, atMs: timeStamp });
  }
  // A finger that rests on a page asks for its context menu.
  function onContextMenu(event: MouseEvent) {
    event.preventDefault();
    onLongPress?.();
  }
  return createElement('button', {
    ...props,
    ...lookOf('box', style),
    type: 'button',
    'data-testid': testID,
    onClick,
    onContextMenu: onLongPress && onContextMenu,
  });
}
