import { describeNotice } from '../describe-notice';

it.each([
  [['a.jpg'], 'Couldn’t read “a.jpg”, so it was left out.'],
  [['a', 'b'], 'Couldn’t read “a” and “b”, so they were left out.'],
  [
    ['a', 'b', 'c', 'd', 'e'],
    'Couldn’t read “a”, “b”, “c” and 2 other photos, so they were left out.',
  ],
])('lists the unreadable photos %j', (names, expectedMessage) => {
  expect(describeNotice({ code: 'photosUnreadable', names })).toBe(expectedMessage);
});
