import { deleteDatabaseAsync } from 'expo-sqlite';
import { openExpoConnection } from './expo-connection';
import type { Sqlite } from './port';

const LOCK = 'farm-garden-database';
/** A reloaded page's predecessor lets go within moments, which is not worth a message. */
const QUIET_WAIT_MS = 700;

let held: Promise<void> | undefined;

export const sqlite: Sqlite = {
  async open(name) {
    const connection = await openExpoConnection(name);
    // The lock below already keeps others out. Knowing so, SQLite neither looks at the file before
    // each read nor makes a new journal for each write. The journal is still emptied each time.
    await connection.script('pragma locking_mode = exclusive; pragma journal_size_limit = 0');
    return connection;
  },
  remove: (name) => deleteDatabaseAsync(name),
  acquire: (onWait) =>
    (held ??= new Promise((resolve, reject) => {
      const timer = setTimeout(onWait, QUIET_WAIT_MS);
      const holdUntilClosed = () => {
        clearTimeout(timer);
        // Otherwise the browser may clear the only copy of the records when it is short of space.
        void navigator.storage.persist?.();
        resolve();
        return new Promise(() => {});
      };
      navigator.locks.request(LOCK, holdUntilClosed).catch(reject);
    })),
};
