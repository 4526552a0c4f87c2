import { z } from 'zod';

import { createEntry } from '@/lib/import/create-entry';
import { getAttachmentKind } from '@/lib/import/media-types';
import { toRecordTime } from '@/lib/import/parse-date';
import { getFileName } from '@/lib/import/source-paths';
import { escapePlainText } from '@/lib/import/text/escape-plain-text';
import { trimBlankLines } from '@/lib/import/text/replace-outside-code';
import type { EntryAttachment, ParsedItems, SourceDocument } from '@/lib/import/types';

// Keep writes 0 for a time that it does not know.
const microsecondsSchema = z.coerce
  .number()
  .optional()
  .transform((microseconds) => (microseconds ? toRecordTime(microseconds / 1000) : null));

// Keep styles every span, so only these values mean that the user formatted something.
const FORMATTING = /<h[12]\b|font-weight:700|font-style:italic|text-decoration:underline/;

const noteSchema = z.object({
  title: z.string().nullish(),
  textContent: z.string().nullish(),
  textContentHtml: z.string().nullish(),
  listContent: z
    .array(z.object({ text: z.string().nullish(), isChecked: z.boolean().nullish() }))
    .nullish(),
  labels: z.array(z.object({ name: z.string() })).nullish(),
  attachments: z.array(z.object({ filePath: z.string() })).nullish(),
  annotations: z.array(z.object({ url: z.string().nullish() })).nullish(),
  isTrashed: z.boolean().nullish(),
  isArchived: z.boolean().nullish(),
  isPinned: z.boolean().nullish(),
  color: z.string().nullish(),
  createdTimestampUsec: microsecondsSchema,
  userEditedTimestampUsec: microsecondsSchema,
});

type KeepNote = z.infer<typeof noteSchema>;

export function isKeepNote(json: unknown): boolean {
  if (typeof json !== 'object' || json === null) return false;
  return 'createdTimestampUsec' in json || 'userEditedTimestampUsec' in json;
}

/** The text, and the saved links that it does not contain. */
function convertText(note: KeepNote): string {
  const text = trimBlankLines(note.textContent ?? '');
  const urls = (note.annotations ?? []).flatMap(({ url }) =>
    url && !text.includes(url) ? url : [],
  );
  return escapePlainText([text, urls.join('\n')].filter(Boolean).join('\n\n'));
}

export function* parseKeepNote(json: unknown, document: SourceDocument): ParsedItems {
  const sourceName = getFileName(document.path);
  const { data: note } = noteSchema.safeParse(json);
  const createdAt = note?.createdTimestampUsec ?? note?.userEditedTimestampUsec;
  if (!note || !createdAt) return yield { reason: 'invalidEntry', sourceName };

  const attachments: EntryAttachment[] = [];
  for (const { filePath } of note.attachments ?? []) {
    const kind = getAttachmentKind(filePath);
    if (kind) attachments.push({ kind, sourcePath: document.findFile(filePath) ?? filePath });
    else yield { reason: 'unsupportedAttachment', sourceName: filePath };
  }
  if (note.isTrashed) return yield { reason: 'trashed', sourceName };
  if (note.isPinned) yield { reason: 'unusedField', sourceName: 'pinned' };
  if (note.isArchived) yield { reason: 'unusedField', sourceName: 'archived' };
  if (note.color && note.color !== 'DEFAULT') yield { reason: 'unusedField', sourceName: 'color' };
  if (FORMATTING.test(note.textContentHtml ?? '')) {
    yield { reason: 'unusedField', sourceName: 'text formatting' };
  }

  const title = (note.title ?? '').replace(/\s+/g, ' ');
  const items = note.listContent ?? [];
  yield createEntry({
    sourceKey: `googleKeep/${createdAt}/${title}`,
    sourceName,
    type: items.length > 0 ? 'todo' : 'memo',
    title,
    body: convertText(note),
    eventAt: createdAt,
    updatedAt: note.userEditedTimestampUsec ?? undefined,
    labels: (note.labels ?? []).map((label) => label.name),
    checklistItems: items.map((item) => ({ text: item.text ?? '', done: item.isChecked === true })),
    attachments,
  });
}
