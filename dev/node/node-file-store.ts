import { constants, existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileReader, FileStore, FileWriter, PickedFile } from '@/services/files';

import { createTemporaryPath } from '../temporary-path';

/** A file outside the app, which the user chooses in a picker. */
export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

export class NodeFileStore implements FileStore {
  /** What `getAvailableBytes` reports. It does not limit writes. */
  availableBytes = 64 * 2 ** 30;

  constructor(private readonly rootDirectory: string) {}

  getAbsolutePath(path: string): string {
    const absolutePath = resolve(this.rootDirectory, path);
    if (!(absolutePath + sep).startsWith(join(this.rootDirectory, sep))) {
      throw new Error(`path ${path} is outside the document directory`);
    }
    return absolutePath;
  }

  getUri(path: string): string {
    return pathToFileURL(this.getAbsolutePath(path)).href;
  }

  async getSize(path: string): Promise<number | null> {
    return statSync(this.getAbsolutePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  async openReader(path: string): Promise<FileReader> {
    const handle = await fs.open(this.getAbsolutePath(path), 'r');
    const { size } = await handle.stat();
    return {
      size,
      async read(offset, length) {
        const bytes = new Uint8Array(Math.max(Math.min(length, size - offset), 0));
        const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset);
        return bytes.subarray(0, bytesRead);
      },
      close: () => handle.close(),
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const handle = await fs.open(await this.prepareTarget(path), 'ax');
    return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
  }

  async copy(sourcePath: string, targetPath: string): Promise<void> {
    const target = await this.prepareTarget(targetPath);
    await fs.copyFile(this.getAbsolutePath(sourcePath), target, constants.COPYFILE_EXCL);
  }

  async move(sourcePath: string, targetPath: string): Promise<void> {
    await fs.rename(this.getAbsolutePath(sourcePath), await this.prepareTarget(targetPath));
  }

  async remove(path: string): Promise<void> {
    await fs.rm(this.getAbsolutePath(path), { recursive: true, force: true });
  }

  async list(directory: string): Promise<string[]> {
    if (!existsSync(this.getAbsolutePath(directory))) return [];
    const entries = await fs.readdir(this.getAbsolutePath(directory), { withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => `${directory}/${name}`);
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await fs.readFile(this.getAbsolutePath(path)));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await fs.writeFile(await this.prepareTarget(path), bytes);
  }

  /** Makes the private copy that a picker returns. */
  async importFile({ name, bytes }: ExternalFile): Promise<PickedFile> {
    const path = createTemporaryPath(name);
    await this.writeBytes(path, bytes);
    return { path, name };
  }

  private async prepareTarget(path: string): Promise<string> {
    const absolutePath = this.getAbsolutePath(path);
    if (existsSync(absolutePath)) throw new Error(`file ${path} already exists`);
    await fs.mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }
}
