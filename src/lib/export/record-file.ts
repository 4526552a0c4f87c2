// One record as a Markdown file. `import/formats/exported-record.ts` reads it back.
import { Scalar, stringify } from 'yaml';

import { formatDuration } from '@/lib/format-quantity';
import { markdownParser } from '@/lib/markdown/parser';
import type { Attachment, ChecklistItemContent, OpenRecord } from '@/lib/records/types';

/**
 * Ends the checklist and the attachment links. They come before the body, which may end inside a
 * code fence. Renderers hide the comment.
 */
export const BODY_MARKER = '<!-- text -->';

const CHECKLIST_LINE = /^\s*[-*+] \[([ xX])\] ([^]*)$/;

export interface ExportedAttachment {
  /** Relative to the record's file. It needs no escaping in a link. */
  entryName: string;
  attachment: Attachment;
}

function formatChecklistLine({ text, done }: ChecklistItemContent): string {
  const escapedText = text
    .replace(/\\|&(?=#?\w+;)/g, '\\$&')
    .replace(/[\n\r]/g, (lineBreak) => `&#${lineBreak.charCodeAt(0)};`);
  return `- [${done ? 'x' : ' '}] ${escapedText}`;
}

/** Returns null if `line` is not a checklist row. */
export function parseChecklistLine(line: string): Omit<ChecklistItemContent, 'id'> | null {
  const [, mark, text = ''] = CHECKLIST_LINE.exec(line) ?? [];
  if (mark === undefined) return null;
  return { text: markdownParser.utils.unescapeAll(text), done: mark !== ' ' };
}

function formatAttachmentLink({ entryName, attachment }: ExportedAttachment): string {
  if (attachment.kind === 'photo') return `![Photo](${entryName})`;
  const duration = attachment.durationSec ? `, ${formatDuration(attachment.durationSec)}` : '';
  return `[Voice memo${duration}](${entryName})`;
}

function omitEmptyList<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function formatFrontMatter(record: OpenRecord, attachments: ExportedAttachment[]): string {
  // As a JSON string, any title stays on one line.
  const title = new Scalar(record.title);
  title.type = Scalar.QUOTE_DOUBLE;
  const fields = {
    title: record.title === '' ? undefined : title,
    type: record.type,
    date: record.eventAt,
    end: record.endAt ?? undefined,
    release: record.releaseAt ?? undefined,
    mood: record.mood ?? undefined,
    reminder_minutes: record.reminderOffsetMin ?? undefined,
    tags: omitEmptyList(record.tags),
    people: omitEmptyList(record.people),
    created: record.createdAt,
    updated: record.updatedAt,
    daystrand_id: record.id,
    checklist_ids: omitEmptyList(record.checklistItems.map((item) => item.id)),
    attachments: omitEmptyList(
      attachments.map(({ entryName, attachment }) => ({
        file: entryName,
        kind: attachment.kind,
        mime_type: attachment.mimeType,
        duration_seconds: attachment.durationSec ?? undefined,
        created: attachment.createdAt,
        id: attachment.id,
      })),
    ),
  };
  return stringify(fields, { doubleQuotedAsJSON: true, lineWidth: 0 });
}

export function formatRecordFile(record: OpenRecord, attachments: ExportedAttachment[]): string {
  const paragraphs = [
    record.checklistItems.map(formatChecklistLine).join('\n'),
    ...attachments.map(formatAttachmentLink),
  ].filter((paragraph) => paragraph !== '');
  const preamble = paragraphs.length > 0 ? `${[...paragraphs, BODY_MARKER].join('\n\n')}\n` : '';
  return `---\n${formatFrontMatter(record, attachments)}---\n\n${preamble}${record.body}\n`;
}
