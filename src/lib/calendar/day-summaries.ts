import type { AppContext } from '@/lib/app-context';
import type { DayKey } from '@/lib/dates/local-days';
import { RECORD_TYPES, type RecordType } from '@/lib/records/types';

import { CARRIED_OVER_SOURCES, STARTS_ON_DAY } from './day-conditions';
import { DAY_TABLE, encodeDays } from './day-table';

interface DaySummary {
  recordCount: number;
  /** The types that the day has, in the order of `RECORD_TYPES`. */
  types: RecordType[];
}

/** A day without records has no entry. */
export type DaySummaries = Partial<Record<DayKey, DaySummary>>;

type CountRow = { day: DayKey } & Record<RecordType, number>;

function createCountColumn(type: RecordType): string {
  const sources = [
    `records WHERE type = '${type}' AND ${STARTS_ON_DAY}`,
    ...CARRIED_OVER_SOURCES.filter((entry) => entry.type === type).map(({ source }) => source),
  ];
  return `${sources.map((source) => `(SELECT count(*) FROM ${source})`).join(' + ')} AS ${type}`;
}

const SELECT_COUNTS = `WITH ${DAY_TABLE}
  SELECT day, ${RECORD_TYPES.map(createCountColumn).join(', ')} FROM days`;

/** A schedule counts on each day that it spans, and a capsule also on its release day. */
export async function getDaySummaries(context: AppContext, days: DayKey[]): Promise<DaySummaries> {
  const rows = await context.database.query<CountRow>(SELECT_COUNTS, [encodeDays(days)]);
  const summaries: DaySummaries = {};
  for (const row of rows) {
    const types = RECORD_TYPES.filter((type) => row[type] > 0);
    const recordCount = types.reduce((sum, type) => sum + row[type], 0);
    if (recordCount > 0) summaries[row.day] = { recordCount, types };
  }
  return summaries;
}
