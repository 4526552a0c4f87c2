import type { AppContext } from '@/lib/app-context';
import type { DayKey } from '@/lib/dates/local-days';
import { queryCards } from '@/lib/records/read-cards';
import type { RecordCardData } from '@/lib/records/types';

import { CARRIED_OVER_SOURCES, STARTS_ON_DAY } from './day-conditions';
import { DAY_TABLE, encodeDays } from './day-table';

const SELECT_DAY_RECORDS = [
  `records WHERE ${STARTS_ON_DAY}`,
  ...CARRIED_OVER_SOURCES.map(({ source }) => source),
]
  .map((source) => `SELECT record_number, event_at, created_at, id FROM days CROSS JOIN ${source}`)
  .join(' UNION ALL ');

/** Returns the first `limit` of the records that `getDaySummaries` counts, in timeline order. */
export function listDayRecords(
  context: AppContext,
  day: DayKey,
  limit: number,
): Promise<RecordCardData[]> {
  return queryCards(
    context,
    `WITH ${DAY_TABLE} SELECT record_number FROM (${SELECT_DAY_RECORDS})
     ORDER BY event_at DESC, created_at DESC, id DESC LIMIT ?`,
    [encodeDays([day]), limit],
  );
}
