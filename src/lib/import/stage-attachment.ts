import type { AppContext } from '@/lib/app-context';
import { createAttachmentPath, listFilePaths } from '@/lib/attachments/attachment-files';
import { importPhoto, UnreadablePhotoError } from '@/lib/attachments/import-photo';
import { withFileWriter } from '@/lib/byte-streams';
import { getSafeExtension } from '@/lib/file-extension';
import type { AttachmentContent } from '@/lib/records/types';
import { createTemporaryPath, removeTemporaryPath } from '@/lib/transfer/temporary-files';
import type { TransferMonitor } from '@/lib/transfer/transfer-monitor';

import { getAudioMimeType } from './media-types';
import type { SourceFile } from './source-files';
import type { EntryAttachment } from './types';

type StagedAttachment = Omit<AttachmentContent, 'id' | 'createdAt'>;

export interface Staging {
  context: AppContext;
  monitor: TransferMonitor;
  sourceFiles: Map<string, SourceFile>;
  /** See `withStagedFiles`. */
  stagedPaths: string[];
  /** Collects the source paths of the photos that the phone cannot decode. */
  unreadablePaths: string[];
}

function extractFile({ context, monitor }: Staging, file: SourceFile, path: string): Promise<void> {
  return withFileWriter(context.services.files, path, (sink) =>
    file.copyTo(async (bytes) => {
      await sink(bytes);
      await monitor.advance(bytes.length);
    }),
  );
}

/** Returns null if the phone cannot decode the photo. */
async function stagePhoto(staging: Staging, file: SourceFile): Promise<StagedAttachment | null> {
  const { crypto, files } = staging.context.services;
  const temporaryPath = `${createTemporaryPath(crypto)}.${getSafeExtension(file.path)}`;
  try {
    await extractFile(staging, file, temporaryPath);
    const photo = await importPhoto(staging.context, temporaryPath);
    staging.stagedPaths.push(...listFilePaths([photo]));
    return photo;
  } catch (error) {
    await removeTemporaryPath(files, temporaryPath);
    if (!(error instanceof UnreadablePhotoError)) throw error;
    staging.unreadablePaths.push(file.path);
    return null;
  }
}

/** Writes the attachment's file. A missing or unreadable one gives a row without a file. */
export async function stageAttachment(
  staging: Staging,
  { kind, sourcePath, mimeType, durationSec }: EntryAttachment,
): Promise<StagedAttachment> {
  const extension = kind === 'photo' ? 'jpg' : getSafeExtension(sourcePath);
  const placeholder: StagedAttachment = {
    kind,
    filePath: createAttachmentPath(staging.context.services.crypto, extension),
    thumbnailPath: null,
    mimeType: kind === 'photo' ? 'image/jpeg' : (mimeType ?? getAudioMimeType(sourcePath)),
    bytes: 0,
    durationSec: kind === 'photo' ? null : (durationSec ?? null),
    width: null,
    height: null,
  };
  const file = staging.sourceFiles.get(sourcePath);
  if (file === undefined) return placeholder;
  if (kind === 'photo') return (await stagePhoto(staging, file)) ?? placeholder;

  staging.stagedPaths.push(placeholder.filePath);
  await extractFile(staging, file, placeholder.filePath);
  return { ...placeholder, bytes: file.size };
}
