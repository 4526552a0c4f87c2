import { basename } from 'node:path';

import type { PickedFile } from '@/services/files';
import type { SharingService } from '@/services/sharing';

import type { ExternalFile, NodeFileStore } from './node-file-store';

interface OutgoingFile extends ExternalFile {
  mimeType: string;
}

export class NodeSharing implements SharingService {
  /** What the user picks next. An empty queue is a cancelled picker. */
  readonly queuedFiles: ExternalFile[] = [];
  readonly sharedFiles: OutgoingFile[] = [];
  readonly savedFiles: OutgoingFile[] = [];

  constructor(private readonly files: NodeFileStore) {}

  async pickFile(): Promise<PickedFile | null> {
    const file = this.queuedFiles.shift();
    return file ? this.files.importFile(file) : null;
  }

  async shareFile(path: string, mimeType: string): Promise<void> {
    this.sharedFiles.push(await this.readOutgoingFile(path, mimeType));
  }

  async saveToDirectory(path: string, mimeType: string): Promise<boolean> {
    this.savedFiles.push(await this.readOutgoingFile(path, mimeType));
    return true;
  }

  private async readOutgoingFile(path: string, mimeType: string): Promise<OutgoingFile> {
    return { name: basename(path), mimeType, bytes: await this.files.readBytes(path) };
  }
}
