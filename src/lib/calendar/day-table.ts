import { getDayEnd, getDayStart, type DayKey } from '@/lib/dates/local-days';

/**
 * The common table expression `days (day, day_start, day_end)`, whose one parameter comes from
 * `encodeDays`. The bounds are computed here because SQLite's time zone can differ from the app's.
 */
export const DAY_TABLE = `days AS MATERIALIZED (
  SELECT value ->> 0 AS day, value ->> 1 AS day_start, value ->> 2 AS day_end FROM json_each(?))`;

export function encodeDays(days: DayKey[]): string {
  return JSON.stringify(days.map((day) => [day, getDayStart(day), getDayEnd(day)]));
}
