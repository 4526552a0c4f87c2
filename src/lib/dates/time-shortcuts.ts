import dayjs from 'dayjs';

import { clampToRecordYears } from './timestamps';

export interface TimeShortcut {
  label: string;
  /** Milliseconds since the Unix epoch. */
  value: number;
}

function getMinuteStart(time: number): dayjs.Dayjs {
  // dayjs's startOf sets local fields, which moves a time in a repeated hour to the earlier one.
  return dayjs(time - (time % 60_000));
}

export function getEventShortcuts(now: number): TimeShortcut[] {
  const start = getMinuteStart(now);
  return [
    { label: 'Now', value: start.valueOf() },
    { label: 'In 1 hour', value: start.add(1, 'hour').valueOf() },
    { label: 'Tomorrow 9:00', value: start.add(1, 'day').hour(9).minute(0).valueOf() },
  ];
}

export function getEndShortcuts(startTime: number): TimeShortcut[] {
  const addMinutes = (minuteCount: number): number =>
    clampToRecordYears(startTime + minuteCount * 60_000);
  return [
    { label: 'After 30 min', value: addMinutes(30) },
    { label: 'After 1 hour', value: addMinutes(60) },
    { label: 'After 2 hours', value: addMinutes(120) },
  ];
}

export function getReleaseShortcuts(now: number): TimeShortcut[] {
  const start = getMinuteStart(now);
  return [
    { label: 'In 1 month', value: start.add(1, 'month').valueOf() },
    { label: 'In 1 year', value: start.add(1, 'year').valueOf() },
    { label: 'In 5 years', value: start.add(5, 'year').valueOf() },
  ];
}
