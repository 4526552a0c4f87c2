import { getDayAgenda, type AgendaRequest, type DayAgenda } from '@/lib/calendar/day-agenda';
import { getDaySummaries, type DaySummaries } from '@/lib/calendar/day-summaries';
import { listMonthDays, type MonthKey } from '@/lib/calendar/months';
import { countOnThisDay } from '@/lib/calendar/on-this-day';
import type { DayKey } from '@/lib/dates/local-days';

import { api } from './api';

export const { useGetMonthSummariesQuery, useGetDayAgendaQuery, useCountOnThisDayQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getMonthSummaries: build.query<DaySummaries, MonthKey>({
        query: (month) => (context) => getDaySummaries(context, listMonthDays(month)),
      }),
      getDayAgenda: build.query<DayAgenda, AgendaRequest>({
        query: (request) => (context) => getDayAgenda(context, request),
      }),
      countOnThisDay: build.query<number, DayKey>({
        query: (day) => (context) => countOnThisDay(context, day),
      }),
    }),
  });
