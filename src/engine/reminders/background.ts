import type { NoticeResponse } from '@/device/notifications/port';
import type { Device } from '@/device/port';
import { activateLanguage } from '@/i18n/activate';
import { OWN_FARM, type Engine } from '../engine';
import { holdEngine } from '../hold';
import { refreshWeather } from '../weather/refresh';
import { reconcileReminders } from './reconcile';
import { respond } from './respond';

async function withOwnFarm(device: Device, work: (engine: Engine) => Promise<void>) {
  const engine = await holdEngine(device, OWN_FARM);
  try {
    await activateLanguage(engine.settings().language);
    await work(engine);
  } finally {
    await engine.close();
  }
}

/** Reminders come first: the system may end the task while the forecast is still awaited. */
export const refreshInBackground = (device: Device) =>
  withOwnFarm(device, async (engine) => {
    await reconcileReminders(engine).catch(console.warn);
    await refreshWeather(engine);
    await reconcileReminders(engine);
  });

export const respondInBackground = (device: Device, response: NoticeResponse) =>
  withOwnFarm(device, async (engine) => {
    await respond(engine, response);
    await reconcileReminders(engine);
  });
