import { withFileWriter, type ByteSink } from '@/lib/byte-streams';
import { createId } from '@/lib/create-id';
import { logError } from '@/lib/log-error';
import { TEMPORARY_DIRECTORY, type FileStore } from '@/services/files';
import type { CryptoService } from '@/services/crypto';

/** A finished backup or export, which the user shares or saves. */
export interface OutgoingFile {
  path: string;
  name: string;
  mimeType: string;
  size: number;
}

/** Returns an unused path for a file or directory. */
export function createTemporaryPath(crypto: CryptoService): string {
  return `${TEMPORARY_DIRECTORY}/${createId(crypto)}`;
}

/** Never rejects: a failure is logged, and startup empties the temporary directory. */
export async function removeTemporaryPath(files: FileStore, path: string): Promise<void> {
  await files.remove(path).catch((error: unknown) => logError(`removal of ${path}`, error));
}

/**
 * Creates the file whose content `produce` writes; a failure leaves none. It stays until the next
 * one of its `kind` or the next launch, because the receiver of a share may read it late.
 */
export async function writeOutgoingFile<Result>(
  files: FileStore,
  { kind, name, mimeType }: { kind: 'backup' | 'export'; name: string; mimeType: string },
  produce: (sink: ByteSink) => Promise<Result>,
): Promise<{ file: OutgoingFile; result: Result }> {
  const directory = `${TEMPORARY_DIRECTORY}/${kind}`;
  const file = { path: `${directory}/${name}`, name, mimeType, size: 0 };
  await files.remove(directory);
  try {
    const result = await withFileWriter(files, file.path, (sink) =>
      produce((bytes) => {
        file.size += bytes.length;
        return sink(bytes);
      }),
    );
    return { file, result };
  } catch (error) {
    await removeTemporaryPath(files, directory);
    throw error;
  }
}
