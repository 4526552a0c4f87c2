import { MAX_IMPORT_RECORD_COUNT, MAX_TEXT_BYTES } from '@/lib/import/limits';
import { runImport } from '@/lib/import/run-import';
import { deleteRecord } from '@/lib/records/delete-record';
import { saveRecord } from '@/lib/records/save-record';
import { InsufficientSpaceError } from '@/lib/transfer/available-space';
import { TransferCancelledError } from '@/lib/transfer/transfer-monitor';

import { createTestContext } from '../../../../dev/node/create-test-context';
import { createTestImage } from '../../../../dev/node/create-test-image';
import { getNoticeNames, importFile, listRecords, previewFile } from './import-helpers';
import {
  createDaylioFile,
  createDayOneJson,
  createFile,
  createKeepJson,
  createZip,
  type TestFile,
} from './test-files';

const LATIN_1_TEXT = new Uint8Array([0x43, 0x61, 0x66, 0xe9, 0x21]);

async function createZipWithPhoto(): Promise<TestFile> {
  return createZip({ 'Walk.md': '![](a.jpg)', 'a.jpg': await createTestImage(30, 20) });
}

describe('importing again', () => {
  it.each([
    ['Day One', createFile('Journal.json', createDayOneJson({ text: 'Walk' }))],
    ['Daylio', createDaylioFile('2024-03-14,,,09:00,good,,,', '2024-03-14,,,09:00,good,,,')],
    ['Google Keep', createZip({ 'Keep/a.json': createKeepJson({ textContent: 'Walk' }) })],
    ['undated, long Markdown', createFile('Walk.md', 'Step. '.repeat(20_000))],
  ])('adds nothing for %s', async (_format, file) => {
    const { context, records } = await importFile(file);
    context.services.clock.advance(86_400_000);

    const second = await importFile(file, { context });

    expect(second.preview).toMatchObject({ recordCount: 0, existingCount: records.length });
    expect(second.records).toEqual(records);
  });

  it('adds only the new rows of a later export', async () => {
    const oldRow = '2024-03-14,,,09:00,good,walk,,';
    const { context } = await importFile(createDaylioFile(oldRow));

    const { result } = await importFile(createDaylioFile('2024-03-15,,,09:00,rad,,,', oldRow), {
      context,
    });

    expect(result.recordCount).toBe(1);
  });

  it('keeps an edit, even if the source is newer', async () => {
    const createJournal = (entry: object) => createFile('Journal.json', createDayOneJson(entry));
    const { context, records } = await importFile(createJournal({ text: 'Original' }));
    for (const record of records) {
      const content = { ...record, body: 'Edited' };
      await saveRecord(context, { recordId: record.id, baseUpdatedAt: record.updatedAt, content });
    }

    const newerJournal = createJournal({ text: 'Newer', modifiedDate: '2040-01-01T00:00:00Z' });
    const second = await importFile(newerJournal, { context });

    expect(second.records).toMatchObject([{ body: 'Edited' }]);
  });

  it('brings back a deleted record, and counts it in the preview', async () => {
    const file = createFile('Walk.md', 'Wet.');
    const { context, records } = await importFile(file);
    for (const record of records) await deleteRecord(context, record.id);

    const second = await importFile(file, { context });

    expect(second.preview.deletedCount).toBe(1);
    expect(second.records).toMatchObject([{ body: 'Wet.' }]);
  });
});

