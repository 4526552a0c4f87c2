import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

import { padNumber } from '@/lib/format-quantity';
import { MAX_YEAR, MIN_YEAR } from '@/lib/records/limits';

import type { DateOrder } from './types';

dayjs.extend(customParseFormat);

const MAX_DATE_LENGTH = 64;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const DAY_AND_TIME = /^(.*?\d)(?:(?:T|,? (?:at )?)(\d{1,2}:\d{2}.*))?$/;
const YEAR_FIRST_DAY = /^(\d{4})(?:[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST_DAY = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4})$/;
const NAMED_MONTH_FORMATS = ['MMMM D YYYY', 'MMM D YYYY', 'D MMMM YYYY', 'D MMM YYYY'];
const TIME =
  /^(\d{1,2})[:.h](\d{2})(?:[:.](\d{2})(?:[.,](\d+))?)? ?(Z|UTC|[+-]\d{2}(?::?\d{2})?)?$/i;
const MERIDIEM = /(a\.? ?m\.?|오전|上午|午前)|(p\.? ?m\.?|오후|下午|午後)/i;

function splitDateTime(text: string): { dayText: string; timeText: string } {
  const normalizedText = text.trim().slice(0, MAX_DATE_LENGTH).replace(/\s+/g, ' ');
  const [, dayText = '', timeText = ''] =
    DAY_AND_TIME.exec(normalizedText.replace(WEEKDAY_PREFIX, '')) ?? [];
  return { dayText, timeText };
}

/** Returns the order that `text` proves, `ambiguous`, or null if the order makes no difference. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const [, first, separator, second] = YEAR_LAST_DAY.exec(splitDateTime(text).dayText) ?? [];
  if (Number(first) === Number(second) || first === undefined) return null;
  if (Number(second) > 12) return 'monthFirst';
  // No locale writes the month first with dots.
  return Number(first) > 12 || separator === '.' ? 'dayFirst' : 'ambiguous';
}

/** Returns the order that the dates of one file prove, or null if none does or they disagree. */
export function inferDateOrder(texts: string[]): DateOrder | null {
  const orders = new Set(texts.map(detectDateOrder));
  if (orders.has('dayFirst') === orders.has('monthFirst')) return null;
  return orders.has('dayFirst') ? 'dayFirst' : 'monthFirst';
}

function parseDay(text: string, order: DateOrder | null): string | null {
  const yearFirst = YEAR_FIRST_DAY.exec(text)?.slice(1).filter(Boolean);
  if (yearFirst) return yearFirst.map(padNumber).join('-');

  const [, first = '', , second = '', year] = YEAR_LAST_DAY.exec(text) ?? [];
  if (year !== undefined) {
    const fields = order === 'monthFirst' ? [year, first, second] : [year, second, first];
    return fields.map(padNumber).join('-');
  }
  const words = text.replace(/(\d)(?:st|nd|rd|th)\b/, '$1').split(/[-,. ]+/);
  const day = dayjs(words.join(' ').replace(/\b0(\d)\b/, '$1'), NAMED_MONTH_FORMATS, true);
  return day.isValid() ? day.format('YYYY-MM-DD') : null;
}

function formatZone(zone: string | undefined): string {
  if (zone === undefined) return '';
  if (/^[a-z]/i.test(zone)) return 'Z';
  return `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`;
}

function parseTime(text: string): string | null {
  const meridiem = MERIDIEM.exec(text);
  const match = TIME.exec(text.replace(MERIDIEM, '').replace(/\s+/g, ' ').trim());
  if (match === null) return null;

  const [, hourText, minute = '', second = '00', fraction = '', zone] = match;
  if (Number(hourText) > (meridiem ? 12 : 23) || minute > '59' || second > '59') return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem[2] ? 12 : 0) : Number(hourText);
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  return `${padNumber(hour)}:${minute}:${second}.${millisecond}${formatZone(zone)}`;
}

export interface ParsedDate {
  /** ISO 8601 with only the zone that the text names, so it is the same on every phone. */
  canonicalText: string;
  /** The instant in UTC. A text without a zone is in the phone's zone. */
  isoString: string;
}

/**
 * Returns null if `text` is no date. `order` applies only where `detectDateOrder` reports
 * `ambiguous`. `separateTimeText` replaces the time in `text`, which defaults to midnight.
 */
export function parseDate(
  text: string,
  order: DateOrder | null,
  separateTimeText = '',
): ParsedDate | null {
  const { dayText, timeText } = splitDateTime(text);
  const detectedOrder = detectDateOrder(text);
  const day = parseDay(dayText, detectedOrder === 'ambiguous' ? order : detectedOrder);
  const time = parseTime(separateTimeText || timeText || '0:00');
  // dayjs rolls 30 February over into March.
  if (day === null || time === null || dayjs(day).format('YYYY-MM-DD') !== day) return null;

  const canonicalText = `${day}T${time}`;
  const isoString = toRecordTime(dayjs(canonicalText).valueOf());
  return isoString === null ? null : { canonicalText, isoString };
}

/** Returns null for a time outside the years that a record can have. */
export function toRecordTime(timestamp: number): string | null {
  const date = new Date(timestamp);
  const year = date.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? date.toISOString() : null;
}
