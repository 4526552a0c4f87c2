import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/services/sql';

// better-sqlite3 binds its error class once per process. In a Jest worker's later test files,
// those errors come from another realm and are not instances of `Error`.
async function runInCurrentRealm<Result>(run: () => Result): Promise<Result> {
  try {
    return run();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}

export function openNodeSqlConnection(databasePath: string): SqlConnection {
  const database = new Database(databasePath);
  // The phone's SQLite starts with this off, and better-sqlite3's with it on.
  database.pragma('foreign_keys = OFF');

  return {
    execute: (sql) => runInCurrentRealm(() => void database.exec(sql)),
    query: <Row>(sql: string, parameters: SqlValue[]) =>
      runInCurrentRealm(() => {
        const statement = database.prepare<SqlValue[], Row>(sql);
        if (statement.reader) return statement.all(...parameters);
        statement.run(...parameters);
        return [];
      }),
    close: async () => void database.close(),
  };
}
