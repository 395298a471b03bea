/** The first that fits. Parts of words, because MET Norway has 83 codes and misspells two. */
const skies = [
  [/thunder/, 'thunder'],
  [/snow/, 'snow'],
  [/sleet/, 'sleet'],
  [/heavyrain/, 'heavyRain'],
  [/rain/, 'rain'],
  [/fog/, 'fog'],
  [/^cloudy/, 'cloudy'],
  [/^clearsky_(night|polar)/, 'clearNight'],
  [/^clearsky/, 'sunny'],
  [/^(fair|partlycloudy)_(night|polar)/, 'partlyCloudyNight'],
  [/^(fair|partlycloudy)/, 'partlyCloudy'],
] as const;

export type Sky = (typeof skies)[number][1];

/** Undefined for a code that is not known yet. */
export const skyOf = (symbol: string): Sky | undefined =>
  skies.find(([pattern]) => pattern.test(symbol))?.[1];
