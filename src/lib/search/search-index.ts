import type { SqlExecutor } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';

export type SearchIndexRow = {
  rowid: number;
  title: string;
  content: string;
  facets: string;
};

function isSameText(first: SearchIndexRow, second: SearchIndexRow | undefined): boolean {
  return (
    first.title === second?.title &&
    first.content === second.content &&
    first.facets === second.facets
  );
}

/**
 * Replaces the index rows of the stored records `recordIds` with `rows`, which ascend by rowid.
 * It skips unchanged rows, because secure-delete rewrites an index page for each term.
 */
export async function replaceIndexRows(
  transaction: SqlExecutor,
  recordIds: string[],
  rows: SearchIndexRow[],
): Promise<void> {
  const storedRows = await transaction.query<SearchIndexRow>(
    `SELECT rowid, title, content, facets FROM record_search_index WHERE rowid IN (
       SELECT record_number FROM records WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(recordIds)],
  );
  const changedRows = new Map(rows.map((row) => [row.rowid, row]));
  const staleRowids: number[] = [];
  for (const storedRow of storedRows) {
    if (isSameText(storedRow, changedRows.get(storedRow.rowid))) {
      changedRows.delete(storedRow.rowid);
    } else {
      staleRowids.push(storedRow.rowid);
    }
  }
  await transaction.query(
    'DELETE FROM record_search_index WHERE rowid IN (SELECT value FROM json_each(?))',
    [JSON.stringify(staleRowids)],
  );
  await insertRows(transaction, 'record_search_index', [...changedRows.values()]);
}

/** With secure-delete, deleting every row costs far more than dropping the table. */
export async function clearIndex(transaction: SqlExecutor): Promise<void> {
  const definitions = await transaction.query<{ sql: string }>(
    "SELECT sql FROM sqlite_schema WHERE name = 'record_search_index'",
  );
  const options = await transaction.query<{ k: string; v: number }>(
    "SELECT k, v FROM record_search_index_config WHERE k <> 'version'",
  );
  await transaction.query('DROP TABLE record_search_index');
  for (const { sql } of definitions) await transaction.query(sql);
  for (const { k: name, v: value } of options) {
    await transaction.query(
      'INSERT INTO record_search_index (record_search_index, rank) VALUES (?, CAST(? AS INTEGER))',
      [name, value],
    );
  }
}
