import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { recoverForm, type OpenForm } from '@/engine/photo-recovery';
import { toast } from '@/ui/overlays';
import { useEngine } from './engine-context';

let waiting: OpenForm['values'] | undefined;

/** For the next form that opens, and only once. */
export function takeRecoveredValues() {
  const values = waiting;
  waiting = undefined;
  return values;
}

/** Stands once, in the root layout. It opens the form again that Android ended the app in. */
export function FormRecovery(): null {
  const engine = useEngine();
  useEffect(() => {
    async function recover() {
      const form = await recoverForm(engine);
      if (!form) return;
      waiting = form.values;
      router.push({ pathname: form.pathname, params: form.params });
      if (form.hasPhoto) toast(t`Your photo is back in the form. Save to keep it.`);
    }
    recover().catch(console.warn);
  }, [engine]);
  return null;
}
