/** Work that may take long. It tells how far it is, and so lets the screen draw and cancel it. */
export interface Job {
  readonly signal: AbortSignal;
  /** Call it after each batch. It throws `Cancelled` once the signal is aborted. */
  progress(done: number, total: number): Promise<void>;
  /** The stretch of this job between two fractions, for one of several passes. */
  part(from: number, to: number): Job;
}

export class Cancelled extends Error {}

const LONGEST_RUN_MS = 40;

/** A hidden browser tab slows timers to one a second, but not messages. Phones have only timers. */
const nextTurn = () =>
  new Promise<void>((resolve) => {
    if (typeof MessageChannel === 'undefined') return void setTimeout(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

export function startJob(
  signal: AbortSignal = new AbortController().signal,
  onProgress?: (fraction: number) => void,
): Job {
  let pausedAt = performance.now();
  const stretch = (start: number, length: number): Job => ({
    signal,
    async progress(done, total) {
      onProgress?.(start + length * (total > 0 ? Math.min(done / total, 1) : 1));
      if (performance.now() - pausedAt > LONGEST_RUN_MS) {
        await nextTurn();
        pausedAt = performance.now();
      }
      if (signal.aborted) throw new Cancelled();
    },
    part: (from, to) => stretch(start + length * from, length * (to - from)),
  });
  return stretch(0, 1);
}

/** For a job whose size is known beforehand: call the result with the size of each batch. */
export function counter(job: Job, total: number): (count: number) => Promise<void> {
  let done = 0;
  return (count) => job.progress((done += count), total);
}
