import { AppState } from 'react-native';
import type { Clock } from './port';
import { dateParts, wallTimeOf } from './wall-time';

const MINUTE_MS = 60_000;

export const clock: Clock = {
  now: () => Date.now(),
  local: (at) => wallTimeOf(new Date(at)),
  instant: (day, time) => new Date(...dateParts(day, time)).getTime(),
  watch(listener) {
    const waitForMinute = (): ReturnType<typeof setTimeout> =>
      setTimeout(
        () => {
          timer = waitForMinute();
          listener('minute');
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    let timer = waitForMinute();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  },
};
