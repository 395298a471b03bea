import { ctx as routes } from 'expo-router/_ctx';
import { useEffect } from 'react';

const AFTER_FIRST_SCREEN_MS = 1500;

/** The importer is large and seldom used, so it waits until it is opened. */
const isWorthIt = (route: string) => !route.startsWith('./import');

async function preloadScreens() {
  for (const route of routes.keys().filter(isWorthIt))
    await (routes(route) as { default: { preload?: () => Promise<void> } }).default.preload?.();
}

/** Fetches the other screens' code once the first is up, so that a tap never waits for it. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(() => preloadScreens().catch(console.warn), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
}
