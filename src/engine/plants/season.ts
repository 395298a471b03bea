import { msg } from '@lingui/core/macro';
import { isDay, type Day } from '@/core/days';
import { dayOfYearOf } from '@/core/garden/season';
import { required } from '@/core/records/field';
import { Refusal, refuse } from '@/core/refusal';
import type { Engine } from '../engine';
import { saveSettings } from '../records';

/** As date pickers give it. The years do not count. */
export interface SeasonValues {
  hasFrost: boolean;
  startsOn: Day | null;
  endsOn: Day | null;
}

export async function saveSeason(engine: Engine, values: SeasonValues): Promise<void> {
  const problems = (['startsOn', 'endsOn'] as const)
    .filter((field) => !isDay(values[field] ?? ''))
    .map((field) => ({
      field,
      message: values[field] ? msg`This is not a valid date.` : required,
    }));
  if (problems.length > 0) throw new Refusal(problems);
  const [starts, ends] = [dayOfYearOf(values.startsOn ?? ''), dayOfYearOf(values.endsOn ?? '')];
  if (starts === ends) refuse('endsOn', msg`Choose two different days.`);
  await saveSettings(engine, { season: { hasFrost: values.hasFrost, starts, ends } });
}
