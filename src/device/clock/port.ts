import type { Day, Time } from '@/core/days';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** What a wall clock in the device's time zone shows at an instant. */
  local(at: number): { day: Day; time: Time };
  instant(day: Day, time: Time): number;
  /** At the start of each minute, and when the app leaves the foreground or returns to it. */
  watch(listener: (cause: 'minute' | 'foreground' | 'background') => void): () => void;
}
