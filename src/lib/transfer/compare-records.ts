import type { SqlExecutor } from '@/lib/database/database';
import { toTimestamp } from '@/lib/dates/timestamps';
import type { RecordIdentity } from '@/lib/records/types';
import { splitIntoChunks } from '@/lib/split';

const IDS_PER_QUERY = 2000;

/**
 * Incoming records by what the phone has under their ids: nothing, a deleted record, an older
 * version, or a version that is as new or newer.
 */
export type RecordComparison<Incoming> = Record<
  'absent' | 'deleted' | 'outdated' | 'current',
  Incoming[]
>;

export async function compareRecords<Incoming extends Pick<RecordIdentity, 'id' | 'updatedAt'>>(
  executor: SqlExecutor,
  records: Incoming[],
): Promise<RecordComparison<Incoming>> {
  const groups: RecordComparison<Incoming> = { absent: [], deleted: [], outdated: [], current: [] };
  for (const batch of splitIntoChunks(records, IDS_PER_QUERY)) {
    const idList = JSON.stringify(batch.map((record) => record.id));
    const rows = await executor.query<{ id: string; updatedAt: number | null }>(
      `SELECT id, updated_at AS updatedAt FROM records WHERE id IN (SELECT value FROM json_each(?))
       UNION ALL
       SELECT id, NULL FROM deleted_records WHERE id IN (SELECT value FROM json_each(?))`,
      [idList, idList],
    );
    const storedTimes = new Map(rows.map((row) => [row.id, row.updatedAt]));
    for (const record of batch) {
      const storedTime = storedTimes.get(record.id);
      if (storedTime === undefined) groups.absent.push(record);
      else if (storedTime === null) groups.deleted.push(record);
      else if (storedTime < toTimestamp(record.updatedAt)) groups.outdated.push(record);
      else groups.current.push(record);
    }
  }
  return groups;
}
