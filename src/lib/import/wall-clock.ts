import dayjs from 'dayjs';

import { clampToRecordYears, toIsoString } from '@/lib/dates/timestamps';

// dayjs's timezone plugin would patch date arithmetic for the whole app. This needs only `format`.
const formatsByZone = new Map<string, Intl.DateTimeFormat | null>();

/** Returns null for a zone that the phone does not know. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function formatWallClock(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD HH:mm');
}

/** Returns the instant at which the phone's clock shows what clocks in `timeZone` showed. */
export function keepWallClock(isoString: string, timeZone: string): string {
  if (!formatsByZone.has(timeZone)) formatsByZone.set(timeZone, createZoneFormat(timeZone));
  const date = new Date(isoString);
  const fields = formatsByZone.get(timeZone)?.format(date).match(/\d+/g)?.map(Number);
  if (fields?.length !== 5) return isoString;

  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
  // `hour12: false` writes midnight as 24.
  const wallClock = new Date(year, month - 1, day, hour % 24, minute);
  wallClock.setSeconds(date.getSeconds(), date.getMilliseconds());
  // In the hour that a clock change repeats, `wallClock` is always the first occurrence.
  const isSameWallClock = formatWallClock(wallClock) === formatWallClock(date);
  return isSameWallClock ? isoString : toIsoString(clampToRecordYears(wallClock.getTime()));
}
