import dayjs from 'dayjs';

/** A local calendar day as `YYYY-MM-DD`. Keys sort in date order. */
export type DayKey = string;

export function toDayKey(time: number | string | Date): DayKey {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Counts calendar days, which are not all 24 hours long. */
export function addDays(day: DayKey, dayCount: number): DayKey {
  return toDayKey(dayjs(day).add(dayCount, 'day').valueOf());
}

/** Returns the day's first instant, which is 01:00 where a clock change skips midnight. */
export function getDayStart(day: DayKey): number {
  return dayjs(day).valueOf();
}

/** Returns the first instant of the following day. */
export function getDayEnd(day: DayKey): number {
  return getDayStart(addDays(day, 1));
}