describe('runImport', () => {
  it('leaves no records and no files if the commit fails', async () => {
    const context = await createTestContext();
    const preview = await previewFile(await createZipWithPhoto(), { context });
    context.services.sqlFaults.setFault({ mode: 'fail', pattern: 'INSERT INTO attachments' });

    await expect(runImport(context, preview)).rejects.toThrow();

    expect(await listRecords(context)).toEqual([]);
    expect(await context.services.files.list('attachments')).toEqual([]);
  });

  it.each(['copyFiles', 'commit'])('leaves nothing if cancelled during %s', async (cancelStage) => {
    const context = await createTestContext();
    const preview = await previewFile(await createZipWithPhoto(), { context });
    const controller = new AbortController();

    const result = runImport(context, preview, {
      signal: controller.signal,
      onProgress: ({ stage }) => stage === cancelStage && controller.abort(),
    });

    await expect(result).rejects.toThrow(TransferCancelledError);
    expect(await listRecords(context)).toEqual([]);
    expect(await context.services.files.list('attachments')).toEqual([]);
  });

  it('refuses to start without enough storage', async () => {
    const context = await createTestContext();
    context.services.files.availableBytes = 1000;

    await expect(importFile(createFile('Walk.md', 'Wet.'), { context })).rejects.toThrow(
      InsufficientSpaceError,
    );
  });

  it('keeps the record of a photo that cannot be decoded, and names the photo', async () => {
    const file = createZip({ 'Walk.md': 'Wet. ![](a.jpg)', 'a.jpg': 'not an image' });

    const { records, result } = await importFile(file);

    expect(records).toMatchObject([{ body: 'Wet.', attachments: [{ thumbnailPath: null }] }]);
    expect(result.unreadablePaths).toEqual(['a.jpg']);
  });
});

describe('previewImport', () => {
  it('recognizes the format by content, whatever the name', async () => {
    const preview = await previewFile(createFile('download', createDayOneJson({ text: 'Walk' })));

    expect(preview.formats).toEqual(['dayOne']);
  });

  it('gives the date range, and counts only the attachments that have a file', async () => {
    const journal = createDayOneJson(
      { creationDate: '2023-05-04T09:30:00Z', photos: [{ md5: 'a' }, { md5: 'b' }] },
      { creationDate: '2019-01-02T03:04:00Z', audios: [{ md5: 'c' }] },
    );

    const file = createZip({ 'Journal.json': journal, 'photos/a.jpeg': 'a', 'audios/c.m4a': 'c' });

    expect(await previewFile(file)).toMatchObject({
      recordCount: 2,
      photoCount: 1,
      audioCount: 1,
      dateRange: { start: '2019-01-02T03:04:00.000Z', end: '2023-05-04T09:30:00.000Z' },
    });
  });

  it.each([
    ['emptyFile', createFile('note.md', '')],
    ['backupFile', createFile('a.nhb', '{"format":"nhb","version":1}\n\0')],
    ['notUtf8', createFile('note.txt', LATIN_1_TEXT)],
    ['notUtf8', createFile('daylio.csv', new Uint8Array(Buffer.from('\uFEFFmood', 'utf16le')))],
    ['notUtf8', createFile('note.txt', new Uint8Array(Buffer.from('Walk', 'utf16le')))],
    ['invalidJson', createFile('Journal.json', '{"entries": [{"te')],
    ['unknownFormat', createFile('settings.json', '{"theme": "dark"}')],
    ['unknownFormat', createFile('prices.csv', 'name,price\nTea,3')],
    ['unknownFormat', createFile('notes.enex', '<?xml version="1.0"?><en-export/>')],
    ['unknownFormat', createFile('photo.jpg', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]))],
    ['unknownFormat', createZip({ 'scan.pdf': '%PDF' })],
  ])('refuses case %# with the code %s', async (code, file) => {
    await expect(previewFile(file)).rejects.toMatchObject({ problem: { code } });
  });

  it('skips a file of a zip that is not UTF-8, and names it', async () => {
    const preview = await previewFile(createZip({ 'new.txt': 'Café', 'old.txt': LATIN_1_TEXT }));

    expect(preview.recordCount).toBe(1);
    expect(getNoticeNames(preview, 'notUtf8')).toEqual(['old.txt']);
  });

  it('refuses more text than the limit', async () => {
    const file = createFile('note.txt', new Uint8Array(MAX_TEXT_BYTES + 1).fill(0x61));

    await expect(previewFile(file)).rejects.toMatchObject({ problem: { code: 'tooMuchText' } });
  });

  it('refuses more entries than the limit', async () => {
    const entries = Array(MAX_IMPORT_RECORD_COUNT + 1).fill({
      creationDate: '2023-05-04T09:30:00Z',
    });

    await expect(
      previewFile(createFile('Journal.json', JSON.stringify({ entries }))),
    ).rejects.toMatchObject({ problem: { code: 'tooManyRecords' } });
  });
});
