import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Sheet } from './dialog';
import { Icon } from './icon';
import { useFieldBox } from './input';
import { Touchable } from './primitives';
import { Text } from './text';
import { useTheme } from './theme';

interface PickerInputProps {
  label: string;
  /** What is chosen, in words. */
  chosen: string | null | undefined;
  /** The choices, shown in a sheet. */
  children: (close: () => void) => ReactNode;
}

/** A field whose value is chosen from a long list. */
export function PickerInput({ label, chosen, children }: PickerInputProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = chosen ?? t`None`;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        style={[useFieldBox(), { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 }]}
        onPress={() => setOpen(true)}
      >
        <Text tone={chosen ? undefined : 'neutral'} style={{ flex: 1 }}>
          {shown}
        </Text>
        <Icon name="expand" color={useTheme().muted} />
      </Touchable>
      {isOpen && (
        <Sheet label={label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
