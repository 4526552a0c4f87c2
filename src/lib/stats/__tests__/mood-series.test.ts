import { getTypicalMood, listMoodPoints, type MoodPoint } from '../mood-series';

function createPoints(moods: (number | null)[]): MoodPoint[] {
  return listMoodPoints(
    moods.map((averageMood, index) => ({
      day: `2027-03-0${index + 1}`,
      recordCount: 1,
      averageMood,
    })),
  );
}

it('leaves a gap for a day without a mood', () => {
  expect(createPoints([2, null, 4.5])).toEqual([
    { dayIndex: 0, averageMood: 2 },
    { dayIndex: 2, averageMood: 4.5 },
  ]);
});

it.each([
  [[5, null, 2.5], 4],
  [[null], null],
])('gives the days %j the typical mood %j', (moods, expected) => {
  expect(getTypicalMood(createPoints(moods))).toBe(expected);
});
