import type { DateFormatter } from '@/lib/dates/date-formatter';
import { formatCount } from '@/lib/format-quantity';

import {
  getCardText,
  LABEL_MARKERS,
  MOOD_NAMES,
  REMINDER_NAMES,
  TYPE_NAMES,
} from './display-names';
import type { OpenRecordCard, RecordCardData } from './types';

// More than this does not fit on a card.
const MAX_LABEL_COUNT = 12;

/** Returns the card's tags and people with their markers. */
export function listCardLabels({ tags, people }: OpenRecordCard): string[] {
  return [
    ...tags.map((name) => LABEL_MARKERS.tag + name),
    ...people.map((name) => LABEL_MARKERS.person + name),
  ].slice(0, MAX_LABEL_COUNT);
}

function listOpenCardFacts(card: OpenRecordCard): string[] {
  const facts: string[] = [];
  if (card.mood !== null && card.title !== '') facts.push(MOOD_NAMES[card.mood]);
  if (card.checklistItemCount > 0) {
    facts.push(`${card.checklistDoneCount} of ${card.checklistItemCount} done`);
  }
  if (card.reminderOffsetMin !== null) {
    facts.push(`Reminder: ${REMINDER_NAMES[card.reminderOffsetMin]}`);
  }
  if (card.photoCount > 0) facts.push(formatCount(card.photoCount, 'photo'));
  if (card.audioCount > 0) facts.push(formatCount(card.audioCount, 'voice memo'));
  return [...facts, ...listCardLabels(card)];
}

/** Returns what a screen reader says for a card: also what it shows only as icons. */
export function describeCard(
  card: RecordCardData,
  timeText: string,
  formatter: DateFormatter,
): string {
  const { heading, excerpt } = getCardText(card);
  const facts = card.sealed
    ? [`Sealed until ${formatter.formatLongDate(card.releaseAt)}`]
    : listOpenCardFacts(card);
  return [heading, TYPE_NAMES[card.type], timeText, ...facts, excerpt].filter(Boolean).join(', ');
}
