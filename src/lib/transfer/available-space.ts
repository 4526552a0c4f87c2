import type { FileStore } from '@/services/files';

// Left free for the database's log, and for the rest of the phone.
const RESERVED_BYTES = 20_000_000;

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly availableBytes: number,
  ) {
    super(`${requiredBytes} bytes are required and ${availableBytes} are available`);
  }
}

/** Rejects with `InsufficientSpaceError` unless `byteCount` more bytes fit on the phone. */
export async function requireAvailableSpace(files: FileStore, byteCount: number): Promise<void> {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
  }
}

/** Recognizes a write that failed on a full disk, as Android, iOS and SQLite word it. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|no space left|enough space|out of space|disk is full/i.test(String(error));
}
