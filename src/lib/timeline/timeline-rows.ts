import { toDayKey, type DayKey } from '@/lib/dates/local-days';
import type { RecordCardData } from '@/lib/records/types';

export type TimelineRow =
  { kind: 'day'; key: string; day: DayKey } | { kind: 'record'; key: string; card: RecordCardData };

/** Puts a day header before the first card of each local day. */
export function toTimelineRows(cards: RecordCardData[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousDay: DayKey | null = null;
  for (const card of cards) {
    const day = toDayKey(card.eventAt);
    if (day !== previousDay) rows.push({ kind: 'day', key: `day-${day}`, day });
    rows.push({ kind: 'record', key: card.id, card });
    previousDay = day;
  }
  return rows;
}

/** Concatenates the rows of consecutive pages. A day that spans pages keeps its first header. */
export function joinTimelineRows(pages: TimelineRow[][]): TimelineRow[] {
  let previousDay: DayKey | null = null;
  return pages.flat().filter((row) => {
    if (row.kind === 'record') return true;
    const isRepeated = row.day === previousDay;
    previousDay = row.day;
    return !isRepeated;
  });
}
