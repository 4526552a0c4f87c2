import { createDateFormatter } from '../date-formatter';

const BRITISH = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
const AMERICAN = { languageTag: 'en-US', firstWeekday: 0, uses24HourClock: false };
const TODAY = '2027-03-17';
const EVENING = new Date(2027, 2, 17, 21, 5).getTime();

it.each([
  [BRITISH, /^21:05$/],
  [AMERICAN, /^9:05\sPM$/],
])('formats a time for %j', (locale, expected) => {
  expect(createDateFormatter(locale, TODAY).formatTime(EVENING)).toMatch(expected);
});

it.each([
  [BRITISH, '17 March 2027'],
  [AMERICAN, 'March 17, 2027'],
])('formats a date for %j', (locale, expected) => {
  expect(createDateFormatter(locale, TODAY).formatLongDate(EVENING)).toBe(expected);
});

it('adds the year only to a day in another year', () => {
  const { formatDay } = createDateFormatter(BRITISH, TODAY);
  expect(formatDay('2027-01-10')).not.toContain('2027');
  expect(formatDay('2026-01-10')).toContain('2026');
});
