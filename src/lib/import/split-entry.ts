// Fits an entry into the limits of a record. What exceeds them continues in further records.
import { toIsoString, toTimestamp } from '@/lib/dates/timestamps';
import { truncateText } from '@/lib/markdown/truncate-text';
import {
  countCharacters,
  MAX_BODY_LENGTH,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_ITEM_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
} from '@/lib/records/limits';
import type { ChecklistItemContent } from '@/lib/records/types';
import { splitIntoChunks } from '@/lib/split';

import { deriveId } from './derive-id';
import { appendTagLine, findTagNames, formatTagLine } from './text/append-tags';
import { escapePlainText } from './text/escape-plain-text';
import { splitText } from './text/split-text';
import type { ImportEntry } from './types';

// Leaves room for the tags, which every part repeats.
const BODY_PART_LENGTH = MAX_BODY_LENGTH - 5000;

/** One record of an import, within the limits. Its attachments are still in the chosen file. */
export interface PlannedRecord extends Omit<ImportEntry, 'labels' | 'sourceKey'> {
  id: string;
  checklistItems: ChecklistItemContent[];
}

function splitBody(body: string, tagLine: string): string[] {
  if (countCharacters(body) <= MAX_BODY_LENGTH) {
    const taggedBody = appendTagLine(body, tagLine);
    if (countCharacters(taggedBody) <= MAX_BODY_LENGTH) return [taggedBody];
  }
  return splitText(body, BODY_PART_LENGTH).flatMap((part) =>
    splitText(appendTagLine(part, tagLine), MAX_BODY_LENGTH),
  );
}

function splitChecklistItems({ checklistItems }: ImportEntry, id: string): ChecklistItemContent[] {
  return checklistItems
    .flatMap((item) =>
      splitText(item.text.trim(), MAX_CHECKLIST_ITEM_LENGTH).map((text, index) =>
        index === 0 ? { ...item, text } : { text, done: item.done },
      ),
    )
    .filter((item) => item.text.trim() !== '')
    .map((item, index) => ({ ...item, id: item.id ?? deriveId(`${id}/row/${index}`) }));
}

function formatPartTitle(title: string, partNumber: number, partCount: number): string {
  const suffix = ` (${partNumber}/${partCount})`;
  return truncateText(title || 'Continued', MAX_TITLE_LENGTH - suffix.length) + suffix;
}

/** The first record has `id`. All parts share the type, so those of a capsule are all sealed. */
export function splitEntry(entry: ImportEntry, id: string): PlannedRecord[] {
  const { labels, sourceKey, ...fields } = entry;
  const fullTitle = entry.title.trim();
  const isTitleTooLong = countCharacters(fullTitle) > MAX_TITLE_LENGTH;
  const title = isTitleTooLong ? truncateText(fullTitle, MAX_TITLE_LENGTH) : fullTitle;
  const body = isTitleTooLong
    ? `${escapePlainText(fullTitle)}\n\n${entry.body}`.trimEnd()
    : entry.body;

  const checklistItems = splitChecklistItems(entry, id);
  const plainTexts = [title, ...checklistItems.map((item) => item.text)];
  const tagLine =
    labels.length > 0 ? formatTagLine(labels, findTagNames(labels, body, plainTexts)) : '';
  const bodies = splitBody(body, tagLine);
  const itemLists = splitIntoChunks(checklistItems, MAX_CHECKLIST_ITEM_COUNT);
  const photos = entry.attachments.filter((attachment) => attachment.kind === 'photo');
  const [, ...laterPhotoLists] = splitIntoChunks(photos, MAX_PHOTO_COUNT);
  const laterPhotos = new Set(laterPhotoLists.flat());
  const attachmentLists = [
    entry.attachments.filter((attachment) => !laterPhotos.has(attachment)),
    ...laterPhotoLists,
  ];

  const partCount = Math.max(bodies.length, itemLists.length, attachmentLists.length);
  return Array.from({ length: partCount }, (_, index) => {
    const part = {
      ...fields,
      body: bodies[index] ?? truncateText(tagLine, MAX_BODY_LENGTH),
      checklistItems: itemLists[index] ?? [],
      attachments: attachmentLists[index] ?? [],
    };
    if (index === 0) return { ...part, id, title };
    return {
      ...part,
      id: deriveId(`${id}/part/${index}`),
      title: formatPartTitle(title, index + 1, partCount),
      // The timeline breaks ties by `createdAt`.
      createdAt: toIsoString(toTimestamp(entry.createdAt) + index),
      reminderOffsetMin: null,
    };
  });
}
