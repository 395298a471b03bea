import type { Network } from './port';

export const network: Network = {
  isOnline: async () => navigator.onLine,
  watch(listener) {
    const watching = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, listener, { signal: watching.signal });
    return () => watching.abort();
  },
};
