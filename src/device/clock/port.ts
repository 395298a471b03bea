import type { Day, Time } from '@/core/days';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** What a wall clock in the device's time zone shows at an instant. */
  local(at: number): { day: Day; time: Time };
  instant(day: Day, time: Time): number;
  /** At the start of each minute, and on each return to the foreground. */
  watch(listener: (cause: 'minute' | 'foreground') => void): () => void;
}
