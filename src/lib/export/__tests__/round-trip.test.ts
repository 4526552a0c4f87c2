import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { importPhoto } from '@/lib/attachments/import-photo';
import { importFile, listRecords } from '@/lib/import/__tests__/import-helpers';
import { createZip } from '@/lib/import/__tests__/test-files';
import {
  MOODS,
  RECORD_TYPES,
  REMINDER_OFFSETS_MIN,
  type AttachmentContent,
  type OpenRecord,
} from '@/lib/records/types';
import { mergeRecords } from '@/lib/transfer/commit-records';
import { TransferMonitor } from '@/lib/transfer/transfer-monitor';

import type { TestContext } from '../../../../dev/node/create-test-context';
import { createTestImage } from '../../../../dev/node/create-test-image';
import { createContextWith, exportFile } from './export-helpers';

// Text that means something in YAML, in Markdown, or in the exported file's own layout.
const SYNTAX_PIECES = [
  ...'\n\r\t "\'\\#:&;\uFEFF\u2028\u0085İ🙂',
  ...[
    '\n---\n',
    '\n<!-- text -->\n',
    '- [x] ',
    '```',
    '![](a.jpg)',
    '&#10;',
    'null',
    '#Tag',
    '@sam',
  ],
  ...['title: x', '\nfull_date,time,mood\n', '# '],
];
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_PIECES),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 5,
});
const pastTimeArbitrary = fc
  .date({ min: new Date('1000-01-02'), max: new Date('2027-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const recordArbitrary = fc.record({
  type: fc.constantFrom(...RECORD_TYPES),
  title: textArbitrary,
  body: fc.array(textArbitrary).map((texts) => texts.join('')),
  eventAt: pastTimeArbitrary,
  createdAt: pastTimeArbitrary,
  updatedAt: pastTimeArbitrary,
  endAt: fc.option(pastTimeArbitrary),
  releaseAt: pastTimeArbitrary,
  mood: fc.constantFrom(...MOODS),
  reminderOffsetMin: fc.option(fc.constantFrom(...REMINDER_OFFSETS_MIN)),
  checklistItems: fc.array(fc.record({ id: fc.uuid(), text: textArbitrary, done: fc.boolean() }), {
    maxLength: 3,
  }),
});

/** Replaces the paths, which are always fresh, with the audio's bytes. Photos are encoded again. */
async function listComparableRecords(context: TestContext): Promise<object[]> {
  const describeAttachment = async (attachment: AttachmentContent) => ({
    ...attachment,
    filePath: null,
    thumbnailPath: attachment.thumbnailPath !== null,
    bytes:
      attachment.kind === 'audio' && (await context.services.files.readBytes(attachment.filePath)),
  });
  return Promise.all(
    (await listRecords(context)).map(async (record: OpenRecord) => ({
      ...record,
      attachments: await Promise.all(record.attachments.map(describeAttachment)),
    })),
  );
}

async function exportEditedFile(context: TestContext, editText: (text: string) => string) {
  const entries = Object.entries(unzipSync((await exportFile(context)).bytes));
  return createZip(
    Object.fromEntries(entries.map(([name, bytes]) => [name, editText(strFromU8(bytes))])),
  );
}

describe('export followed by import', () => {
  it('gives the same records for any fields', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(recordArbitrary, { minLength: 10 }), async (records) => {
        const source = await createContextWith(records);

        const imported = await importFile(await exportFile(source));

        expect(imported.records).toEqual(await listRecords(source));
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  it('gives the same photos and voice memos, in order', async () => {
    const source = await createContextWith([{ id: 'template', body: 'Sea' }]);
    const { clock, files } = source.services;
    await files.writeBytes('temporary/sea.jpg', await createTestImage(300, 200));
    await files.writeBytes('attachments/waves.m4a', new Uint8Array([1, 2, 3]));
    const photo = await importPhoto(source, 'temporary/sea.jpg');
    const voiceMemo: AttachmentContent = {
      ...photo,
      ...{ id: 'voice-id', kind: 'audio', filePath: 'attachments/waves.m4a', thumbnailPath: null },
      ...{ mimeType: 'audio/mp4', bytes: 3, durationSec: 1.25, width: null, height: null },
    };
    const records = (await listRecords(source)).map((record) => ({
      ...record,
      id: 'with-files',
      attachments: [voiceMemo, photo],
    }));
    await mergeRecords(source, new TransferMonitor(clock), records, ['absent']);

    const { context } = await importFile(await exportFile(source));

    expect(await listComparableRecords(context)).toEqual(await listComparableRecords(source));
  });

  it('gives the same record at every limit', async () => {
    const source = await createContextWith([
      {
        title: '🙂'.repeat(120),
        body: '#tag '.repeat(20_000),
        checklistItems: Array.from({ length: 500 }, (_, index) => ({
          id: `row-${index}`,
          text: '\\'.repeat(500),
          done: false,
        })),
      },
    ]);

    const { records } = await importFile(await exportFile(source));

    expect(records).toEqual(await listRecords(source));
  });

  it('adds nothing to the phone that exported', async () => {
    const context = await createContextWith([{ body: 'Once' }]);

    const { preview } = await importFile(await exportFile(context), { context });

    expect(preview).toMatchObject({ recordCount: 0, existingCount: 1, noticeGroups: [] });
  });

  it('reads a row that was ticked in an editor that saves CRLF', async () => {
    const checklistItems = [{ id: 'row-1', text: 'Eggs', done: false }];
    const source = await createContextWith([{ type: 'todo', body: 'A\nB', checklistItems }]);
    const file = await exportEditedFile(source, (text) =>
      text.replace('[ ]', '[x]').replace(/\n/g, '\r\n'),
    );

    const { records } = await importFile(file);

    expect(records).toMatchObject([
      { body: 'A\nB', checklistItems: [{ id: 'row-1', done: true }] },
    ]);
  });
});
