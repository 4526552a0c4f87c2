import type { FileReader, FileStore, FileWriter, PickedFile } from '@/services/files';

import { createTemporaryPath } from '../temporary-path';
import type { BlobStore } from './blob-store';
import { createElement } from './create-element';

// Fails to load without a network error in the console.
const MISSING_FILE_URI = 'data:,';

export class BrowserFileStore implements FileStore {
  /** What `getAvailableBytes` reports. It does not limit writes. */
  availableBytes = 64 * 2 ** 30;
  private readonly objectUrls = new Map<string, string>();

  constructor(private readonly store: BlobStore) {}

  getUri(path: string): string {
    const blob = this.store.get(path);
    if (!blob) return MISSING_FILE_URI;
    const url = this.objectUrls.get(path) ?? URL.createObjectURL(blob);
    this.objectUrls.set(path, url);
    return url;
  }

  async getSize(path: string): Promise<number | null> {
    return this.store.get(path)?.size ?? null;
  }

  async openReader(path: string): Promise<FileReader> {
    const blob = this.getBlob(path);
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    await this.writeBlob(path, new Blob());
    const chunks: Blob[] = [];
    return {
      write: async (bytes) => void chunks.push(new Blob([bytes as BlobPart])),
      close: async () => {
        if (this.store.get(path)) await this.store.set(path, new Blob(chunks));
      },
    };
  }

  async copy(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBlob(targetPath, this.getBlob(sourcePath));
  }

  async move(sourcePath: string, targetPath: string): Promise<void> {
    await this.copy(sourcePath, targetPath);
    await this.remove(sourcePath);
  }

  async remove(path: string): Promise<void> {
    for (const key of this.store.listKeys()) {
      if (key !== path && !key.startsWith(`${path}/`)) continue;
      // The URL is not revoked: an element that is still loading it would log a network error.
      this.objectUrls.delete(key);
      await this.store.delete(key);
    }
  }

  async list(directory: string): Promise<string[]> {
    return this.store.listKeys().filter((key) => key.replace(/\/[^/]*$/, '') === directory);
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  getBlob(path: string): Blob {
    const blob = this.store.get(path);
    if (!blob) throw new Error(`file ${path} does not exist`);
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    if (this.store.get(path)) throw new Error(`file ${path} already exists`);
    await this.store.set(path, blob);
  }

  /** Opens the browser's file chooser and copies the first `maxCount` files. */
  async pickFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
    const input = createElement('input', { type: 'file', accept, multiple: maxCount > 1 });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const chosenFiles = [...(input.files ?? [])].slice(0, maxCount);
    return Promise.all(
      chosenFiles.map(async (file) => {
        const path = createTemporaryPath(file.name);
        // A `File` only refers to the user's file, which can change or disappear.
        await this.writeBlob(path, new Blob([await file.arrayBuffer()], { type: file.type }));
        return { path, name: file.name };
      }),
    );
  }
}
