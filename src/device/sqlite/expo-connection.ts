import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from '@/core/sql-connection';

const CACHED_STATEMENTS = 150;

/** Finalising repeats the statement's last error, which has been thrown already. */
const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => {});

/** Statements stay prepared: compiling one with its triggers costs more than running it. */
export async function openExpoConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  const byLastUse = new Map<string, SQLiteStatement>();

  return {
    async run(sql, parameters) {
      const statement = byLastUse.get(sql) ?? (await database.prepareAsync(sql));
      byLastUse.delete(sql);
      try {
        const result = await statement.executeAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        byLastUse.set(sql, statement);
        const [oldest] = byLastUse;
        if (oldest && byLastUse.size > CACHED_STATEMENTS) {
          byLastUse.delete(oldest[0]);
          await discard(oldest[1]);
        }
        return { rows, changes: result.changes };
      } catch (error) {
        await discard(statement);
        throw error;
      }
    },
    script: (sql) => database.execAsync(sql),
    async close() {
      for (const statement of byLastUse.values()) await discard(statement);
      await database.closeAsync();
    },
  };
}
