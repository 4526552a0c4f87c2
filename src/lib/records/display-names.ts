// The user's words for record values, shared by the phone, notifications and the PC page.
import { splitLabels } from '@/lib/markdown/labels';

import type { LabelKind, Mood, RecordCardData, RecordType, ReminderOffsetMin } from './types';

export const TYPE_NAMES: Record<RecordType, string> = {
  memo: 'Memo',
  todo: 'To-do',
  idea: 'Idea',
  schedule: 'Schedule',
  emotion: 'Emotion',
  capsule: 'Time capsule',
};

export const TYPE_DESCRIPTIONS: Record<RecordType, string> = {
  memo: 'Anything at all',
  todo: 'A list to tick off',
  idea: 'Before it is gone',
  schedule: 'A time to be there',
  emotion: 'How today feels',
  capsule: 'For your future self',
};

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const REMINDER_NAMES: Record<ReminderOffsetMin, string> = {
  0: 'At time',
  10: '10 min before',
  60: '1 h before',
  1440: '1 day before',
};

export const LABEL_MARKERS: Record<LabelKind, string> = { tag: '#', person: '@' };

export interface CardText {
  heading: string;
  excerpt: string;
}

/** Drops the tags and people that follow the last sentence, since a card lists them anyway. */
function trimTrailingLabels(text: string): string {
  const segments = splitLabels(text);
  const end = segments.findLastIndex((segment) => !segment.label && segment.text.trim() !== '') + 1;
  const prose = segments
    .slice(0, end)
    .map((segment) => segment.text)
    .join('')
    .trim();
  return prose === '' || /[.!?。！？]$/.test(prose) ? prose : text;
}

/** The heading is the title, else the mood, else the first line, else the type. */
export function getCardText(card: RecordCardData): CardText {
  if (card.sealed) return { heading: card.title || TYPE_NAMES.capsule, excerpt: '' };
  const ownHeading = card.title || (card.mood === null ? '' : MOOD_NAMES[card.mood]);
  const lines = ownHeading === '' ? [card.preview] : [card.firstLine, card.preview];
  const bodyText = lines.filter(Boolean).join(card.checklistItemCount > 0 ? ' · ' : ' ');
  return {
    heading: ownHeading || card.firstLine || TYPE_NAMES[card.type],
    excerpt: trimTrailingLabels(card.summary ?? bodyText),
  };
}
