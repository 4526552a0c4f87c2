/** @jest-environment ./dev/jest/time-zone-environment.js */
import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { getEndShortcuts, getEventShortcuts, getReleaseShortcuts } from '../time-shortcuts';

it('offers now, an hour later and tomorrow morning on whole minutes', () => {
  expect(getEventShortcuts(Date.parse('2027-03-17T23:41:27'))).toEqual([
    { label: 'Now', value: Date.parse('2027-03-17T23:41') },
    { label: 'In 1 hour', value: Date.parse('2027-03-18T00:41') },
    { label: 'Tomorrow 9:00', value: Date.parse('2027-03-18T09:00') },
  ]);
});

it('keeps tomorrow morning at 9:00 across a clock change', () => {
  setTimeZone('Europe/Berlin');

  const [, , tomorrow] = getEventShortcuts(Date.parse('2026-03-28T20:00+01:00'));

  expect(tomorrow?.value).toBe(Date.parse('2026-03-29T09:00+02:00'));
});

it('keeps now in the second pass of a repeated hour', () => {
  setTimeZone('Europe/Berlin');

  const [now] = getEventShortcuts(Date.parse('2026-10-25T02:30:10+01:00'));

  expect(now?.value).toBe(Date.parse('2026-10-25T02:30+01:00'));
});

it('moves a release from a leap day to the last day of February', () => {
  expect(getReleaseShortcuts(Date.parse('2028-02-29T10:00'))).toEqual([
    { label: 'In 1 month', value: Date.parse('2028-03-29T10:00') },
    { label: 'In 1 year', value: Date.parse('2029-02-28T10:00') },
    { label: 'In 5 years', value: Date.parse('2033-02-28T10:00') },
  ]);
});

it('offers end times that count from the start', () => {
  expect(getEndShortcuts(Date.parse('2027-03-17T23:15'))).toEqual([
    { label: 'After 30 min', value: Date.parse('2027-03-17T23:45') },
    { label: 'After 1 hour', value: Date.parse('2027-03-18T00:15') },
    { label: 'After 2 hours', value: Date.parse('2027-03-18T01:15') },
  ]);
});
