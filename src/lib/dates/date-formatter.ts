import type { LocaleSettings } from '@/services/system';

import { addDays, getDayStart, toDayKey, type DayKey } from './local-days';

/** Milliseconds since the Unix epoch, or an ISO 8601 string with a zone. */
type Instant = number | string;

/** The examples are for `en-GB`. */
export interface DateFormatter {
  /** Formats with any options, in the user's locale and the Gregorian calendar. */
  format(time: Instant, options: Intl.DateTimeFormatOptions): string;
  /** `08:12` */
  formatTime(time: Instant): string;
  /** `Sun 10 Jan`, with the year if it is not today's. */
  formatDay(day: DayKey): string;
  /** `9 Jan 2028` */
  formatDate(time: Instant): string;
  /** `1 June 2027` */
  formatLongDate(time: Instant): string;
  /** `Today · 21:15` or `Mon 18 Jan · 09:30` */
  formatDateTime(time: Instant): string;
  /** `09:30–10:15`, or `09:30–Tue 12 Jan` if it ends on another day. */
  formatTimeRange(start: Instant, end: Instant | null): string;
  /** `Today`, `Yesterday`, `Tomorrow`, or null for any other day. */
  getRelativeDayName(day: DayKey): string | null;
}

export function createDateFormatter(locale: LocaleSettings, today: DayKey): DateFormatter {
  // Constructing an Intl.DateTimeFormat costs far more than using one.
  const intlFormats = new Map<string, Intl.DateTimeFormat>();
  const relativeDayNames = new Map([
    [addDays(today, -1), 'Yesterday'],
    [today, 'Today'],
    [addDays(today, 1), 'Tomorrow'],
  ]);

  function format(time: Instant, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const intlFormat =
      intlFormats.get(key) ??
      new Intl.DateTimeFormat(locale.languageTag, { calendar: 'gregory', ...options });
    intlFormats.set(key, intlFormat);
    return intlFormat.format(new Date(time));
  }

  function formatTime(time: Instant): string {
    return locale.uses24HourClock
      ? format(time, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
      : format(time, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
  }

  function formatDay(day: DayKey): string {
    const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
    return format(getDayStart(day), { weekday: 'short', day: 'numeric', month: 'short', year });
  }

  return {
    format,
    formatTime,
    formatDay,
    formatDate: (time) => format(time, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatLongDate: (time) => format(time, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatDateTime(time) {
      const day = toDayKey(time);
      return `${relativeDayNames.get(day) ?? formatDay(day)} · ${formatTime(time)}`;
    },
    formatTimeRange(start, end) {
      if (end === null) return formatTime(start);
      const isSameDay = toDayKey(start) === toDayKey(end);
      return `${formatTime(start)}–${isSameDay ? formatTime(end) : formatDay(toDayKey(end))}`;
    },
    getRelativeDayName: (day) => relativeDayNames.get(day) ?? null,
  };
}
