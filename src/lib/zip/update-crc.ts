// The checksum is nearly all of a backup's time, because the cipher and the files are native.
// Without a JIT the cost is the number of array reads: crc-32 makes eight for every four bytes, and
// the loop here makes three.
import CRC32 from 'crc-32';

const WORD_SIZE = 4;
const TABLE_LENGTH = 2 ** 16;
const POLYNOMIAL = 0xedb88320;

/** What each value of a word's low and high 16 bits contributes to the next CRC register. */
let wordTables: { low: Int32Array; high: Int32Array } | undefined;

function shiftOutWord(word: number): number {
  let register = word;
  for (let bit = 0; bit < 32; bit += 1) register = (register >>> 1) ^ (register & 1 && POLYNOMIAL);
  return register;
}

/** CRC is linear, so the entries from 2^n up are the earlier ones XOR the entry for bit n. */
function createWordTable(bitOffset: number): Int32Array {
  const table = new Int32Array(TABLE_LENGTH);
  for (let bitValue = 1; bitValue < TABLE_LENGTH; bitValue *= 2) {
    const bitEntry = shiftOutWord(bitValue << bitOffset);
    for (let index = 0; index < bitValue; index += 1) {
      table[bitValue + index] = table[index]! ^ bitEntry;
    }
  }
  return table;
}

/** Returns the CRC-32 of a stream that continues with `bytes`. The CRC of an empty stream is 0. */
export function updateCrc(crc: number, bytes: Uint8Array): number {
  // A word view must be aligned. It is little-endian on every phone, as the CRC requires.
  if (bytes.byteOffset % WORD_SIZE !== 0) return CRC32.buf(bytes, crc) >>> 0;
  const wordCount = Math.floor(bytes.length / WORD_SIZE);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);

  wordTables ??= { low: createWordTable(0), high: createWordTable(16) };
  const { low, high } = wordTables;
  let register = ~crc;
  for (let index = 0; index < wordCount; index += 1) {
    register ^= words[index]!;
    register = low[register & 0xffff]! ^ high[register >>> 16]!;
  }
  return CRC32.buf(bytes.subarray(wordCount * WORD_SIZE), ~register) >>> 0;
}
