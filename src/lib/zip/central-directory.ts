// Only the central directory says where an entry ends. A reader that scans for signatures, as
// fflate's streaming one does, truncates an entry whose content contains one.
import type { FileReader } from '@/services/files';

import {
  fromDosTime,
  MAX_UINT16,
  MAX_UINT32,
  SIGNATURES,
  ZIP64_EXTRA_ID,
  ZipError,
} from './zip-format';

const END_LENGTH = 22;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
const CENTRAL_HEADER_LENGTH = 46;
const MAX_DIRECTORY_SIZE = 128 * 2 ** 20;
const FLAG_ENCRYPTED = 1;

export interface ZipEntry {
  /** Untrusted text: never use it as a path. */
  name: string;
  /** The inflated size. Reading the entry never yields more. */
  size: number;
  modifiedAt: number;
  compressedSize: number;
  method: number;
  crc: number;
  isEncrypted: boolean;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export function assertRange(offset: number, length: number, end: number): void {
  if (offset + length > end) {
    throw new ZipError('malformed', `${length} bytes at offset ${offset} exceed end ${end}`);
  }
}

export function assertSignature(view: DataView, offset: number, signature: number): void {
  if (view.getUint32(offset, true) !== signature) {
    throw new ZipError('malformed', `signature 0x${signature.toString(16)} is missing`);
  }
}

export async function readView(
  reader: FileReader,
  offset: number,
  length: number,
): Promise<DataView> {
  assertRange(offset, length, reader.size);
  const bytes = await reader.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** The end record is followed by a comment of up to 65,535 bytes, so it is found from the back. */
function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_LENGTH; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== SIGNATURES.end) continue;
    const commentLength = tail.getUint16(offset + 20, true);
    if (offset + END_LENGTH + commentLength <= tail.byteLength) return offset;
  }
  throw new ZipError('malformed', 'end of central directory record is missing');
}

async function locateDirectory(reader: FileReader): Promise<DirectoryLocation> {
  const tailLength = Math.min(reader.size, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_UINT16);
  const tail = await readView(reader, reader.size - tailLength, tailLength);
  const endOffset = findEndRecord(tail);

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== SIGNATURES.zip64Locator) {
    return {
      entryCount: tail.getUint16(endOffset + 10, true),
      size: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const zip64End = await readView(reader, getUint64(tail, locatorOffset + 8), ZIP64_END_LENGTH);
  assertSignature(zip64End, 0, SIGNATURES.zip64End);
  return {
    entryCount: getUint64(zip64End, 32),
    size: getUint64(zip64End, 40),
    offset: getUint64(zip64End, 48),
  };
}

/** Replaces the fields of `entry` that overflowed with their values in the zip64 extra field. */
function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_ID) continue;
    let valueOffset = offset + 4;
    for (const field of ['size', 'compressedSize', 'headerOffset'] as const) {
      if (entry[field] !== MAX_UINT32) continue;
      assertRange(valueOffset, 8, end);
      entry[field] = getUint64(view, valueOffset);
      valueOffset += 8;
    }
  }
}

function parseDirectory(view: DataView): ZipEntry[] {
  // macOS writes UTF-8 names without setting the UTF-8 flag, so the flag is ignored.
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    assertRange(offset, CENTRAL_HEADER_LENGTH, view.byteLength);
    assertSignature(view, offset, SIGNATURES.centralHeader);
    const nameOffset = offset + CENTRAL_HEADER_LENGTH;
    const nameLength = view.getUint16(offset + 28, true);
    const extraEnd = nameOffset + nameLength + view.getUint16(offset + 30, true);
    assertRange(nameOffset, extraEnd - nameOffset, view.byteLength);

    const entry: ZipEntry = {
      name: decoder.decode(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength)),
      isEncrypted: (view.getUint16(offset + 8, true) & FLAG_ENCRYPTED) !== 0,
      method: view.getUint16(offset + 10, true),
      modifiedAt: fromDosTime(view.getUint32(offset + 12, true)),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Extra(entry, view, nameOffset + nameLength, extraEnd);
    entries.push(entry);
    const commentLength = view.getUint16(offset + 32, true);
    offset = extraEnd + commentLength;
  }
  return entries;
}

function assertEntryCount(entryCount: number, maxEntryCount: number): void {
  if (entryCount > maxEntryCount) {
    throw new ZipError('tooManyEntries', `entry count ${entryCount} exceeds ${maxEntryCount}`);
  }
}

/** Returns the files of a zip, without its directories. Rejects with `ZipError`. */
export async function listZipEntries(
  reader: FileReader,
  maxEntryCount: number,
): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await locateDirectory(reader);
  assertEntryCount(entryCount, maxEntryCount);
  assertRange(offset, size, reader.size);
  if (size > MAX_DIRECTORY_SIZE) {
    throw new ZipError('tooManyEntries', `directory size ${size} exceeds ${MAX_DIRECTORY_SIZE}`);
  }
  // Writers without zip64 let the count wrap at 65,536, so the size decides where the list ends.
  const entries = parseDirectory(await readView(reader, offset, size));
  assertEntryCount(entries.length, maxEntryCount);
  return entries.filter((entry) => !entry.name.endsWith('/'));
}
