/** @jest-environment ./dev/jest/time-zone-environment.js */
import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import {
  addMonths,
  getDayInMonth,
  listMonthDays,
  listWeekdayTimes,
  splitIntoWeeks,
} from '../months';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

describe.each(['Asia/Seoul', 'America/Santiago'])('November 2026 in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('has six weeks and starts in the last column when weeks start on Monday', () => {
    const weeks = splitIntoWeeks(listMonthDays('2026-11'), MONDAY);

    expect(weeks).toHaveLength(6);
    expect(weeks[0]).toEqual([null, null, null, null, null, null, '2026-11-01']);
    expect(weeks[5]).toEqual(['2026-11-30', null, null, null, null, null, null]);
  });

  it('has five weeks and starts in the first column when weeks start on Sunday', () => {
    const weeks = splitIntoWeeks(listMonthDays('2026-11'), SUNDAY);

    expect(weeks).toHaveLength(5);
    expect(weeks[0]?.[0]).toBe('2026-11-01');
    expect(weeks[4]).toEqual(['2026-11-29', '2026-11-30', null, null, null, null, null]);
  });
});

it.each([
  ['2028-02', 29],
  ['2100-02', 28],
  ['9999-12', 31],
])('lists the days of %s', (month, dayCount) => {
  expect(listMonthDays(month).at(-1)).toBe(`${month}-${dayCount}`);
});

it.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-03', -24, '2025-03'],
])('moves %s by %i months to %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

it.each([
  ['1000-01', -1],
  ['9999-12', 1],
])('stops at %s, the limit of record dates', (month, monthCount) => {
  expect(addMonths(month, monthCount)).toBe(month);
});

it('moves the 31st to the last day of a shorter month', () => {
  expect(getDayInMonth('2027-02', 31)).toBe('2027-02-28');
});

it('lists the weekdays from the first weekday', () => {
  const weekdays = listWeekdayTimes(SATURDAY).map((time) => new Date(time).getDay());

  expect(weekdays).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
