/** @jest-environment ./dev/jest/time-zone-environment.js */
import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import { keepWallClock } from '../wall-clock';

it('keeps the time within the years that a backup accepts', () => {
  setTimeZone('UTC');
  expect(keepWallClock('9999-12-31T23:00:00.000Z', 'Asia/Seoul')).toBe('9999-12-31T23:59:00.000Z');
});
