import { createTestContext, restartTestContext } from '../../../../dev/node/create-test-context';
import { DatabaseVersionError } from '../database';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const INSERT_ROW = "INSERT INTO deleted_records VALUES ('a')";
const SELECT_ROWS = 'SELECT id FROM deleted_records';

it('keeps committed rows across a restart', async () => {
  await context.database.runTransaction((transaction) => transaction.query(INSERT_ROW));
  const { database } = await restartTestContext(context);
  expect(await database.query(SELECT_ROWS)).toEqual([{ id: 'a' }]);
});

it('never shows a concurrent query the rows of a transaction that fails', async () => {
  const failing = context.database.runTransaction(async (transaction) => {
    await transaction.query(INSERT_ROW);
    throw new Error('work failed');
  });
  const concurrentRows = context.database.query(SELECT_ROWS);
  await expect(failing).rejects.toThrow('work failed');
  expect(await concurrentRows).toEqual([]);
});

it('reports a full disk as such, although SQLite rolled back by itself', async () => {
  await context.database.query('PRAGMA max_page_count = 1');
  const writing = context.database.runTransaction((transaction) =>
    transaction.query('INSERT INTO deleted_records VALUES (?)', ['x'.repeat(100_000)]),
  );
  await expect(writing).rejects.toMatchObject({ message: 'database or disk is full' });
});

it('refuses a database from a newer version and leaves it as it is', async () => {
  await context.database.query('PRAGMA user_version = 999');
  await expect(restartTestContext(context)).rejects.toThrow(DatabaseVersionError);
  const connection = await context.services.openSqlConnection();
  expect(await connection.query('PRAGMA user_version', [])).toEqual([{ user_version: 999 }]);
});
