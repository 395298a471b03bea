import path from 'node:path';

/** The path of a file in the folder of real-world data that FIELD_DATA names. */
export function fieldData(...parts: string[]): string {
  const folder = process.env.FIELD_DATA;
  if (!folder) throw new Error('Set FIELD_DATA to the folder that holds the field data.');
  return path.resolve(folder, ...parts);
}
