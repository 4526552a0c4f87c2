export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. `lib/database` serializes all access to it. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows, if it has any. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
