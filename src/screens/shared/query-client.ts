import { notifyManager, QueryClient } from '@tanstack/react-query';

/** No answer is held back for longer by a slow read. */
const LONGEST_HOLD_MS = 100;

let reading = 0;
const held: (() => void)[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

let onAnswers = () => {};

/** Resolves when a screen is first handed all that it has read. */
export const firstAnswers = new Promise<void>((resolve) => (onAnswers = resolve));

function release() {
  clearTimeout(timer);
  timer = undefined;
  for (const notify of held.splice(0)) notify();
  if (reading === 0) onAnswers();
}

function releaseSoon() {
  if (reading === 0) clearTimeout(timer);
  else if (timer !== undefined) return;
  timer = setTimeout(release, reading === 0 ? 0 : LONGEST_HOLD_MS);
}

// The database answers one read at a time, and drawing after each would hold up the next.
// So a screen's reads are handed over together, and it draws once.
notifyManager.setScheduler((notify) => {
  held.push(notify);
  releaseSoon();
});

export async function counted<Data>(read: () => Promise<Data>): Promise<Data> {
  reading++;
  try {
    return await read();
  } finally {
    reading--;
    releaseSoon();
  }
}

export const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
    },
  });
