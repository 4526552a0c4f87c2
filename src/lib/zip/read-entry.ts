import { Inflate } from 'fflate';

import { copyRange, type ByteSink } from '@/lib/byte-streams';
import type { FileReader } from '@/services/files';

import { assertRange, assertSignature, readView, type ZipEntry } from './central-directory';
import { updateCrc } from './update-crc';
import { METHOD_STORED, SIGNATURES, ZipError } from './zip-format';

const METHOD_DEFLATED = 8;
const LOCAL_HEADER_LENGTH = 30;
// Deflate expands by at most 1,032 times, so one chunk inflates to at most 34 MB.
const DEFLATED_CHUNK_SIZE = 32 * 1024;

function assertReadable({ name, size, method, isEncrypted }: ZipEntry, maxSize: number): void {
  if (isEncrypted) throw new ZipError('encrypted', `entry ${name} is encrypted`);
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new ZipError('unsupported', `entry ${name} has compression method ${method}`);
  }
  if (size > maxSize) {
    throw new ZipError('entryTooLarge', `size ${size} of entry ${name} exceeds ${maxSize}`);
  }
}

async function getDataOffset(reader: FileReader, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readView(reader, headerOffset, LOCAL_HEADER_LENGTH);
  assertSignature(header, 0, SIGNATURES.localHeader);
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength;
}

function createInflatingSink(entry: ZipEntry, sink: ByteSink): ByteSink {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));
  let remainingSize = entry.compressedSize;
  return async (bytes) => {
    remainingSize -= bytes.length;
    try {
      inflater.push(bytes, remainingSize === 0);
    } catch (error) {
      throw new ZipError('malformed', `entry ${entry.name} does not inflate: ${String(error)}`);
    }
    for (const chunk of outputChunks.splice(0)) {
      if (chunk.length > 0) await sink(chunk);
    }
  };
}

/**
 * Passes the entry's content to `sink` in chunks. Rejects with `ZipError`: at once if the entry is
 * larger than `maxSize`, and after the last chunk if its checksum does not match.
 */
export async function copyZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  maxSize: number,
  sink: ByteSink,
): Promise<void> {
  assertReadable(entry, maxSize);
  const start = await getDataOffset(reader, entry);
  assertRange(start, entry.compressedSize, reader.size);

  let size = 0;
  let crc = 0;
  const verifyingSink: ByteSink = async (bytes) => {
    size += bytes.length;
    if (size > entry.size) {
      throw new ZipError('malformed', `entry ${entry.name} exceeds its stated size ${entry.size}`);
    }
    crc = updateCrc(crc, bytes);
    await sink(bytes);
  };
  const end = start + entry.compressedSize;
  if (entry.method === METHOD_STORED) {
    await copyRange(reader, start, end, verifyingSink);
  } else {
    const inflatingSink = createInflatingSink(entry, verifyingSink);
    await copyRange(reader, start, end, inflatingSink, DEFLATED_CHUNK_SIZE);
  }
  if (size !== entry.size || crc !== entry.crc) {
    throw new ZipError('malformed', `entry ${entry.name} does not match its size and CRC-32`);
  }
}
