import dayjs from 'dayjs';

import type { DayKey } from './local-days';
import { clampToRecordYears } from './timestamps';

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
  // The limits hold in UTC, so a time on the first or last local day can exceed them.
  return clampToRecordYears(dayjs(`${day} ${hour}:${minute}`).valueOf());
}
