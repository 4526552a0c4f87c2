import { copyRange, withFileReader } from '@/lib/byte-streams';
import { toTimestamp } from '@/lib/dates/timestamps';
import type { AttachmentContent } from '@/lib/records/types';
import type { ZipWriter } from '@/lib/zip/zip-writer';
import type { FileStore } from '@/services/files';

import type { TransferMonitor } from './transfer-monitor';

export interface ArchivedAttachment {
  entryName: string;
  attachment: Pick<AttachmentContent, 'filePath' | 'bytes' | 'createdAt'>;
}

/** Returns the extension of `path` in a form that is safe in a file name. */
export function getSafeExtension(path: string): string {
  return /\.([a-z\d]{1,8})$/i.exec(path)?.[1]?.toLowerCase() ?? 'bin';
}

/** Streams the files into `zip` as the stage `copyFiles`. Returns the items that have no file. */
export async function archiveAttachments<Item extends ArchivedAttachment>(
  files: FileStore,
  monitor: TransferMonitor,
  zip: ZipWriter,
  items: Item[],
): Promise<Item[]> {
  const byteCount = items.reduce((sum, item) => sum + item.attachment.bytes, 0);
  monitor.startStage('copyFiles', byteCount);
  const missingItems: Item[] = [];
  for (const item of items) {
    const { filePath, bytes, createdAt } = item.attachment;
    if ((await files.getSize(filePath)) === null) {
      missingItems.push(item);
      await monitor.advance(bytes);
      continue;
    }
    await withFileReader(files, filePath, (reader) =>
      zip.addStream(item.entryName, toTimestamp(createdAt), (sink) =>
        copyRange(reader, 0, reader.size, async (chunk) => {
          await sink(chunk);
          await monitor.advance(chunk.length);
        }),
      ),
    );
  }
  return missingItems;
}
