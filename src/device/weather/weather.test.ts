import { findAlerts } from '@/core/weather/alerts';
import { fakeClock } from '../clock/fake';
import { fixedWeather } from './fixed';
import { liveWeather } from './live';
import sample from './sample-forecast.json';

const ask = () => liveWeather('http://127.0.0.1').fetch({ lat: 59.91, lon: -0.123456 });
const answerWith = (respond) => jest.spyOn(globalThis, 'fetch').mockImplementation(respond);
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('asks with 4 decimals, and gives up after 10 seconds', async () => {
  jest.useFakeTimers();
  const fetch = answerWith(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const answer = ask();
  const [url, { signal }] = fetch.mock.calls[0];
  expect(url).toBe('http://127.0.0.1/weather?lat=59.9100&lon=-0.1235');
  jest.advanceTimersByTime(9_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await answer).toEqual({ problem: 'unavailable' });
});

test.each([
  [403, '', 'refused'],
  [429, '', 'refused'],
  [503, '<html>', 'unavailable'],
  [200, '<html>', 'unavailable'],
  [200, '{"hours":[]}', 'unavailable'],
  [200, '{"hours":[{"time":"soon"}]}', 'unavailable'],
])('%d with %j is %s', async (status, body, problem) => {
  answerWith(async () => new Response(body, { status }));
  expect(await ask()).toEqual({ problem });
});

test('the fixed forecast calls itself a sample, and holds -2 °C in 20 hours', async () => {
  const clock = fakeClock('2031-01-01', '09:00', 'UTC');
  const { forecast, isSample } = await fixedWeather(clock, sample).fetch({ lat: 0, lon: 0 });
  expect(isSample).toBe(true);
  expect(findAlerts(forecast.hours, clock.now())).toMatchObject([
    { kind: 'frost', worst: -2, startsAt: clock.instant('2031-01-02', '05:00') },
  ]);
});
