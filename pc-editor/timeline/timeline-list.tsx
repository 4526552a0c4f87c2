import { useEffect, useRef, useState, type KeyboardEvent, type ReactElement } from 'react';

import { formatNumber } from '@/lib/format-quantity';
import { isFilterEmpty, type TimelineFilter } from '@/lib/timeline/timeline-filter';
import { toTimelineRows } from '@/lib/timeline/timeline-rows';

import { Button } from '../components/button';
import { MessageView } from '../components/message-view';
import { Spinner } from '../components/spinner';
import { useIsInViewport } from '../hooks/use-is-in-viewport';
import { api, getErrorMessage } from '../store/api';
import { usePageSelector } from '../store/store';
import { moveFocus } from '../workspace/focus';
import { DayHeader } from './day-header';
import { RecordCard } from './record-card';
import { TimelinePlaceholder } from './timeline-placeholder';

interface TimelineListProps {
  filter: TimelineFilter;
  onOpenRecord: (recordId: string) => void;
  onClearFilter: () => void;
}

function handleArrowKeys(event: KeyboardEvent): void {
  if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
  if (moveFocus('.card', event.key === 'ArrowDown' ? 1 : -1)) event.preventDefault();
}

export function TimelineList({
  filter,
  onOpenRecord,
  onClearFilter,
}: TimelineListProps): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);
  const [isUpcomingExpanded, setIsUpcomingExpanded] = useState(false);
  const selectedId = usePageSelector((state) => state.editor.recordId);
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    api.useListTimelineInfiniteQuery({ filter, isUpcomingExpanded });

  useEffect(() => {
    listRef.current?.scrollTo({ top: 0 });
  }, [filter.query, filter.type, filter.tag, filter.person]);

  const retryButton = <Button onClick={() => refetch()}>Try again</Button>;
  if (error && !currentData) {
    return (
      <MessageView
        icon="alert-circle-outline"
        title="The timeline didn’t load"
        message={getErrorMessage(error)}
      >
        {retryButton}
      </MessageView>
    );
  }

  // While a new filter loads, `data` still holds the previous filter's records.
  const pages = data?.pages ?? [];
  const cards = pages.flatMap((page) => page.records);
  if (cards.length === 0 && !currentData) {
    return (
      <div className="message-view" role="progressbar" aria-label="Loading records">
        <TimelinePlaceholder />
      </div>
    );
  }
  if (cards.length === 0 && isFilterEmpty(filter)) {
    return (
      <div className="message-view">
        <TimelinePlaceholder />
        <h2>No records yet — choose New to write your first.</h2>
      </div>
    );
  }
  if (cards.length === 0) {
    return (
      <MessageView icon="search" title="No records match" message="Try other words or filters.">
        <Button onClick={onClearFilter}>Clear filters</Button>
      </MessageView>
    );
  }

  const hiddenUpcomingCount = pages[0]?.hiddenUpcomingCount ?? 0;
  // Tab stops at one card only, and the arrow keys reach the others.
  const tabStopId = cards.some(({ id }) => id === selectedId) ? selectedId : cards[0]?.id;
  return (
    <div ref={listRef} className="timeline-list" onKeyDown={handleArrowKeys}>
      {hiddenUpcomingCount > 0 && (
        <div className="axis-row upcoming-row">
          <span className="axis-dot" />
          <Button variant="plain" icon="chevron-up" onClick={() => setIsUpcomingExpanded(true)}>
            Show {formatNumber(hiddenUpcomingCount)} more upcoming
          </Button>
        </div>
      )}
      {toTimelineRows(cards).map((row) =>
        row.kind === 'day' ? (
          <DayHeader key={row.key} day={row.day} />
        ) : (
          <RecordCard
            key={row.key}
            card={row.card}
            isSelected={row.card.id === selectedId}
            isTabStop={row.card.id === tabStopId}
            onOpen={onOpenRecord}
          />
        ),
      )}
      {hasNextPage && (
        <div className="timeline-end">
          {error && !isFetching ? (
            retryButton
          ) : (
            <NextPageLoader key={pages.length} isEnabled={!isFetching} onLoad={fetchNextPage} />
          )}
        </div>
      )}
    </div>
  );
}

interface NextPageLoaderProps {
  isEnabled: boolean;
  onLoad: () => unknown;
}

/** Needs a new `key` for each page, or the previous page's visibility would load one more. */
function NextPageLoader({ isEnabled, onLoad }: NextPageLoaderProps): ReactElement {
  const [isInViewport, viewportRef] = useIsInViewport();
  useEffect(() => {
    if (isInViewport && isEnabled) onLoad();
  }, [isInViewport, isEnabled, onLoad]);

  return (
    <div ref={viewportRef}>
      <Spinner label="Loading more records" />
    </div>
  );
}
