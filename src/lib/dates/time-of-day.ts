import dayjs from 'dayjs';

import { MAX_YEAR, MIN_YEAR } from '@/lib/records/limits';

import type { DayKey } from './local-days';

// The limits hold in UTC, so a time on the first or last local day can exceed them.
const MIN_TIME = Date.UTC(MIN_YEAR, 0, 1);
const MAX_TIME = Date.UTC(MAX_YEAR, 11, 31, 23, 59);

/** A wall-clock time. `hour` is from 0 to 23. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function getTimeOfDay(time: number): TimeOfDay {
  const date = dayjs(time);
  return { hour: date.hour(), minute: date.minute() };
}

/** A time that a clock change skips moves forward by the length of the gap. */
export function getTimeOnDay(day: DayKey, { hour, minute }: TimeOfDay): number {
  const time = dayjs(`${day} ${hour}:${minute}`).valueOf();
  return Math.min(Math.max(time, MIN_TIME), MAX_TIME);
}
