import type { AppContext } from '@/lib/app-context';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DATE = 24 * 60;

/** Both count consecutive days on which a record was created. */
export interface Streaks {
  /** Ends today, or yesterday while today has no record. */
  currentStreak: number;
  longestStreak: number;
}

/**
 * Numbers local calendar days consecutively, from the wall-clock time. It runs twice for each
 * active day of the whole history, where formatting a `DayKey` would dominate the cost of Stats.
 */
function getDayNumber(time: number): number {
  const wallClockMinutes = time / MS_PER_MINUTE - new Date(time).getTimezoneOffset();
  return Math.floor(wallClockMinutes / MINUTES_PER_DATE);
}

async function getActiveDayNumbers(context: AppContext): Promise<Set<number>> {
  // One JSON value crosses the native bridge far faster than thousands of rows.
  const [row] = await context.database.query<{ times: string }>(
    `SELECT json_group_array(time) AS times FROM (
       SELECT first_created_at AS time FROM creation_periods
       UNION ALL
       SELECT last_created_at FROM creation_periods WHERE last_created_at > first_created_at)`,
  );
  return new Set((JSON.parse(row?.times ?? '[]') as number[]).map(getDayNumber));
}

function countStreakDays(activeDays: Set<number>, lastDay: number): number {
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

export async function getStreaks(context: AppContext): Promise<Streaks> {
  const today = getDayNumber(context.services.clock.now());
  const activeDays = await getActiveDayNumbers(context);
  const longestStreak = [...activeDays]
    .filter((day) => !activeDays.has(day + 1))
    .reduce((longest, lastDay) => Math.max(longest, countStreakDays(activeDays, lastDay)), 0);
  const currentStreak = countStreakDays(activeDays, activeDays.has(today) ? today : today - 1);
  return { currentStreak, longestStreak };
}
