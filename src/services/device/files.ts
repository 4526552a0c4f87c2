import { File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../files';
import { prepareTargetFile, resolveDirectory, resolveFile } from './document-directory';
import { toPlainBytes } from './plain-bytes';

/** Reads and writes block the JavaScript thread: a long loop has to yield with a timer. */
export function createFileStore(): FileStore {
  return {
    getUri: (path) => resolveFile(path).uri,

    async getSize(path) {
      const file = resolveFile(path);
      return file.exists ? file.size : null;
    },

    async openReader(path) {
      const file = resolveFile(path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        size: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },

    async openWriter(path) {
      const file = prepareTargetFile(path);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(toPlainBytes(bytes)),
        close: async () => handle.close(),
      };
    },

    async copy(sourcePath, targetPath) {
      await resolveFile(sourcePath).copy(prepareTargetFile(targetPath));
    },

    async move(sourcePath, targetPath) {
      await resolveFile(sourcePath).move(prepareTargetFile(targetPath));
    },

    async remove(path) {
      // `exists` is false for an entry of the other kind, and `delete` throws for a missing one.
      [resolveFile(path), resolveDirectory(path)].find((entry) => entry.exists)?.delete();
    },

    async list(directoryPath) {
      const directory = resolveDirectory(directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => `${directoryPath}/${file.name}`);
    },

    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
