import { firstAnswers } from '../shared/query-client';

/** For a first screen that reads nothing. */
const LONGEST_WAIT_MS = 2000;

/** Runs `work` a while after the first screen is filled, unless the result is called before. */
export function afterFirstScreen(delayMs: number, work: () => void): () => void {
  let isWaiting = true;
  let timer = setTimeout(start, LONGEST_WAIT_MS);
  function start() {
    if (!isWaiting) return;
    stop();
    timer = setTimeout(work, delayMs);
  }
  function stop() {
    isWaiting = false;
    clearTimeout(timer);
  }
  void firstAnswers.then(start);
  return stop;
}
