import type { SqlValue } from '@/services/sql';

import type { SqlExecutor } from './database';

// SQLite allows 32,766 parameters in a statement; the widest table has 20 columns.
const ROWS_PER_STATEMENT = 200;

/** Inserts rows whose keys are column names. Each statement crosses the native bridge once. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await executor.query(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
