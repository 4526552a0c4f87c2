import { MOODS, type Mood } from '@/lib/records/types';

import type { DayActivity } from './recent-days';

export interface MoodPoint {
  dayIndex: number;
  averageMood: number;
}

/** A day without a mood has no point, which leaves a gap in the chart. */
export function listMoodPoints(activities: DayActivity[]): MoodPoint[] {
  return activities.flatMap(({ averageMood }, dayIndex) =>
    averageMood === null ? [] : [{ dayIndex, averageMood }],
  );
}

/** Returns the mood nearest to the mean of the days, or null without any. */
export function getTypicalMood(points: MoodPoint[]): Mood | null {
  const mean = points.reduce((sum, { averageMood }) => sum + averageMood, 0) / points.length;
  return MOODS.find((mood) => mood === Math.round(mean)) ?? null;
}
