import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { isDiskFull } from '@/core/failures';
import type { Undo } from '@/engine/engine';
import { toast } from '@/ui/overlays';

export const diskFull = () =>
  t`This device seems to be out of storage space. Free some, then try again.`;

export const saveFailed = (error?: unknown) =>
  isDiskFull(error) ? diskFull() : t`Couldn't save, try again.`;

export const reportFailedSave = (error: unknown) => {
  console.warn(error);
  toast(saveFailed(error));
};

export const offerUndo = (text: string, undo: Undo) =>
  toast(text, () => undo().catch(reportFailedSave));

/**
 * Runs a one-tap action, never twice at once. It reports failure, and offers Undo after `doneText`.
 * Buttons share one only if a tap on either should do nothing while the other is at work.
 */
export function useAction() {
  const busy = useRef(false);
  return (action: () => Promise<Undo | object | void>, doneText?: string): void => {
    if (busy.current) return;
    busy.current = true;
    action()
      .then(
        (undo) =>
          doneText &&
          toast(
            doneText,
            typeof undo === 'function' ? () => undo().catch(reportFailedSave) : undefined,
          ),
      )
      .catch(reportFailedSave)
      .finally(() => (busy.current = false));
  };
}
