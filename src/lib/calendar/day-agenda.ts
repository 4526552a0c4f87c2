import type { AppContext } from '@/lib/app-context';
import type { DayKey } from '@/lib/dates/local-days';
import type { RecordCardData } from '@/lib/records/types';

import { listDayRecords } from './day-records';
import { getDaySummaries } from './day-summaries';
import { countOnThisDay, listOnThisDay } from './on-this-day';

export type SectionName = 'selectedDay' | 'onThisDay';

export interface AgendaRequest {
  day: DayKey;
  /** The most cards to load for each section. */
  limits: Record<SectionName, number>;
}

export interface AgendaSection {
  cards: RecordCardData[];
  /** Includes the records beyond the limit. */
  recordCount: number;
}

/** What the Calendar lists below the grid. */
export interface DayAgenda extends Record<SectionName, AgendaSection> {
  day: DayKey;
}

export async function getDayAgenda(
  context: AppContext,
  { day, limits }: AgendaRequest,
): Promise<DayAgenda> {
  const dayCards = await listDayRecords(context, day, limits.selectedDay);
  const earlierCards = await listOnThisDay(context, day, limits.onThisDay);
  // Only a section that reached its limit can have more records than cards.
  const dayCount =
    dayCards.length < limits.selectedDay
      ? dayCards.length
      : ((await getDaySummaries(context, [day]))[day]?.recordCount ?? 0);
  const earlierCount =
    earlierCards.length < limits.onThisDay
      ? earlierCards.length
      : await countOnThisDay(context, day);
  return {
    day,
    selectedDay: { cards: dayCards, recordCount: dayCount },
    onThisDay: { cards: earlierCards, recordCount: earlierCount },
  };
}
