import type { AppContext } from '@/lib/app-context';
import { getDayAgenda, type AgendaRequest, type DayAgenda } from '@/lib/calendar/day-agenda';
import { getDaySummaries, type DaySummaries } from '@/lib/calendar/day-summaries';
import { listAdjacentMonths, listMonthDays, type MonthKey } from '@/lib/calendar/months';
import { countOnThisDay } from '@/lib/calendar/on-this-day';
import type { DayKey } from '@/lib/dates/local-days';

import { api } from './api';

export type MonthSummaries = Partial<Record<MonthKey, DaySummaries>>;

/** Includes the months on both sides, so that a swipe reveals them with their dots. */
async function loadMonthSummaries(context: AppContext, month: MonthKey): Promise<MonthSummaries> {
  const summaries: MonthSummaries = {};
  for (const adjacentMonth of listAdjacentMonths(month)) {
    summaries[adjacentMonth] = await getDaySummaries(context, listMonthDays(adjacentMonth));
  }
  return summaries;
}

export const { useGetMonthSummariesQuery, useGetDayAgendaQuery, useCountOnThisDayQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getMonthSummaries: build.query<MonthSummaries, MonthKey>({
        query: (month) => (context) => loadMonthSummaries(context, month),
      }),
      getDayAgenda: build.query<DayAgenda, AgendaRequest>({
        query: (request) => (context) => getDayAgenda(context, request),
      }),
      countOnThisDay: build.query<number, DayKey>({
        query: (day) => (context) => countOnThisDay(context, day),
      }),
    }),
  });
