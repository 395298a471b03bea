import { clock } from './clock';
import { files } from './files';
import { newId } from './ids';
import { locate } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import type { Device } from './port';
import { printer } from './printer';
import { sqlite } from './sqlite';
import { weather } from './weather';

/** The bundler picks each capability's native or web twin. */
export const device: Device = {
  clock,
  files,
  locate,
  network,
  newId,
  notifications,
  photos,
  printer,
  sqlite,
  weather,
};
