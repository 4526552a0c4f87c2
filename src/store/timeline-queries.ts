import type { AppContext } from '@/lib/app-context';
import { getHiddenUpcoming, listTimeline, type TimelinePage } from '@/lib/timeline/list-timeline';
import { isFilterEmpty, type TimelineFilter } from '@/lib/timeline/timeline-filter';

import { api } from './api';

interface TimelineView {
  filter: TimelineFilter;
  isUpcomingExpanded: boolean;
}

interface TimelineViewPage extends TimelinePage {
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
  if (cursor !== null || !isFilterEmpty(view.filter)) {
    return { ...(await listTimeline(context, view.filter, cursor)), view, collapsibleCount: 0 };
  }
  const hidden = await getHiddenUpcoming(context);
  const firstCursor = view.isUpcomingExpanded ? null : hidden.cursor;
  const page = await listTimeline(context, view.filter, firstCursor);
  return { ...page, view, collapsibleCount: hidden.recordCount };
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
