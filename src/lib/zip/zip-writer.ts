import type { ByteSink } from '@/lib/byte-streams';
import { splitIntoChunks } from '@/lib/split';

import { updateCrc } from './update-crc';
import {
  MAX_UINT16,
  MAX_UINT32,
  METHOD_STORED,
  SIGNATURES,
  toDosTime,
  ZIP64_EXTRA_ID,
  ZipError,
} from './zip-format';

const VERSION_DEFAULT = 20;
const VERSION_ZIP64 = 45;
// Info-ZIP reads the names of an MS-DOS archive in a code page, whatever the UTF-8 flag says.
const MADE_BY_UNIX = (3 << 8) | VERSION_ZIP64;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 0x10000;
const FLAG_DATA_DESCRIPTOR = 1 << 3;
const FLAG_UTF8 = 1 << 11;

type Field = [byteCount: 2 | 4 | 8, value: number];

interface EntryHeader {
  name: Uint8Array;
  flags: number;
  dosTime: number;
  crc: number;
  size: number;
}

function packFields(fields: Field[], ...suffixes: Uint8Array[]): Uint8Array {
  const lengths = [
    ...fields.map(([byteCount]) => byteCount),
    ...suffixes.map((suffix) => suffix.length),
  ];
  const bytes = new Uint8Array(lengths.reduce((sum, length) => sum + length, 0));
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const [byteCount, value] of fields) {
    if (byteCount === 2) view.setUint16(offset, value, true);
    else view.setUint32(offset, value % 2 ** 32, true);
    if (byteCount === 8) view.setUint32(offset + 4, Math.floor(value / 2 ** 32), true);
    offset += byteCount;
  }
  for (const suffix of suffixes) {
    bytes.set(suffix, offset);
    offset += suffix.length;
  }
  return bytes;
}

/** The fields that a local and a central header have in common. */
function getEntryFields(header: EntryHeader, extraLength: number): Field[] {
  return [
    [2, extraLength > 0 ? VERSION_ZIP64 : VERSION_DEFAULT],
    [2, header.flags],
    [2, METHOD_STORED],
    [4, header.dosTime],
    [4, header.crc],
    [4, header.size], // compressed
    [4, header.size],
    [2, header.name.length],
    [2, extraLength],
  ];
}

function packLocalHeader(header: EntryHeader): Uint8Array {
  return packFields([[4, SIGNATURES.localHeader], ...getEntryFields(header, 0)], header.name);
}

function packDataDescriptor({ crc, size }: EntryHeader): Uint8Array {
  return packFields([
    [4, SIGNATURES.dataDescriptor],
    [4, crc],
    [4, size], // compressed
    [4, size],
  ]);
}

function packCentralHeader(header: EntryHeader, headerOffset: number): Uint8Array {
  const zip64Fields: Field[] = [
    [2, ZIP64_EXTRA_ID],
    [2, 8], // length of the value
    [8, headerOffset],
  ];
  const extra = packFields(headerOffset >= MAX_UINT32 ? zip64Fields : []);
  const fields: Field[] = [
    [4, SIGNATURES.centralHeader],
    [2, MADE_BY_UNIX],
    ...getEntryFields(header, extra.length),
    [2, 0], // comment length
    [2, 0], // disk number
    [2, 0], // internal attributes
    [4, REGULAR_FILE_ATTRIBUTES],
    [4, Math.min(headerOffset, MAX_UINT32)],
  ];
  return packFields(fields, header.name, extra);
}

function packEndRecords(
  entryCount: number,
  directoryOffset: number,
  endOffset: number,
): Uint8Array {
  const directorySize = endOffset - directoryOffset;
  const zip64Fields: Field[] = [
    [4, SIGNATURES.zip64End],
    [8, 44], // length of the rest of this record
    [2, MADE_BY_UNIX],
    [2, VERSION_ZIP64],
    [8, 0], // two disk numbers
    [8, entryCount], // on this disk
    [8, entryCount],
    [8, directorySize],
    [8, directoryOffset],
    [4, SIGNATURES.zip64Locator],
    [4, 0], // disk number
    [8, endOffset],
    [4, 1], // disk count
  ];
  const needsZip64 = entryCount >= MAX_UINT16 || endOffset >= MAX_UINT32;
  return packFields([
    ...(needsZip64 ? zip64Fields : []),
    [4, SIGNATURES.end],
    [4, 0], // two disk numbers
    [2, Math.min(entryCount, MAX_UINT16)], // on this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, Math.min(directorySize, MAX_UINT32)],
    [4, Math.min(directoryOffset, MAX_UINT32)],
    [2, 0], // comment length
  ]);
}

function createEntryHeader(name: string, modifiedAt: number, flags: number): EntryHeader {
  const dosTime = toDosTime(modifiedAt);
  return { name: new TextEncoder().encode(name), flags, dosTime, crc: 0, size: 0 };
}

/**
 * Streams a zip to `sink`, one awaited entry at a time. Entries are stored: media does not shrink,
 * and deflating runs at about 1 MB/s without a JIT. Only the central directory stays in memory.
 */
export class ZipWriter {
  private readonly centralHeaders: Uint8Array[] = [];
  private offset = 0;

  constructor(private readonly sink: ByteSink) {}

  async addBytes(name: string, modifiedAt: number, bytes: Uint8Array): Promise<void> {
    const header = createEntryHeader(name, modifiedAt, FLAG_UTF8);
    header.crc = updateCrc(0, bytes);
    header.size = bytes.length;
    this.centralHeaders.push(packCentralHeader(header, this.offset));
    await this.writeBytes(packLocalHeader(header));
    await this.writeBytes(bytes);
  }

  /** Adds an entry of less than 4 GiB whose content `produce` writes. Returns its result. */
  async addStream<Result>(
    name: string,
    modifiedAt: number,
    produce: (sink: ByteSink) => Promise<Result>,
  ): Promise<Result> {
    const header = createEntryHeader(name, modifiedAt, FLAG_UTF8 | FLAG_DATA_DESCRIPTOR);
    const headerOffset = this.offset;
    await this.writeBytes(packLocalHeader(header));
    const result = await produce(async (bytes) => {
      header.size += bytes.length;
      if (header.size >= MAX_UINT32) {
        throw new ZipError('entryTooLarge', `entry ${name} exceeds ${MAX_UINT32 - 1} bytes`);
      }
      header.crc = updateCrc(header.crc, bytes);
      await this.writeBytes(bytes);
    });
    await this.writeBytes(packDataDescriptor(header));
    this.centralHeaders.push(packCentralHeader(header, headerOffset));
    return result;
  }

  /** Writes the central directory. */
  async finish(): Promise<void> {
    const directoryOffset = this.offset;
    const entryCount = this.centralHeaders.length;
    const headersPerWrite = 1000;
    for (const headers of splitIntoChunks(this.centralHeaders, headersPerWrite)) {
      await this.writeBytes(packFields([], ...headers));
    }
    await this.writeBytes(packEndRecords(entryCount, directoryOffset, this.offset));
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    this.offset += bytes.length;
    if (bytes.length > 0) await this.sink(bytes);
  }
}
