import type { DateFormatter } from '@/lib/dates/date-formatter';
import type { DayKey } from '@/lib/dates/local-days';
import { selectDateFormatter } from '@/store/environment-slice';
import { useAppSelector } from '@/store/store';

/** Changes at midnight and on resume. */
export function useToday(): DayKey {
  return useAppSelector((state) => state.environment.today);
}

/** 0 is Sunday. */
export function useFirstWeekday(): number {
  return useAppSelector((state) => state.environment.firstWeekday);
}

export function useUses24HourClock(): boolean {
  return useAppSelector((state) => state.environment.uses24HourClock);
}

export function useDateFormatter(): DateFormatter {
  return useAppSelector(selectDateFormatter);
}
