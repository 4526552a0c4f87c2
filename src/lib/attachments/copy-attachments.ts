import type { AppContext } from '@/lib/app-context';
import { createId } from '@/lib/create-id';
import { getSafeExtension } from '@/lib/file-extension';
import type { AttachmentContent } from '@/lib/records/types';

import { createAttachmentPath, removeUnreferencedFiles } from './attachment-files';

/** Gives each attachment a new id and its own files. A missing file stays missing in the copy. */
export async function copyAttachments(
  context: AppContext,
  attachments: AttachmentContent[],
): Promise<AttachmentContent[]> {
  const { crypto, files } = context.services;
  const createdPaths: string[] = [];

  async function copyFile(path: string): Promise<string> {
    const copyPath = createAttachmentPath(crypto, getSafeExtension(path));
    createdPaths.push(copyPath);
    if ((await files.getSize(path)) !== null) await files.copy(path, copyPath);
    return copyPath;
  }

  try {
    const copies: AttachmentContent[] = [];
    for (const attachment of attachments) {
      copies.push({
        ...attachment,
        id: createId(crypto),
        filePath: await copyFile(attachment.filePath),
        thumbnailPath: attachment.thumbnailPath && (await copyFile(attachment.thumbnailPath)),
      });
    }
    return copies;
  } catch (error) {
    await removeUnreferencedFiles(context, createdPaths);
    throw error;
  }
}
