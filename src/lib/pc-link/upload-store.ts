import type { AppContext } from '@/lib/app-context';
import { listFilePaths, removeUnreferencedFiles } from '@/lib/attachments/attachment-files';
import type { AttachmentContent } from '@/lib/records/types';
import { createTaskQueue } from '@/lib/task-queue';

import { ApiError } from './api-error';
import { MAX_UPLOAD_COUNT_PER_CLIENT } from './limits';

interface Upload {
  clientAddress: string;
  attachment: AttachmentContent;
}

/**
 * Photos that no record holds yet. An upload belongs to an address rather than a session, so that
 * an unsaved edit keeps its photos when the user has to enter the PIN again.
 */
export class UploadStore {
  private uploads: Upload[] = [];
  private isClosed = false;
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly context: AppContext) {}

  listUploads(clientAddress: string): AttachmentContent[] {
    return this.uploads
      .filter((upload) => upload.clientAddress === clientAddress)
      .map((upload) => upload.attachment);
  }

  findUpload(clientAddress: string, attachmentId: string): AttachmentContent | undefined {
    return this.listUploads(clientAddress).find(({ id }) => id === attachmentId);
  }

  checkCapacity(clientAddress: string): void {
    if (this.listUploads(clientAddress).length < MAX_UPLOAD_COUNT_PER_CLIENT) return;
    throw new ApiError(
      'tooManyUploads',
      `The phone holds ${MAX_UPLOAD_COUNT_PER_CLIENT} unsaved photos. Save, then disconnect to clear them.`,
    );
  }

  /** Runs one `createAttachment` at a time, because each holds a decoded photo in memory. */
  addUpload(
    clientAddress: string,
    createAttachment: () => Promise<AttachmentContent>,
  ): Promise<AttachmentContent> {
    return this.enqueueTask(async () => {
      this.checkCapacity(clientAddress);
      const attachment = await createAttachment();
      this.uploads.push({ clientAddress, attachment });
      // The server can stop while a photo is being re-encoded.
      if (this.isClosed) await this.releaseUploads([attachment]);
      return attachment;
    });
  }

  /** Forgets the uploads among `attachments`, and removes their files unless a record holds them. */
  async releaseUploads(attachments: AttachmentContent[]): Promise<void> {
    const ids = new Set(attachments.map(({ id }) => id));
    const released = this.uploads
      .map((upload) => upload.attachment)
      .filter(({ id }) => ids.has(id));
    this.uploads = this.uploads.filter((upload) => !ids.has(upload.attachment.id));
    await removeUnreferencedFiles(this.context, listFilePaths(released));
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.releaseUploads(this.uploads.map((upload) => upload.attachment));
  }
}
