/** @jest-environment ./dev/jest/time-zone-environment.js */
import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { getTimeOnDay } from '../time-of-day';

it('combines a day and a wall-clock time', () => {
  setTimeZone('Asia/Seoul');

  expect(getTimeOnDay('2027-03-17', { hour: 7, minute: 5 })).toBe(Date.parse('2027-03-16T22:05Z'));
});

it('keeps a skipped time on its day', () => {
  setTimeZone('America/Santiago');

  expect(getTimeOnDay('2026-09-06', { hour: 0, minute: 30 })).toBe(
    Date.parse('2026-09-06T01:30-03:00'),
  );
});

it('stops at the last time that a record can have', () => {
  setTimeZone('America/Santiago');

  expect(getTimeOnDay('9999-12-31', { hour: 23, minute: 0 })).toBe(Date.parse('9999-12-31T23:59Z'));
});
