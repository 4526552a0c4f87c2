import type { DateFormatter } from '@/lib/dates/date-formatter';
import { toDayKey, type DayKey } from '@/lib/dates/local-days';
import { formatCount } from '@/lib/format-quantity';
import type { RecordCardData } from '@/lib/records/types';

import type { AgendaSection, DayAgenda, SectionName } from './day-agenda';
import { getYear } from './months';

export const ON_THIS_DAY_KEY = 'on-this-day';

export type AgendaRow = { key: string } & (
  | { kind: 'header'; title: string; detail: string }
  | { kind: 'record'; card: RecordCardData; timeText?: string }
  | { kind: 'more'; sectionName: SectionName; hiddenCount: number }
  | { kind: 'empty' }
);

/** Says why a record from another day is listed under `day`. */
function getTimeText(
  card: RecordCardData,
  day: DayKey,
  formatter: DateFormatter,
): string | undefined {
  const startDay = toDayKey(card.eventAt);
  if (startDay === day) return undefined;
  if (card.releaseAt !== null) {
    return `${card.sealed ? 'Opens' : 'Opened'} ${formatter.formatTime(card.releaseAt)}`;
  }
  if (card.sealed || card.endAt === null) return undefined;
  const endDay = toDayKey(card.endAt);
  const endText = endDay === day ? formatter.formatTime(card.endAt) : formatter.formatDay(endDay);
  return `${formatter.formatDay(startDay)}–${endText}`;
}

function createMoreRows(sectionName: SectionName, section: AgendaSection): AgendaRow[] {
  const hiddenCount = section.recordCount - section.cards.length;
  return hiddenCount > 0
    ? [{ kind: 'more', key: `more-${sectionName}`, sectionName, hiddenCount }]
    : [];
}

function createDayRows({ day, selectedDay }: DayAgenda, formatter: DateFormatter): AgendaRow[] {
  const title = formatter.getRelativeDayName(day) ?? formatter.formatDay(day);
  const detail = formatCount(selectedDay.recordCount, 'record');
  const header: AgendaRow = { kind: 'header', key: 'selected-day', title, detail };
  if (selectedDay.cards.length === 0) return [header, { kind: 'empty', key: 'empty' }];

  const recordRows = selectedDay.cards.map((card): AgendaRow => {
    const timeText = getTimeText(card, day, formatter);
    return { kind: 'record', key: `day:${card.id}`, card, timeText };
  });
  return [header, ...recordRows, ...createMoreRows('selectedDay', selectedDay)];
}

function createEarlierRows({ day, onThisDay }: DayAgenda): AgendaRow[] {
  const rows: AgendaRow[] = [];
  let previousYear: number | null = null;
  for (const card of onThisDay.cards) {
    const year = getYear(toDayKey(card.eventAt));
    if (year !== previousYear) {
      rows.push({
        kind: 'header',
        key: previousYear === null ? ON_THIS_DAY_KEY : `year:${year}`,
        title: `On this day in ${year}`,
        detail: `${formatCount(getYear(day) - year, 'year')} earlier`,
      });
    }
    // A schedule of several years can be in both sections, so their keys differ.
    rows.push({ kind: 'record', key: `earlier:${card.id}`, card });
    previousYear = year;
  }
  return [...rows, ...createMoreRows('onThisDay', onThisDay)];
}

export function toAgendaRows(agenda: DayAgenda, formatter: DateFormatter): AgendaRow[] {
  return [...createDayRows(agenda, formatter), ...createEarlierRows(agenda)];
}
