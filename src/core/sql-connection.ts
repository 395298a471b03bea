export type SqlValue = string | number | null;

/** What the store needs of SQLite, and the device provides. */
export interface SqlConnection {
  run(
    sql: string,
    parameters: SqlValue[],
  ): Promise<{ rows: Record<string, unknown>[]; changes: number }>;
  /** Several statements without parameters, in one call. */
  script(sql: string): Promise<void>;
  close(): Promise<void>;
}
