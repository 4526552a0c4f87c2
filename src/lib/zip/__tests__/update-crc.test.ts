import CRC32 from 'crc-32';
import * as fc from 'fast-check';

import { updateCrc } from '../update-crc';

describe('updateCrc', () => {
  it('gives the standard check value', () => {
    expect(updateCrc(0, new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
  });

  it('agrees with crc-32 wherever the stream is split', () => {
    const bytesArbitrary = fc.uint8Array({ maxLength: 2000, size: 'max' });
    fc.assert(
      fc.property(bytesArbitrary, fc.nat(2000), (bytes, splitOffset) => {
        const firstCrc = updateCrc(0, bytes.subarray(0, splitOffset));

        expect(updateCrc(firstCrc, bytes.subarray(splitOffset))).toBe(CRC32.buf(bytes) >>> 0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
