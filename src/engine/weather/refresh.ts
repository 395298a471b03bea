import { afterAnswer, isFetchDue, isSamePlace, isWithinAnHourOf } from '@/core/weather/cache';
import { readWeather, updateWeather } from '@/store/weather';
import type { Engine } from '../engine';

/** A location is saved at each key that is typed. Only the one that stays is worth a request. */
const SETTLE_MS = 1000;

const lastRefresh = new WeakMap<Engine, Promise<void>>();

async function fetchIfDue(engine: Engine): Promise<void> {
  const { clock, network, weather } = engine.device;
  const before = await readWeather(engine.db);
  const askedAt = clock.now();
  if (!before.place || !isFetchDue(before, askedAt)) return;

  // Asked even when the system reports no connection: the backend may run on this very machine.
  let answer = await weather.fetch(before.place);
  if ('problem' in answer && answer.problem === 'unavailable' && !(await network.isOnline()))
    answer = { problem: 'offline' };
  await updateWeather(engine.db, (cache) =>
    isSamePlace(cache.place, before.place) ? afterAnswer(cache, answer, askedAt) : cache,
  );
  engine.announce('localState');
}

/** Fetches a forecast if one is due. Safe to call at any time: calls queue, and none rejects. */
export function refreshWeather(engine: Engine): Promise<void> {
  const refresh = (lastRefresh.get(engine) ?? Promise.resolve())
    .then(() => fetchIfDue(engine))
    .catch(console.warn);
  lastRefresh.set(engine, refresh);
  return refresh;
}

/** After a failure, an app that stays in front waits an hour before it tries by itself. */
async function refreshUnlessFailing(engine: Engine): Promise<void> {
  const { failure } = await readWeather(engine.db);
  if (!failure || !isWithinAnHourOf(failure.at, engine.device.clock.now()))
    await refreshWeather(engine);
}

/** Refreshes now and whenever it is worth trying, until the result is called. */
export function keepWeatherFresh(engine: Engine): () => void {
  const refresh = () => void refreshWeather(engine);
  let place = engine.settings().location;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = engine.subscribe((event) => {
    if (event === 'foreground') refresh();
    if (event === 'minute' && place) refreshUnlessFailing(engine).catch(console.warn);
    if (isSamePlace(place, engine.settings().location)) return;
    place = engine.settings().location;
    // Writing back what is read drops the stored place and its forecast.
    updateWeather(engine.db, (cache) => cache).catch(console.warn);
    clearTimeout(settling);
    settling = setTimeout(refresh, SETTLE_MS);
  });
  const unwatch = engine.device.network.watch(refresh);
  refresh();
  return () => {
    clearTimeout(settling);
    unsubscribe();
    unwatch();
  };
}
