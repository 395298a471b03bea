import { clock } from './clock';
import { files } from './files';
import { newId } from './ids';
import { locate } from './location';
import { notifications } from './notifications';
import { photos } from './photos';
import type { Device } from './port';
import { sqlite } from './sqlite';

/** The bundler picks each capability's native or web twin. */
export const device: Device = {
  clock,
  files,
  locate,
  newId,
  notifications,
  photos,
  sqlite,
};
