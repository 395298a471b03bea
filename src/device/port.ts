import type { Clock } from './clock/port';
import type { Files } from './files/port';
import type { NewId } from './ids/port';
import type { Locate } from './location/port';
import type { Network } from './network/port';
import type { Notifications } from './notifications/port';
import type { Photos } from './photos/port';
import type { Printer } from './printer/port';
import type { Sqlite } from './sqlite/port';
import type { WeatherSource } from './weather/port';

/** All that the engine knows of the outside. */
export interface Device {
  clock: Clock;
  files: Files;
  locate: Locate;
  network: Network;
  newId: NewId;
  notifications: Notifications;
  photos: Photos;
  printer: Printer;
  sqlite: Sqlite;
  weather: WeatherSource;
}
