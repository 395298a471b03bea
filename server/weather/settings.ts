import * as v from 'valibot';

export interface WeatherSettings {
  /** Without a contact, MET Norway is never called. */
  contact: string | undefined;
  upstreamUrl: string;
  requestsPerSecond: number;
  /** How many places the cache holds. */
  places: number;
  upstreamTimeoutMs: number;
  now: () => number;
  warn: (message: string) => void;
}

const rateProblem = 'WEATHER_UPSTREAM_RATE must be a number above 0 and at most 20.';
const urlProblem = 'WEATHER_UPSTREAM_URL must be an http or https address.';

const environment = v.object({
  WEATHER_CONTACT: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[ -~]+$/, 'WEATHER_CONTACT must be an email or web address in plain ASCII.'),
    ),
  ),
  WEATHER_UPSTREAM_URL: v.optional(
    v.pipe(v.string(), v.url(urlProblem), v.regex(/^https?:/, urlProblem)),
    'https://api.met.no/weatherapi/locationforecast/2.0/compact',
  ),
  // MET Norway allows 20 a second for all copies together, so the default leaves room for two.
  WEATHER_UPSTREAM_RATE: v.optional(
    v.pipe(
      v.string(),
      v.transform(Number),
      v.number(rateProblem),
      v.gtValue(0, rateProblem),
      v.maxValue(20, rateProblem),
    ),
    '8',
  ),
});

/** Throws an error that names the variable at fault. A blank variable counts as unset. */
export function weatherSettings(env: Record<string, string | undefined>): WeatherSettings {
  const given = Object.keys(environment.entries).map((key) => [key, env[key]?.trim() || undefined]);
  const values = v.parse(environment, Object.fromEntries(given));
  return {
    contact: values.WEATHER_CONTACT,
    upstreamUrl: values.WEATHER_UPSTREAM_URL,
    requestsPerSecond: values.WEATHER_UPSTREAM_RATE,
    places: 10_000,
    upstreamTimeoutMs: 6_000,
    now: Date.now,
    warn: (message) => console.warn(message),
  };
}
