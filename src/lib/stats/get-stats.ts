import type { AppContext } from '@/lib/app-context';

import { listRecentDays, type DayActivity } from './recent-days';
import { getStreaks, type Streaks } from './streaks';
import { listTypeCounts, type TypeCount } from './type-counts';

export interface Stats extends Streaks {
  recentDays: DayActivity[];
  typeCounts: TypeCount[];
}

export async function getStats(context: AppContext): Promise<Stats> {
  const [streaks, recentDays, typeCounts] = await Promise.all([
    getStreaks(context),
    listRecentDays(context),
    listTypeCounts(context),
  ]);
  return { ...streaks, recentDays, typeCounts };
}
