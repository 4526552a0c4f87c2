import { getCountdown } from '../countdown';

it.each([
  [90_061_000, { days: 1, hours: 1, minutes: 1, seconds: 1 }],
  [59_001, { days: 0, hours: 0, minutes: 1, seconds: 0 }],
  [1, { days: 0, hours: 0, minutes: 0, seconds: 1 }],
  [-5000, { days: 0, hours: 0, minutes: 0, seconds: 0 }],
])('splits %i ms into %j', (remainingMs, expectedCountdown) => {
  expect(getCountdown(remainingMs)).toEqual(expectedCountdown);
});
