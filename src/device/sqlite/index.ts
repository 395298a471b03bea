import { deleteDatabaseAsync } from 'expo-sqlite';
import { openExpoConnection } from './expo-connection';
import type { Sqlite } from './port';

export const sqlite: Sqlite = {
  open: openExpoConnection,
  remove: (name) => deleteDatabaseAsync(name),
  acquire: async () => {},
};
