// What the reader and the writer share of PKWARE's APPNOTE.TXT. All integers are little-endian.

export const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  centralHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
};

export const METHOD_STORED = 0;
export const ZIP64_EXTRA_ID = 1;

/** A field that holds its maximum has its real value in a zip64 structure. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export class ZipError extends Error {
  constructor(
    readonly code: 'malformed' | 'encrypted' | 'unsupported' | 'tooManyEntries' | 'entryTooLarge',
    message: string,
  ) {
    super(message);
  }
}

/** Returns the local time in MS-DOS form: the date in the high 16 bits. Years are 1980 to 2107. */
export function toDosTime(timestamp: number): number {
  const time = new Date(timestamp);
  const yearOffset = Math.min(Math.max(time.getFullYear() - 1980, 0), 127);
  const dateBits = (yearOffset << 9) | ((time.getMonth() + 1) << 5) | time.getDate();
  const timeBits = (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1);
  return dateBits * 0x10000 + timeBits;
}

export function fromDosTime(dosTime: number): number {
  const getBits = (shift: number, bitCount: number): number =>
    (dosTime >>> shift) & ((1 << bitCount) - 1);
  return new Date(
    1980 + getBits(25, 7),
    getBits(21, 4) - 1,
    getBits(16, 5),
    getBits(11, 5),
    getBits(5, 6),
    getBits(0, 5) * 2,
  ).getTime();
}
