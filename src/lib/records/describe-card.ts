import { describeAttachmentCounts } from '@/lib/attachments/attachment-counts';

import { LABEL_MARKERS, MOOD_NAMES, TYPE_NAMES } from './display-names';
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

/** Returns, for a screen reader, what a card shows only as icons. */
export function describeCardIcons(card: RecordCardData): string {
  if (card.sealed) return `${TYPE_NAMES.capsule}, sealed`;
  const facts = [TYPE_NAMES[card.type]];
  if (card.mood !== null) facts.push(MOOD_NAMES[card.mood]);
  if (card.reminderOffsetMin !== null) facts.push('with a reminder');
  return [...facts, ...describeAttachmentCounts(card)].join(', ');
}
