import { getDocumentAsync } from 'expo-document-picker';
import { Directory, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharingService } from '../sharing';
import { moveToTemporaryDirectory, resolveFile } from './document-directory';

// Android's and iOS's codes, in this order.
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/** Returns `a.nhb`, or `a-2.nhb`, `a-3.nhb` and so on if `directory` already has that name. */
function findUnusedName(file: File, directory: Directory): string {
  // On Android an entry's name is the end of a document id, which may have a `volume:` prefix.
  const usedNames = new Set(directory.list().map((entry) => entry.name.split(':').at(-1)));
  const stem = file.name.slice(0, file.name.length - file.extension.length);
  let name = file.name;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${stem}-${suffix}${file.extension}`;
  return name;
}

async function copyWithoutOverwriting(file: File, directory: Directory): Promise<void> {
  const originalName = file.name;
  const unusedName = findUnusedName(file, directory);
  if (unusedName === originalName) return file.copy(directory);

  // A copy into one of Android's `content:` directories can only take the source's name.
  file.rename(unusedName);
  try {
    await file.copy(directory);
  } finally {
    file.rename(originalName);
  }
}

export function createSharingService(): SharingService {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({
        // Neither system knows a type for `.nhb`.
        type: '*/*',
        // iOS always makes a private copy. A second one would leave the first behind.
        copyToCacheDirectory: Platform.OS === 'android',
      });
      const asset = assets?.[0];
      return asset ? { path: await moveToTemporaryDirectory(asset.uri), name: asset.name } : null;
    },

    shareFile: async (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }),

    async saveToDirectory(path) {
      const directory = await pickDirectory();
      if (directory) await copyWithoutOverwriting(resolveFile(path), directory);
      return directory !== null;
    },
  };
}
