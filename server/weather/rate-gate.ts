import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Spaces calls evenly, at most `perSecond` a second. The returned function resolves to true when
 * the caller's turn has come, or at once to false when the queue is longer than `longestWaitMs`.
 */
export function createRateGate(perSecond: number, longestWaitMs: number): () => Promise<boolean> {
  const gapMs = 1000 / perSecond;
  let queued = 0;
  let nextTurn = Promise.resolve();

  return async () => {
    if (queued * gapMs > longestWaitMs) return false;
    queued += 1;
    // Each gap starts when the turn before it really began, so a stalled process causes no burst.
    const turn = nextTurn;
    nextTurn = turn.then(() => sleep(gapMs)).then(() => void (queued -= 1));
    await turn;
    return true;
  };
}
