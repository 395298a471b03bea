import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { ctx as routes } from 'expo-router/_ctx';
import { useEffect } from 'react';
import { almanacChunk } from '../shared/use-almanac';
import { encyclopediaChunk, factsChunk } from '../shared/use-encyclopedia';
import { afterFirstScreen } from './after-first-screen';

const START_AFTER_MS = 800;

/** The importer is large and seldom used, so it waits until it is opened. */
const isWorthIt = (route: string) => !route.startsWith('./import');

async function preloadScreens(client: QueryClient) {
  for (const route of routes.keys().filter(isWorthIt))
    await (routes(route) as { default: { preload?: () => Promise<void> } }).default.preload?.();
  await client.prefetchQuery(factsChunk());
  await client.prefetchQuery(encyclopediaChunk());
  await client.prefetchQuery(almanacChunk());
}

/** Fetches the other screens' code and data once the first is up, so that a tap never waits for it. */
export function usePreloadedScreens(): void {
  const client = useQueryClient();
  useEffect(
    () => afterFirstScreen(START_AFTER_MS, () => void preloadScreens(client).catch(console.warn)),
    [client],
  );
}
