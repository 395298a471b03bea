import { t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { findAlerts, type WeatherAlert } from '@/core/weather/alerts';
import { joinFacts } from '@/i18n/format';
import { readWeather } from '@/store/weather';
import type { Engine } from '../engine';
import { alertAdvice, alertTitle } from './wording';

export interface WordedAlert extends WeatherAlert {
  /** The text of a notification that is delivered on the given day. */
  describe(readOn: Day): { title: string; body: string };
}

/** The alerts that the cached forecast holds now, soonest first. */
export async function readAlerts(engine: Engine): Promise<WordedAlert[]> {
  const { forecast } = await readWeather(engine.db);
  if (!forecast) return [];
  const alerts = findAlerts(forecast.hours, engine.device.clock.now());
  const tender = { names: [], count: 0 };
  return alerts.map((alert) => ({
    ...alert,
    describe: (readOn) => ({
      title: alertTitle(engine, alert, readOn),
      body: joinFacts(
        forecast.isSample && t`Sample forecast, not real weather`,
        alertAdvice(alert, tender),
      ),
    }),
  }));
}
