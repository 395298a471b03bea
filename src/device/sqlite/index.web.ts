import { deleteDatabaseAsync } from 'expo-sqlite';
import { openExpoConnection } from './expo-connection';
import type { Sqlite } from './port';

const LOCK = 'farm-garden-database';
/** A reloaded page's predecessor lets go within moments, which is not worth a message. */
const QUIET_WAIT_MS = 700;

let held: Promise<void> | undefined;

export const sqlite: Sqlite = {
  open: openExpoConnection,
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
