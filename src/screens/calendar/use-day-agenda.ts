import { useState } from 'react';

import { useLiveQuery } from '@/hooks/use-live-query';
import type { DayAgenda, SectionName } from '@/lib/calendar/day-agenda';
import type { DayKey } from '@/lib/dates/local-days';
import { useGetDayAgendaQuery } from '@/store/calendar-queries';

// A crowded day does not load as it scrolls, which would push On this day out of reach.
const INITIAL_LIMITS = { selectedDay: 50, onThisDay: 50 };
const LIMIT_GROWTH_FACTOR = 4;

interface DayAgendaQuery {
  /** The previous day's agenda stays until the next one has loaded. */
  agenda: DayAgenda | undefined;
  isError: boolean;
  refetch(): void;
  showMore(sectionName: SectionName): void;
}

export function useDayAgenda(day: DayKey): DayAgendaQuery {
  const [request, setRequest] = useState({ day, limits: INITIAL_LIMITS });
  if (request.day !== day) setRequest({ day, limits: INITIAL_LIMITS });
  const { data, isError, refetch } = useLiveQuery(useGetDayAgendaQuery(request));

  function showMore(sectionName: SectionName): void {
    const limit = request.limits[sectionName] * LIMIT_GROWTH_FACTOR;
    setRequest({ day, limits: { ...request.limits, [sectionName]: limit } });
  }

  return { agenda: data, isError, refetch, showMore };
}
