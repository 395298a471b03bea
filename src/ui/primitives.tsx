import type { AriaAttributes, ComponentType } from 'react';
import {
  Pressable,
  Text as NativeText,
  View as NativeView,
  type PressableProps,
  type TextProps,
  type ViewProps as NativeViewProps,
} from 'react-native';

/** The props that the web twin passes on. */
type Common = 'children' | 'role' | 'testID' | (keyof AriaAttributes & keyof NativeViewProps);
type WebAria = Pick<AriaAttributes, 'aria-haspopup' | 'aria-level' | 'aria-pressed'>;

export type ViewProps = Pick<NativeViewProps, Common | 'style' | 'accessible'> & WebAria;
export type WordsProps = Pick<
  TextProps,
  Common | 'style' | 'selectable' | 'maxFontSizeMultiplier'
> &
  WebAria;
export type TouchableProps = ViewProps &
  Pick<PressableProps, 'accessibilityHint' | 'accessibilityState'> & {
    onPress?: () => void;
    onLongPress?: () => void;
  };

export const View: ComponentType<ViewProps> = NativeView;

/** Text without a look. Screens use `Text`. */
export const Words: ComponentType<WordsProps> = NativeText;

export const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
  />
);
