import { useState } from 'react';

import { useLiveQuery } from '@/hooks/use-live-query';
import { isFilterEmpty, type TimelineFilter } from '@/lib/timeline/timeline-filter';
import { joinTimelineRows, type TimelineRow } from '@/lib/timeline/timeline-rows';
import { useAppSelector } from '@/store/store';
import { useListTimelineInfiniteQuery } from '@/store/timeline-queries';

type TimelineStatus = 'loading' | 'failed' | 'empty' | 'noResults' | 'content';

export interface Timeline {
  status: TimelineStatus;
  /** The filter that the controls show. */
  filter: TimelineFilter;
  /** The filter that `rows` match. It trails `filter` while a query runs. */
  loadedFilter: TimelineFilter;
  rows: TimelineRow[];
  /** The upcoming records that are hidden, or that collapsing would hide. */
  collapsibleCount: number;
  isUpcomingExpanded: boolean;
  toggleUpcoming(): void;
  loadNextPage(): void;
  retry(): void;
}

export function useTimeline(): Timeline {
  const filter = useAppSelector((state) => state.timelineFilter);
  const [isUpcomingExpanded, setIsUpcomingExpanded] = useState(false);
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useLiveQuery(
    useListTimelineInfiniteQuery({ filter, isUpcomingExpanded }),
  );
  const firstPage = data?.pages[0];
  const rows = joinTimelineRows(data?.pages.map((page) => page.rows) ?? []);

  function getStatus(): TimelineStatus {
    if (isError) return 'failed';
    if (!firstPage) return 'loading';
    if (rows.length > 0) return 'content';
    return isFilterEmpty(firstPage.view.filter) ? 'empty' : 'noResults';
  }

  return {
    status: getStatus(),
    filter,
    loadedFilter: firstPage?.view.filter ?? filter,
    rows,
    collapsibleCount: firstPage?.collapsibleCount ?? 0,
    isUpcomingExpanded: firstPage?.view.isUpcomingExpanded ?? false,
    toggleUpcoming: () => setIsUpcomingExpanded(!isUpcomingExpanded),
    loadNextPage: () => void (hasNextPage && fetchNextPage()),
    retry: () => void refetch(),
  };
}
