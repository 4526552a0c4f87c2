import dayjs from 'dayjs';

import { getDayStart, type DayKey } from '@/lib/dates/local-days';
import { padNumber } from '@/lib/format-quantity';
import { MAX_YEAR, MIN_YEAR } from '@/lib/records/limits';

/** A calendar month as `YYYY-MM`. */
export type MonthKey = string;

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function getMonthOfDay(day: DayKey): MonthKey {
  return day.slice(0, 7);
}

export function getYear(monthOrDay: MonthKey | DayKey): number {
  return Number(monthOrDay.slice(0, 4));
}

export function getDayOfMonth(day: DayKey): number {
  return Number(day.slice(8));
}

/** `monthIndex` is 0 for January and may overflow. Stops at the years that a record can have. */
export function createMonthKey(year: number, monthIndex: number): MonthKey {
  const ordinal = Math.min(
    Math.max(year * MONTHS_PER_YEAR + monthIndex, MIN_YEAR * MONTHS_PER_YEAR),
    (MAX_YEAR + 1) * MONTHS_PER_YEAR - 1,
  );
  const monthNumber = padNumber((ordinal % MONTHS_PER_YEAR) + 1);
  return `${Math.floor(ordinal / MONTHS_PER_YEAR)}-${monthNumber}`;
}

/** Numbers months consecutively. `createMonthKey(0, ordinal)` is the inverse. */
export function getMonthOrdinal(month: MonthKey): number {
  return getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return createMonthKey(0, getMonthOrdinal(month) + monthCount);
}

/** Returns a time in the middle of `month`, from which to format its name. */
export function getMonthTime(month: MonthKey): number {
  return getDayStart(`${month}-15`);
}

/** Returns the month's last day if it has fewer than `dayOfMonth` days. */
export function getDayInMonth(month: MonthKey, dayOfMonth: number): DayKey {
  return `${month}-${padNumber(Math.min(dayOfMonth, dayjs(month).daysInMonth()))}`;
}

export function listMonthDays(month: MonthKey): DayKey[] {
  return Array.from(
    { length: dayjs(month).daysInMonth() },
    (_, index) => `${month}-${padNumber(index + 1)}`,
  );
}

/** Splits consecutive `days` into weeks of seven. Null pads the first and the last week. */
export function splitIntoWeeks(days: DayKey[], firstWeekday: number): (DayKey | null)[][] {
  const paddingCount = (dayjs(days[0]).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((paddingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => days[weekIndex * DAYS_PER_WEEK + dayIndex - paddingCount] ?? null,
    ),
  );
}

/** Returns a time on each weekday, starting at `firstWeekday`, from which to format its name. */
export function listWeekdayTimes(firstWeekday: number): number[] {
  const sunday = dayjs('2023-01-01T12:00');
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    sunday.add(firstWeekday + index, 'day').valueOf(),
  );
}

/** Returns `month` between its neighbors, or with only one at the limits of record dates. */
export function listAdjacentMonths(month: MonthKey): MonthKey[] {
  return [...new Set([addMonths(month, -1), month, addMonths(month, 1)])];
}
