import * as v from 'valibot';
import { isTime } from './days';
import { seasonSchema } from './garden/season';
import { languages } from './languages';

const on = v.optional(v.boolean(), true);
const within = (limit: number) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

/** Every setting has a default, so one that an older release never stored still reads. */
export const settingsSchema = v.object({
  onboarded: v.optional(v.boolean(), false),
  /** Null until chosen: onboarding starts from the device's. */
  language: v.optional(v.nullable(v.picklist(languages)), null),
  units: v.optional(v.picklist(['metric', 'imperial']), 'metric'),
  location: v.optional(v.nullable(v.object({ lat: within(90), lon: within(180) })), null),
  season: v.optional(v.nullable(seasonSchema), null),
  reminderTime: v.optional(v.pipe(v.string(), v.check(isTime)), '07:00'),
  toggles: v.optional(
    v.object({ tasks: on, feeding: on, vet: on, vaccination: on, weather: on }),
    {},
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type UnitSystem = Settings['units'];
export type Place = NonNullable<Settings['location']>;
export type Toggle = keyof Settings['toggles'];
