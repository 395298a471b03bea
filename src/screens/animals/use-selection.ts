import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useEngine } from '../shared/engine-context';

/** The ticked animals, or null while none are being selected. A save, or Android's Back, ends it. */
export function useSelection() {
  const engine = useEngine();
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  useEffect(() => engine.subscribe((event) => event === 'write' && setTicked(null)), [engine]);

  const takesBack = useIsFocused() && ticked !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!takesBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setTicked(null);
      return true;
    });
    return () => listener.remove();
  }, [takesBack]);
  return [ticked, setTicked] as const;
}
