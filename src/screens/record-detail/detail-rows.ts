import { buildMarkdownBlocks } from '@/lib/markdown/blocks/build-blocks';
import type { MarkdownBlock } from '@/lib/markdown/blocks/types';
import { isImageUrl } from '@/lib/markdown/links';
import type { Attachment, ChecklistItem, OpenRecord } from '@/lib/records/types';

export type DetailRow = { key: string } & (
  | { type: 'header' }
  | { type: 'summary'; summary: string }
  | { type: 'photos'; photos: Attachment[] }
  | { type: 'progress' }
  | { type: 'checklistItem'; item: ChecklistItem }
  | { type: 'block'; block: MarkdownBlock }
  | { type: 'voice'; attachment: Attachment }
);

/** Lays a record out as list rows, each small enough to mount on its own. */
export function buildDetailRows(record: OpenRecord): DetailRow[] {
  const { summary, checklistItems, attachments } = record;
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const recordings = attachments.filter(({ kind }) => kind === 'audio');
  const blocks = buildMarkdownBlocks(record.body);

  const rows: DetailRow[] = [{ key: 'header', type: 'header' }];
  if (summary !== null) rows.push({ key: 'summary', type: 'summary', summary });
  if (photos.length > 0) rows.push({ key: 'photos', type: 'photos', photos });
  if (checklistItems.length > 0) rows.push({ key: 'progress', type: 'progress' });
  for (const item of checklistItems) {
    rows.push({ key: `item-${item.id}`, type: 'checklistItem', item });
  }
  blocks.forEach((block, index) => rows.push({ key: `block-${index}`, type: 'block', block }));
  for (const attachment of recordings) {
    rows.push({ key: `voice-${attachment.id}`, type: 'voice', attachment });
  }
  for (const url of findUnembeddedUrls(record.links, blocks)) {
    rows.push({ key: `link-${url}`, type: 'block', block: createEmbedBlock(url) });
  }
  return rows;
}

/** Rows of one type share views. A player has its own type, so scrolling never recycles it. */
export function getRowType(row: DetailRow): string {
  if (row.type === 'voice') return row.key;
  return row.type === 'block' ? row.block.content.type : row.type;
}

function findUnembeddedUrls(urls: string[], blocks: MarkdownBlock[]): string[] {
  const embeddedUrls = new Set(
    blocks.flatMap(({ content }) => ('url' in content ? content.url : [])),
  );
  return urls.filter((url) => !embeddedUrls.has(url));
}

function createEmbedBlock(url: string): MarkdownBlock {
  return {
    content: isImageUrl(url) ? { type: 'image', url, altText: '' } : { type: 'link', url },
    gutters: [],
    gap: 'normal',
  };
}
