/** Degrees to 2 decimals, about a kilometre: all that the upstream service learns of a farm. */
export interface Place {
  lat: string;
  lon: string;
}

const decimal = /^-?\d+(\.\d+)?$/;

function problemWith(name: string, text: string, limit: number): string | undefined {
  if (text === '') return `${name} is missing.`;
  if (!decimal.test(text)) return `${name} must be a decimal number such as 59.91.`;
  if (Math.abs(Number(text)) > limit) return `${name} must lie between -${limit} and ${limit}.`;
}

const rounded = (text: string) => String(Math.round(Number(text) * 100) / 100);

export function parsePlace(lat = '', lon = ''): Place | { problem: string } {
  const problem = problemWith('lat', lat, 90) ?? problemWith('lon', lon, 180);
  return problem ? { problem } : { lat: rounded(lat), lon: rounded(lon) };
}
