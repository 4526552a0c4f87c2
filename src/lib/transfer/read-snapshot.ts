import type { AppContext } from '@/lib/app-context';
import type { SqlExecutor } from '@/lib/database/database';
import { toTimestamp } from '@/lib/dates/timestamps';
import type { StoredRecord } from '@/lib/records/types';
import type { SqlValue } from '@/services/sql';

import type { TransferMonitor } from './transfer-monitor';

const PAGE_SIZE = 100;
const PAGE_CLAUSES = `WHERE (event_at, created_at, id) > (?, ?, ?)
  ORDER BY event_at, created_at, id LIMIT ${PAGE_SIZE}`;

type RecordQuery<Row> = (
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
) => Promise<Row[]>;

/**
 * Passes every record to `handlePage`, oldest first, as the stage `writeRecords`. One transaction
 * keeps the pages consistent, so `handlePage` must not query the database, and files are copied
 * afterwards: every other query waits meanwhile.
 */
export function readSnapshot<Row extends StoredRecord>(
  { database }: AppContext,
  monitor: TransferMonitor,
  queryPage: RecordQuery<Row>,
  handlePage: (records: Row[]) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.query<{ count: number }>(
      'SELECT count(*) AS count FROM records',
    );
    monitor.startStage('writeRecords', row?.count);
    let cursor: SqlValue[] = [Number.MIN_SAFE_INTEGER, 0, ''];
    for (;;) {
      const records = await queryPage(transaction, PAGE_CLAUSES, cursor);
      const lastRecord = records.at(-1);
      if (!lastRecord) return;
      await handlePage(records);
      await monitor.advance(records.length);
      cursor = [toTimestamp(lastRecord.eventAt), toTimestamp(lastRecord.createdAt), lastRecord.id];
    }
  });
}
