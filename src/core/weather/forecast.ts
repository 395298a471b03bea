import * as v from 'valibot';

/** The hour that starts at `time`, an instant in UTC. `symbol` is a MET Norway symbol code. */
export const forecastHourSchema = v.object({
  time: v.pipe(v.string(), v.isoTimestamp()),
  tempC: v.number(),
  windMs: v.pipe(v.number(), v.minValue(0)),
  precipMm: v.pipe(v.number(), v.minValue(0)),
  symbol: v.string(),
});

/** The body of a 200 from `GET /weather`. */
export const forecastSchema = v.object({
  hours: v.pipe(v.array(forecastHourSchema), v.nonEmpty()),
  /**
   * Present only when the backend could not refresh these hours: the instant at which they were
   * last known to be current. Their age counts from it, not from the request.
   */
  staleSince: v.optional(v.pipe(v.string(), v.isoTimestamp())),
});

/** The body of any other answer: 400, 503, 404 and 502, in the order of the codes. */
export const forecastErrorSchema = v.object({
  error: v.picklist(['bad-coordinates', 'not-configured', 'no-forecast', 'unavailable']),
  message: v.string(),
});

export type ForecastHour = v.InferOutput<typeof forecastHourSchema>;
export type Forecast = v.InferOutput<typeof forecastSchema>;
export type ForecastError = v.InferOutput<typeof forecastErrorSchema>;
