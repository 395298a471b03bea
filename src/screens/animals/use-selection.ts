import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAndroidBack } from '@/ui/use-android-back';
import { useEngine } from '../shared/engine-context';

/** The ticked animals, or null while none are being selected. A save, or Android's Back, ends it. */
export function useSelection() {
  const engine = useEngine();
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  useEffect(() => engine.subscribe((event) => event === 'write' && setTicked(null)), [engine]);
  useAndroidBack(useIsFocused() && ticked !== null, () => setTicked(null));
  return [ticked, setTicked] as const;
}
