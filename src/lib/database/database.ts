import { createTaskQueue } from '@/lib/task-queue';
import type { SqlConnection, SqlValue } from '@/services/sql';

import { MIGRATIONS } from './migrations';

export interface SqlExecutor {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `work` resolves and rolls back if it rejects. Every other query waits meanwhile,
   * so `work` must use `transaction`: awaiting the `Database` inside it deadlocks.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Removes the write-ahead log's copies of erased pages. */
  truncateLog(): Promise<void>;
  close(): Promise<void>;
}

export class DatabaseVersionError extends Error {
  constructor(version: number) {
    super(`database version ${version} exceeds supported version ${MIGRATIONS.length}`);
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execute('ROLLBACK').catch((rollbackError: unknown) => {
      if (!String(rollbackError).includes('no transaction is active')) throw rollbackError;
    });
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseVersionError(version);

  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Migrates the database. One from a newer app version is refused before anything is written. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await prepareConnection(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const enqueue = createTaskQueue();
  const executor: SqlExecutor = {
    query: (sql, parameters = []) => connection.query(sql, parameters),
  };
  return {
    query: (sql, parameters) => enqueue(() => executor.query(sql, parameters)),
    runTransaction: (work) => enqueue(() => runInTransaction(connection, () => work(executor))),
    truncateLog: () => enqueue(() => connection.execute('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueue(() => connection.close()),
  };
}
