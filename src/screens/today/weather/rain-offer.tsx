import { t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import type { Task } from '@/core/tasks/task';
import { canRainDo, isRainAround, isRainExpected, rainAheadMm } from '@/core/weather/outlook';
import { recordRain } from '@/engine/weather/rain';
import { formatRain } from '@/i18n/weather-units';
import { isAnyThirstyOutside } from '@/store/outdoor-plants';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useEngine, useSettings, useToday } from '../../shared/engine-context';
import { useAction } from '../../shared/use-action';
import { useLive } from '../../shared/use-live';
import type { Weather } from './use-weather';

export const rainHint = (task: Task, weather: Weather | undefined, today: Day): string | false =>
  weather !== undefined &&
  canRainDo(task, today) &&
  isRainExpected(weather.ahead, weather.now) &&
  t`Rain expected`;

function Offer({ weather: { ahead, now } }: { weather: Weather }) {
  const engine = useEngine();
  const run = useAction();
  const rain = formatRain(rainAheadMm(ahead, now), useSettings().units);
  if (!useLive(isAnyThirstyOutside, useToday()).data) return null;
  return (
    <Banner
      icon="rain"
      tone="water"
      title={
        isRainExpected(ahead, now) ? t`${rain} of rain in the next 24 hours` : t`Has it rained?`
      }
      detail={t`If it has soaked the soil, tick off the outdoor waterings that are due by tomorrow.`}
    >
      <Button
        tone="water"
        label={t`The rain did the watering`}
        onPress={() => run(() => recordRain(engine), t`Watered by the rain`)}
      />
    </Banner>
  );
}

export const RainOffer = ({ weather }: { weather: Weather }) =>
  isRainAround(weather.forecast?.hours ?? [], weather.now) ? <Offer weather={weather} /> : null;
