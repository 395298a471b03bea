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

export type ViewProps = Pick<NativeViewProps, Common | 'style' | 'accessible' | 'tabIndex'> &
  WebAria;
export type WordsProps = Pick<
  TextProps,
  Common | 'style' | 'selectable' | 'maxFontSizeMultiplier'
> &
  WebAria;
/** A place in the window, and the time of the touch itself, however late it is handled. */
export interface Tap {
  x: number;
  y: number;
  atMs: number;
}
export type TouchableProps = ViewProps &
  Pick<PressableProps, 'accessibilityHint' | 'accessibilityState'> & {
    onPress?: (tap: Tap) => void;
    onLongPress?: () => void;
  };

export const View: ComponentType<ViewProps> = NativeView;

/** Text without a look. Screens use `Text`. */
export const Words: ComponentType<WordsProps> = NativeText;

export const Touchable = ({ style, onPress, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={({ nativeEvent: { pageX, pageY, timestamp } }) =>
      onPress?.({ x: pageX, y: pageY, atMs: timestamp })
    }
    style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
  />
);
