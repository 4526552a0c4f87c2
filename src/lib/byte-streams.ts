import type { FileReader, FileStore } from '@/services/files';

/** Consumes a stream chunk by chunk. The producer waits for each call. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

// Checksumming this much takes a few milliseconds without a JIT, so the UI gets its turns.
const CHUNK_SIZE = 256 * 1024;

/** Passes the bytes from `start` up to, but not including, `end` to `sink`. */
export async function copyRange(
  reader: FileReader,
  start: number,
  end: number,
  sink: ByteSink,
  chunkSize = CHUNK_SIZE,
): Promise<void> {
  for (let offset = start; offset < end; offset += chunkSize) {
    const length = Math.min(chunkSize, end - offset);
    const bytes = await reader.read(offset, length);
    if (bytes.length < length) {
      throw new RangeError(`file ends at offset ${offset + bytes.length}, before offset ${end}`);
    }
    await sink(bytes);
  }
}

/** Opens the file for the duration of `work`. */
export async function withFileReader<Result>(
  files: FileStore,
  path: string,
  work: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(path);
  try {
    return await work(reader);
  } finally {
    await reader.close();
  }
}

/** Creates the file and opens it for the duration of `work`. A failure leaves a partial file. */
export async function withFileWriter<Result>(
  files: FileStore,
  path: string,
  work: (sink: ByteSink) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(path);
  try {
    return await work((bytes) => writer.write(bytes));
  } finally {
    await writer.close();
  }
}
