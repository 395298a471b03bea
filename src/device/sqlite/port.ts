import type { SqlConnection } from '@/core/sql-connection';

export interface Sqlite {
  open(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  remove(name: string): Promise<void>;
  /**
   * Resolves once no other copy of the app holds the databases; only a browser has such copies.
   * `onWait` is called if one does.
   */
  acquire(onWait: () => void): Promise<void>;
}
