import type { AppContext } from '@/lib/app-context';
import { getDayEnd, toDayKey } from '@/lib/dates/local-days';
import { toTimestamp } from '@/lib/dates/timestamps';
import { queryCards } from '@/lib/records/read-cards';
import type { RecordCardData } from '@/lib/records/types';

import { decodeCursor, encodeCursor, type TimelinePosition } from './timeline-cursor';
import { EMPTY_FILTER, type TimelineFilter } from './timeline-filter';
import { createPageSelection } from './timeline-selection';

const PAGE_SIZE = 30;
const VISIBLE_UPCOMING_COUNT = 3;

export interface TimelinePage {
  records: RecordCardData[];
  nextCursor: string | null;
}

function getCursorAfter({ id, eventAt, createdAt }: RecordCardData): string {
  return encodeCursor({ id, eventAt: toTimestamp(eventAt), createdAt: toTimestamp(createdAt) });
}

/** Returns one page, newest first. Rejects with `InvalidCursorError` for a malformed cursor. */
export async function listTimeline(
  context: AppContext,
  filter: TimelineFilter = EMPTY_FILTER,
  cursor: string | null = null,
): Promise<TimelinePage> {
  const position = cursor === null ? null : decodeCursor(cursor);
  // One row more than a page tells whether another page follows.
  const request = { filter, position, rowCount: PAGE_SIZE + 1 };
  const { sql, parameters } = await createPageSelection(context, request);
  const cards = await queryCards(context, sql, parameters);
  const lastCard = cards.length > PAGE_SIZE ? cards[PAGE_SIZE - 1] : undefined;
  return {
    records: cards.slice(0, PAGE_SIZE),
    nextCursor: lastCard ? getCursorAfter(lastCard) : null,
  };
}

export interface HiddenUpcoming {
  recordCount: number;
  /** The cursor at which the visible records start, or null if none is hidden. */
  cursor: string | null;
}

/** The unfiltered Timeline hides the records after today, except the three nearest. */
export async function getHiddenUpcoming(context: AppContext): Promise<HiddenUpcoming> {
  const tomorrowStart = getDayEnd(toDayKey(context.services.clock.now()));
  const [nearestHidden] = await context.database.query<TimelinePosition & { count: number }>(
    `SELECT event_at AS eventAt, created_at AS createdAt, id,
       (SELECT count(*) FROM records WHERE event_at >= ?) AS count
     FROM records WHERE event_at >= ?
     ORDER BY event_at, created_at, id LIMIT 1 OFFSET ${VISIBLE_UPCOMING_COUNT}`,
    [tomorrowStart, tomorrowStart],
  );
  if (!nearestHidden) return { recordCount: 0, cursor: null };
  return {
    recordCount: nearestHidden.count - VISIBLE_UPCOMING_COUNT,
    cursor: encodeCursor(nearestHidden),
  };
}
