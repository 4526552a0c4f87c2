import { countAttachments, type AttachmentCounts } from '@/lib/attachments/attachment-counts';
import { copyRange, withFileReader } from '@/lib/byte-streams';
import { toTimestamp } from '@/lib/dates/timestamps';
import type { AttachmentContent } from '@/lib/records/types';
import type { ZipWriter } from '@/lib/zip/zip-writer';
import type { FileStore } from '@/services/files';

import type { TransferMonitor } from './transfer-monitor';

export interface ArchivedAttachment {
  entryName: string;
  attachment: Pick<AttachmentContent, 'kind' | 'filePath' | 'bytes' | 'createdAt'>;
}

export interface ArchiveCounts extends AttachmentCounts {
  /** Attachments whose file is not on the phone. They count as neither photos nor audio. */
  missingFileCount: number;
}

/** Streams the files into `zip` as the stage `copyFiles`. */
export async function archiveAttachments(
  files: FileStore,
  monitor: TransferMonitor,
  zip: ZipWriter,
  items: ArchivedAttachment[],
): Promise<ArchiveCounts> {
  const byteCount = items.reduce((sum, item) => sum + item.attachment.bytes, 0);
  monitor.startStage('copyFiles', byteCount);
  const archivedAttachments: ArchivedAttachment['attachment'][] = [];
  for (const item of items) {
    const { filePath, bytes, createdAt } = item.attachment;
    if ((await files.getSize(filePath)) === null) {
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
    archivedAttachments.push(item.attachment);
  }
  const missingFileCount = items.length - archivedAttachments.length;
  return { ...countAttachments(archivedAttachments), missingFileCount };
}
