import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

interface FrameProps {
  color: string;
  children: ReactNode;
}

/**
 * Keeps a whole window clear of the keyboard, and of a notch at its side. It must start at the
 * window's top, from where the keyboard is measured, and so stands around the screens, not in them.
 * Its content leaves the top and bottom insets free; the bottom one slides under the keyboard.
 */
export function WindowFrame({ color, children }: FrameProps) {
  const insets = useSafeAreaInsets();
  // Equal on both sides, as the insets are not mirrored in Arabic.
  const paddingHorizontal = Math.max(insets.left, insets.right);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, paddingHorizontal, backgroundColor: color }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

type LayerProps = Pick<ModalProps, 'visible' | 'onDismiss'> & {
  label: string;
  /** Also for Android's Back and the Escape key. */
  onClose: () => void;
  /** Without one, the screen shows through, dimmed. */
  color?: string;
  children: ReactNode;
};

/** A window of its own above the screen. It has its own insets, and turns with the phone. */
export const Layer = ({ label, onClose, color, children, ...modal }: LayerProps) => (
  <Modal
    {...modal}
    transparent={!color}
    aria-label={label}
    onRequestClose={onClose}
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
  >
    <SafeAreaProvider>
      <WindowFrame color={color ?? '#0008'}>{children}</WindowFrame>
    </SafeAreaProvider>
  </Modal>
);
