import { clock } from './clock';
import { newId } from './ids';
import { photos } from './photos';
import type { Device } from './port';
import { sqlite } from './sqlite';

/** The bundler picks each capability's native or web twin. */
export const device: Device = {
  clock,
  newId,
  photos,
  sqlite,
};
