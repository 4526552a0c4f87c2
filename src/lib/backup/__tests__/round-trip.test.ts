import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { MOODS, RECORD_TYPES, REMINDER_OFFSETS_MIN } from '@/lib/records/types';

import { createTestImage } from '../../../../dev/node/create-test-image';
import { generateRecords } from '../../../../dev/sample-data/generate-records';
import {
  createBackupBytes,
  createPhone,
  readData,
  restoreBytes,
  type TestRecord,
} from './test-helpers';

const timeArbitrary = fc
  .date({ min: new Date('1000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(fc.string({ maxLength }), fc.string({ unit: 'binary', maxLength }));
}

const recordArbitrary: fc.Arbitrary<TestRecord> = fc.record({
  type: fc.constantFrom(...RECORD_TYPES),
  title: createTextArbitrary(120),
  body: createTextArbitrary(2000),
  eventAt: timeArbitrary,
  endAt: fc.option(timeArbitrary),
  createdAt: timeArbitrary,
  updatedAt: timeArbitrary,
  releaseAt: fc.option(timeArbitrary),
  mood: fc.option(fc.constantFrom(...MOODS)),
  reminderOffsetMin: fc.option(fc.constantFrom(...REMINDER_OFFSETS_MIN)),
  checklistItems: fc.array(
    fc.record({ id: fc.uuid(), text: createTextArbitrary(500), done: fc.boolean() }),
  ),
  files: fc.array(
    fc.record({ kind: fc.constantFrom('photo', 'audio'), content: fc.uint8Array() }),
    {
      maxLength: 2,
    },
  ),
});

async function expectRoundTrip(records: TestRecord[]): Promise<void> {
  const [source, target] = [await createPhone(records), await createPhone()];

  await restoreBytes(target, await createBackupBytes(source));

  expect(await readData(target)).toEqual(await readData(source));
}

describe('a round trip', () => {
  it('keeps an attachment that contains zip signatures', () => {
    const signatures = 'PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 PK\x06\x06 PK\x06\x07 ';
    return expectRoundTrip([{ files: [{ content: strToU8(signatures.repeat(20_000)) }] }]);
  });

  it('keeps the bytes of a photo', async () => {
    const content = await createTestImage(3000, 2000);
    await expectRoundTrip([{ files: [{ kind: 'photo', content }] }]);
  });

  it('keeps a body at the limit, whose characters span read chunks', () => {
    return expectRoundTrip([{ body: '😀'.repeat(100_000) }, { body: '北'.repeat(100_000) }]);
  });

  it('keeps a generated history of many pages', () => {
    return expectRoundTrip([...generateRecords(650, Date.parse('2027-03-17'))]);
  });

  it('keeps seeded random records', () => {
    const recordsArbitrary = fc.array(recordArbitrary, { maxLength: 25, size: 'max' });
    return fc.assert(fc.asyncProperty(recordsArbitrary, expectRoundTrip), { seed: 6, numRuns: 12 });
  });
});
