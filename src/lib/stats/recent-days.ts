import type { AppContext } from '@/lib/app-context';
import { DAY_TABLE, encodeDays } from '@/lib/calendar/day-table';
import { addDays, toDayKey, type DayKey } from '@/lib/dates/local-days';

const RECENT_DAY_COUNT = 84;

export interface DayActivity {
  day: DayKey;
  /** The records created on the day, whatever their event time. */
  recordCount: number;
  /** The mean of the moods whose event time is on the day, or null if it has none. */
  averageMood: number | null;
}

/** Returns the 12 weeks that end today, oldest day first. */
export function listRecentDays(context: AppContext): Promise<DayActivity[]> {
  const today = toDayKey(context.services.clock.now());
  const days = Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - RECENT_DAY_COUNT),
  );
  return context.database.query<DayActivity>(
    `WITH ${DAY_TABLE} SELECT day,
       (SELECT count(*) FROM records
        WHERE created_at >= day_start AND created_at < day_end) AS recordCount,
       (SELECT avg(mood) FROM records
        WHERE mood IS NOT NULL AND event_at >= day_start AND event_at < day_end) AS averageMood
     FROM days ORDER BY day`,
    [encodeDays(days)],
  );
}

/** The heatmap's bands are 0, 1, 2–3 and 4 or more records. */
export function getHeatmapBand(recordCount: number): 0 | 1 | 2 | 3 {
  if (recordCount >= 4) return 3;
  if (recordCount >= 2) return 2;
  return recordCount === 1 ? 1 : 0;
}
