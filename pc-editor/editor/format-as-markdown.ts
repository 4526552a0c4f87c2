import type { RecordContent } from '@/lib/records/types';

/** The text of a record, for a conflict's comparison and for the download of a draft. */
export function formatAsMarkdown({ title, checklistItems, body }: RecordContent): string {
  const rows = checklistItems.map(({ text, done }) => `- [${done ? 'x' : ' '}] ${text}`);
  return [title && `# ${title}`, rows.join('\n'), body].filter(Boolean).join('\n\n');
}
