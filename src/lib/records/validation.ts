import { toTimestamp } from '@/lib/dates/timestamps';

import {
  countCharacters,
  MAX_BODY_LENGTH,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_ITEM_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
  MIN_SEAL_DURATION_MS,
} from './limits';
import { getNotifyAt } from './record-content';
import type { RecordContent } from './types';

export type RecordField = keyof RecordContent;

export interface LimitIssue {
  code: 'tooLong' | 'tooMany';
  field: RecordField;
  /** The checklist row that is too long. */
  itemId?: string;
  limit: number;
  actual: number;
}

interface RuleIssue {
  code:
    | 'empty'
    | 'moodRequired'
    | 'endBeforeStart'
    | 'releaseRequired'
    | 'releaseTooSoon'
    | 'reminderPassed'
    | 'notApplicable'
    | 'typeChanged';
  field: RecordField;
}

export type ValidationIssue = LimitIssue | RuleIssue;

/** Returns the checklist row that an issue is about, if it is about a single one. */
export function getIssueItemId(issue: ValidationIssue): string | undefined {
  return 'itemId' in issue ? issue.itemId : undefined;
}

function measureText(field: RecordField, text: string, limit: number): LimitIssue {
  return { code: 'tooLong', field, limit, actual: countCharacters(text) };
}

/** The limits, which also bind restored and imported records. */
export function findLimitIssues(content: RecordContent): LimitIssue[] {
  const items = content.checklistItems.filter((item) => item.text.trim() !== '');
  const photos = content.attachments.filter((attachment) => attachment.kind === 'photo');
  const measurements: LimitIssue[] = [
    measureText('title', content.title.trim(), MAX_TITLE_LENGTH),
    measureText('body', content.body, MAX_BODY_LENGTH),
    ...items.map((item) => ({
      ...measureText('checklistItems', item.text.trim(), MAX_CHECKLIST_ITEM_LENGTH),
      itemId: item.id,
    })),
    {
      code: 'tooMany',
      field: 'checklistItems',
      limit: MAX_CHECKLIST_ITEM_COUNT,
      actual: items.length,
    },
    { code: 'tooMany', field: 'attachments', limit: MAX_PHOTO_COUNT, actual: photos.length },
  ];
  return measurements.filter(({ actual, limit }) => actual > limit);
}

export function isContentEmpty(content: RecordContent): boolean {
  const texts = [content.title, content.body, ...content.checklistItems.map((item) => item.text)];
  const hasText = texts.some((text) => text.trim() !== '');
  return !hasText && content.mood === null && content.attachments.length === 0;
}

function findTypeIssues(content: RecordContent, previous: RecordContent | null): RuleIssue[] {
  const { type } = content;
  const inapplicableFields: RecordField[] = [
    type === 'capsule' ? 'reminderOffsetMin' : 'releaseAt',
  ];
  if (type !== 'schedule') inapplicableFields.push('endAt');
  if (type !== 'emotion') inapplicableFields.push('mood');

  const issues = inapplicableFields
    .filter((field) => content[field] !== null)
    .map((field): RuleIssue => ({ code: 'notApplicable', field }));
  if (previous && previous.type !== type) issues.push({ code: 'typeChanged', field: 'type' });
  if (type === 'capsule' && content.releaseAt === null) {
    issues.push({ code: 'releaseRequired', field: 'releaseAt' });
  }
  if (type === 'emotion' && content.mood === null) {
    issues.push({ code: 'moodRequired', field: 'mood' });
  } else if (isContentEmpty(content)) {
    issues.push({ code: 'empty', field: type === 'todo' ? 'checklistItems' : 'body' });
  }
  return issues;
}

function findTimeIssues(
  content: RecordContent,
  previous: RecordContent | null,
  now: number,
): RuleIssue[] {
  const issues: RuleIssue[] = [];
  if (content.endAt !== null && toTimestamp(content.endAt) < toTimestamp(content.eventAt)) {
    issues.push({ code: 'endBeforeStart', field: 'endAt' });
  }
  // An unchanged time stays valid after it has passed, so the record can still be edited.
  const notifyAt = getNotifyAt(content);
  if (notifyAt === null || (previous && notifyAt === getNotifyAt(previous))) return issues;

  if (content.type !== 'capsule' && notifyAt <= now) {
    issues.push({ code: 'reminderPassed', field: 'reminderOffsetMin' });
  }
  if (content.type === 'capsule' && notifyAt <= now + MIN_SEAL_DURATION_MS) {
    issues.push({ code: 'releaseTooSoon', field: 'releaseAt' });
  }
  return issues;
}

/** Everything that stops a save. `previous` is the stored version, or null for a new record. */
export function findValidationIssues(
  content: RecordContent,
  previous: RecordContent | null,
  now: number,
): ValidationIssue[] {
  return [
    ...findLimitIssues(content),
    ...findTypeIssues(content, previous),
    ...findTimeIssues(content, previous, now),
  ];
}
