import type { AppContext } from '@/lib/app-context';
import { getDayStart, toDayKey, type DayKey } from '@/lib/dates/local-days';
import { MIN_YEAR } from '@/lib/records/limits';
import { queryCards, TIMELINE_ORDER } from '@/lib/records/read-cards';
import type { RecordCardData } from '@/lib/records/types';

import { STARTS_ON_DAY } from './day-conditions';
import { DAY_TABLE, encodeDays } from './day-table';
import { getDayInMonth, getYear } from './months';

// Shorter than a year, so the records between two samples lie in at most two calendar years.
const SAMPLE_INTERVAL_MS = 360 * 24 * 60 * 60 * 1000;

const MATCHING_RECORDS = `days CROSS JOIN records WHERE ${STARTS_ON_DAY}`;

/** Returns every year before `year` that may have records. It skips the empty centuries. */
async function listEarlierYears(context: AppContext, year: number): Promise<number[]> {
  const samples = await context.database.query<{ time: number }>(
    `WITH RECURSIVE samples (time) AS (
       SELECT max(event_at) FROM records WHERE event_at < ?
       UNION ALL
       SELECT (SELECT max(event_at) FROM records WHERE event_at < time - ${SAMPLE_INTERVAL_MS})
       FROM samples WHERE time IS NOT NULL
     ) SELECT time FROM samples WHERE time IS NOT NULL`,
    [getDayStart(`${year}-01-01`)],
  );
  const years = samples
    .map(({ time }) => getYear(toDayKey(time)))
    .flatMap((sampleYear) => [sampleYear, sampleYear - 1]);
  return [...new Set(years)].filter((earlierYear) => earlierYear >= MIN_YEAR);
}

function isLeapYear(year: number): boolean {
  return getDayInMonth(`${year}-02`, 29).endsWith('29');
}

/** 29 February has its anniversary on 28 February in the years that lack it. */
async function listAnniversaryDays(context: AppContext, day: DayKey): Promise<DayKey[]> {
  const monthAndDay = day.slice(5);
  const includesLeapDay = monthAndDay === '02-28' && !isLeapYear(getYear(day));
  const dates = includesLeapDay ? [monthAndDay, '02-29'] : [monthAndDay];
  const years = await listEarlierYears(context, getYear(day));
  return years.flatMap((year) =>
    dates.filter((date) => date !== '02-29' || isLeapYear(year)).map((date) => `${year}-${date}`),
  );
}

/** Returns the first `limit` records from the same date in earlier years, newest first. */
export async function listOnThisDay(
  context: AppContext,
  day: DayKey,
  limit: number,
): Promise<RecordCardData[]> {
  const days = await listAnniversaryDays(context, day);
  return queryCards(
    context,
    `WITH ${DAY_TABLE}
     SELECT record_number FROM ${MATCHING_RECORDS} ORDER BY ${TIMELINE_ORDER} LIMIT ?`,
    [encodeDays(days), limit],
  );
}

export async function countOnThisDay(context: AppContext, day: DayKey): Promise<number> {
  const days = await listAnniversaryDays(context, day);
  const [row] = await context.database.query<{ recordCount: number }>(
    `WITH ${DAY_TABLE} SELECT count(*) AS recordCount FROM ${MATCHING_RECORDS}`,
    [encodeDays(days)],
  );
  return row?.recordCount ?? 0;
}
