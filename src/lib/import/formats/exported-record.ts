// Reads back what `export/record-file.ts` wrote, including edits made in another editor.
import { z } from 'zod';

import { BODY_MARKER, parseChecklistLine } from '@/lib/export/record-file';
import type { EntryChecklistItem, ImportEntry, SourceDocument } from '@/lib/import/types';
import { idSchema, timestampSchema } from '@/lib/records/schemas';

import type { MarkdownFile } from './front-matter';

const fieldsSchema = z.object({
  id: idSchema,
  title: z.string().default(''),
  checklistIds: z.array(idSchema).default([]),
  attachments: z
    .array(
      z.object({
        file: z.string(),
        id: idSchema,
        kind: z.enum(['photo', 'audio']),
        mime_type: z
          .string()
          .regex(/^[\w.+-]+\/[\w.+;=, -]+$/)
          .optional()
          .catch(undefined),
        duration_seconds: z.coerce.number().nonnegative().optional(),
        created: timestampSchema,
      }),
    )
    .default([]),
});

type ExportedContent = Pick<
  ImportEntry,
  'id' | 'title' | 'body' | 'checklistItems' | 'attachments'
>;

/**
 * A body may hold carriage returns of its own, which stay. If the front matter has them too, an
 * editor has converted the file, and `file.content` has them removed.
 */
function getExactContent(file: MarkdownFile, text: string): string {
  const frontMatterEnd = text.indexOf('\n---\n');
  return text.startsWith('---\n') && frontMatterEnd >= 0
    ? text.slice(frontMatterEnd + '\n---\n'.length)
    : file.content;
}

/** Returns null for a file that this app did not export. */
export function readExportedContent(
  file: MarkdownFile,
  document: SourceDocument,
): ExportedContent | null {
  if (!file.fields.has('daystrandid')) return null;
  const { data: fields } = fieldsSchema.safeParse({
    id: file.fields.get('daystrandid')?.value,
    title: file.fields.get('title')?.value,
    checklistIds: file.fields.get('checklistids')?.value,
    attachments: file.fields.get('attachments')?.value,
  });
  if (fields === undefined) return null;

  const lines = getExactContent(file, document.text)
    .replace(/^\n|\n$/g, '')
    .split('\n');
  const hasPreamble = fields.checklistIds.length + fields.attachments.length > 0;
  const markerIndex = hasPreamble ? lines.indexOf(BODY_MARKER) : -1;
  const checklistItems: EntryChecklistItem[] = [];
  const addedLines: string[] = [];
  for (const line of lines.slice(0, Math.max(markerIndex, 0))) {
    const item = parseChecklistLine(line);
    const isAttachmentLink = fields.attachments.some(({ file: path }) =>
      line.endsWith(`](${path})`),
    );
    if (item) checklistItems.push({ ...item, id: fields.checklistIds[checklistItems.length] });
    else if (!isAttachmentLink && line.trim() !== '') addedLines.push(line);
  }

  return {
    id: fields.id,
    title: fields.title,
    body: [...addedLines, ...lines.slice(markerIndex + 1)].join('\n'),
    checklistItems,
    attachments: fields.attachments.map((attachment) => ({
      id: attachment.id,
      kind: attachment.kind,
      sourcePath: document.findFile(attachment.file) ?? attachment.file,
      mimeType: attachment.mime_type,
      durationSec: attachment.duration_seconds,
      createdAt: attachment.created,
    })),
  };
}
