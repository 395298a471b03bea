import { router, useIsFocused, usePathname } from 'expo-router';
import { LocaleDirContext } from 'expo-router/react-navigation';
import { Fragment, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import * as v from 'valibot';
import { directionOf, type Language } from '@/core/languages';
import { applyDirection } from '@/device/direction';
import type { Engine } from '@/engine/engine';
import { activateLanguage } from '@/i18n/activate';
import { activeLanguage, useLanguage } from '@/i18n/language';
import { localState } from '@/store/local-state';
import { useEngine, useSettings } from '../shared/engine-context';

/** Where the user stood when a change of direction restarted the app. */
const resumePath = localState('resumePath', v.string());

async function turnOrResume(engine: Engine, language: Language, path: string) {
  const restart = applyDirection(language);
  const resumed = await resumePath.read(engine.db);
  if (resumed !== null) {
    // Never two restarts in a row, whatever the system made of the first.
    await resumePath.write(engine.db, null);
    if (resumed !== path) router.push(resumed);
  } else if (restart) {
    await resumePath.write(engine.db, path);
    await restart();
  }
}

/** Has no picture of its own: it only keeps the layout's direction in step with the language. */
function Turning({ language }: { language: Language }) {
  const engine = useEngine();
  const path = usePathname();
  const turn = useEffectEvent(() => turnOrResume(engine, language, path));
  useEffect(() => void turn().catch(console.warn), [language]);
  return null;
}

/** Shows its children once the chosen language has loaded, in that language's direction. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const engine = useEngine();
  const chosen = useSettings().language;
  const language = useLanguage();
  const [isReady, setReady] = useState(chosen === language);
  useEffect(() => {
    const before = activeLanguage();
    activateLanguage(chosen)
      .then(() => before !== activeLanguage() && engine.announce('language'), console.warn)
      .finally(() => setReady(true));
  }, [engine, chosen]);
  const dir = directionOf(language);
  if (!isReady) return null;
  return (
    // react-native-web turns start and end by the nearest `dir`. Phones go by the style, which
    // holds even where the system keeps the old direction until the app is next opened.
    <View {...{ dir }} style={[{ flex: 1 }, Platform.OS !== 'web' && { direction: dir }]}>
      <LocaleDirContext value={dir}>{children}</LocaleDirContext>
      <Turning language={language} />
    </View>
  );
}

/** Words are looked up while rendering, so a screen starts afresh when next seen in a new language. */
function InLanguage({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const [shown, show] = useState(language);
  if (useIsFocused() && shown !== language) show(language);
  return <Fragment key={shown}>{children}</Fragment>;
}

/** A navigator is left alone, or it would forget where the user is. */
export const screenLayout = (screen: { route: { name: string }; children: React.ReactElement }) =>
  screen.route.name === '(tabs)' ? screen.children : <InLanguage>{screen.children}</InLanguage>;
