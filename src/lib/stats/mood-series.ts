import { MOODS, type Mood } from '@/lib/records/types';

import type { DayActivity } from './recent-days';

export interface MoodPoint {
  dayIndex: number;
  averageMood: number;
  /** False after a day without a mood, where the chart's line has a gap. */
  isConnected: boolean;
}

export function listMoodPoints(activities: DayActivity[]): MoodPoint[] {
  return activities.flatMap(({ averageMood }, dayIndex) => {
    const isConnected = (activities[dayIndex - 1]?.averageMood ?? null) !== null;
    return averageMood === null ? [] : [{ dayIndex, averageMood, isConnected }];
  });
}

/** Returns the mood nearest to the mean of the days, or null without any. */
export function getTypicalMood(points: MoodPoint[]): Mood | null {
  const mean = points.reduce((sum, { averageMood }) => sum + averageMood, 0) / points.length;
  return MOODS.find((mood) => mood === Math.round(mean)) ?? null;
}
