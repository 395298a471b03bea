import * as v from 'valibot';
import { forecastSchema, type ForecastHour } from '@/core/weather/forecast';

const step = v.object({
  time: v.string(),
  data: v.object({
    instant: v.object({
      details: v.object({
        air_temperature: v.optional(v.number()),
        wind_speed: v.optional(v.number()),
      }),
    }),
    next_1_hours: v.optional(
      v.object({
        summary: v.object({ symbol_code: v.string() }),
        details: v.object({ precipitation_amount: v.optional(v.number()) }),
      }),
    ),
  }),
});

const locationForecast = v.object({ properties: v.object({ timeseries: v.array(step) }) });

/**
 * The hourly steps of a Locationforecast 2.0 body. The 6-hourly steps that follow them are left
 * out, as is an hour that lacks a value. Throws when the body is malformed or no hour remains.
 */
export function hoursFromMet(body: unknown): ForecastHour[] {
  const hours = v
    .parse(locationForecast, body)
    .properties.timeseries.map(({ time, data }) => ({
      time,
      tempC: data.instant.details.air_temperature,
      windMs: data.instant.details.wind_speed,
      precipMm: data.next_1_hours?.details.precipitation_amount,
      symbol: data.next_1_hours?.summary.symbol_code,
    }))
    .filter((hour) => Object.values(hour).every((value) => value !== undefined));
  return v.parse(forecastSchema, { hours }).hours;
}
