import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sql';

const DATABASE_NAME = 'daystrand.db';

// iOS drops everything after a NUL character in bound text.
function replaceNulCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

export async function openSqlConnection(): Promise<SqlConnection> {
  // By default, closing also finalizes the statements that FTS5 owns, which crashes.
  const database = await openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });

  return {
    execute: (sql) => database.execAsync(sql),
    query: (sql, parameters) => database.getAllAsync(sql, parameters.map(replaceNulCharacters)),
    close: () => database.closeAsync(),
  };
}
