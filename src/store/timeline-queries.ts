import type { AppContext } from '@/lib/app-context';
import { getHiddenUpcoming, listTimeline } from '@/lib/timeline/list-timeline';
import { isFilterEmpty, type TimelineFilter } from '@/lib/timeline/timeline-filter';
import { toTimelineRows, type TimelineRow } from '@/lib/timeline/timeline-rows';

import { api } from './api';

interface TimelineView {
  filter: TimelineFilter;
  isUpcomingExpanded: boolean;
}

interface TimelineViewPage {
  /** Built here, so that a further page does not format the dates of those before it again. */
  rows: TimelineRow[];
  nextCursor: string | null;
  /** Repeated here because the previous view's pages stay on screen while the next ones load. */
  view: TimelineView;
  /** On the first page of the unfiltered timeline: the records that collapsing hides. */
  collapsibleCount: number;
}

async function loadPage(
  context: AppContext,
  view: TimelineView,
  cursor: string | null,
): Promise<TimelineViewPage> {
  const isCollapsible = cursor === null && isFilterEmpty(view.filter);
  const hidden = isCollapsible ? await getHiddenUpcoming(context) : null;
  const startCursor = hidden && !view.isUpcomingExpanded ? hidden.cursor : cursor;
  const { records, nextCursor } = await listTimeline(context, view.filter, startCursor);
  const collapsibleCount = hidden?.recordCount ?? 0;
  return { rows: toTimelineRows(records), nextCursor, view, collapsibleCount };
}

export const { useListTimelineInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listTimeline: build.infiniteQuery<TimelineViewPage, TimelineView, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query:
        ({ queryArg, pageParam }) =>
        (context) =>
          loadPage(context, queryArg, pageParam),
    }),
  }),
});
