import { strFromU8, strToU8, unzipSync } from 'fflate';

import { createExport, getExportCounts } from '@/lib/export/create-export';
import { deleteRecord } from '@/lib/records/delete-record';
import type { AttachmentContent } from '@/lib/records/types';
import { TransferCancelledError } from '@/lib/transfer/transfer-monitor';

import type { TestContext } from '../../../../dev/node/create-test-context';
import { createContextWith, exportFile } from './export-helpers';

const VOICE_MEMO: AttachmentContent = {
  id: 'voice-id',
  kind: 'audio',
  filePath: 'attachments/voice.m4a',
  thumbnailPath: null,
  mimeType: 'audio/mp4',
  bytes: 5,
  durationSec: 42,
  width: null,
  height: null,
  createdAt: '2026-03-17T12:00:00.000Z',
};
const SEALED_CAPSULE = {
  type: 'capsule' as const,
  title: 'For later',
  body: 'Secret',
  releaseAt: '2040-01-01T00:00:00.000Z',
  attachments: [VOICE_MEMO],
};

async function exportTexts(context: TestContext): Promise<Record<string, string>> {
  const entries = Object.entries(unzipSync((await exportFile(context)).bytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

describe('createExport', () => {
  it('writes front matter, the checklist and the text', async () => {
    const context = await createContextWith([
      {
        type: 'todo',
        title: 'Groceries',
        body: 'For #dinner',
        checklistItems: [
          { id: 'row-1', text: 'Eggs', done: true },
          { id: 'row-2', text: 'Rice', done: false },
        ],
      },
    ]);

    const text = (await exportTexts(context))['2026-03-17 Groceries.md'];

    expect(text).toMatch(/^---\ntitle: "Groceries"\ntype: todo\ndate: 2026-03-1/);
    expect(text).toMatch(/\n---\n\n- \[x\] Eggs\n- \[ \] Rice\n\n<!-- text -->\nFor #dinner\n$/);
  });

  it('links an attachment by its relative path', async () => {
    const context = await createContextWith([{ title: 'Song', attachments: [VOICE_MEMO] }]);
    await context.services.files.writeBytes(VOICE_MEMO.filePath, strToU8('audio'));

    expect(await exportTexts(context)).toEqual({
      '2026-03-17 Song.md': expect.stringContaining(
        '[Voice memo, 0:42](attachments/2026-03-17-voice-1.m4a)',
      ),
      'attachments/2026-03-17-voice-1.m4a': 'audio',
    });
  });

  it.each([
    [{ title: '../a\\b: <c>?.' }, '2026-03-17 a b c.md'],
    [{ title: '🙂' }, '2026-03-17 Memo.md'],
    [{ title: '読'.repeat(120) }, `2026-03-17 ${'読'.repeat(60)}.md`],
    [{ body: '\n- [x] First line\nSecond' }, '2026-03-17 First line.md'],
  ])('names the file of %j safely', async (record, expectedName) => {
    const context = await createContextWith([record]);

    expect(Object.keys(await exportTexts(context))).toEqual([expectedName]);
  });

  it('numbers names that differ only in case or normalization', async () => {
    const context = await createContextWith([{ title: 'Café' }, { title: 'CAFE\u0301' }]);

    expect(Object.keys(await exportTexts(context))).toEqual([
      '2026-03-17 Café.md',
      '2026-03-17 CAFÉ.2.md',
    ]);
  });

  it('writes nothing of a sealed capsule', async () => {
    const context = await createContextWith([SEALED_CAPSULE]);
    await context.services.files.writeBytes(VOICE_MEMO.filePath, strToU8('audio'));

    expect(await exportTexts(context)).toEqual({});
  });

  it('counts a sealed capsule apart, without its attachments', async () => {
    const context = await createContextWith([SEALED_CAPSULE, { body: 'Open' }]);
    const expectedCounts = { recordCount: 1, sealedCount: 1, photoCount: 0, audioCount: 0 };

    expect(await getExportCounts(context)).toEqual(expectedCounts);
    expect(await createExport(context)).toMatchObject(expectedCounts);
  });

  it('counts an attachment whose file is missing', async () => {
    const context = await createContextWith([{ attachments: [VOICE_MEMO] }]);

    expect(await createExport(context)).toMatchObject({ audioCount: 0, missingFileCount: 1 });
  });

  it('includes the file of a record that is deleted after the snapshot', async () => {
    const context = await createContextWith([{ id: 'memo', attachments: [VOICE_MEMO] }]);
    const { files } = context.services;
    await files.writeBytes(VOICE_MEMO.filePath, strToU8('sound'));
    jest.spyOn(files, 'getSize').mockImplementationOnce(async (path) => {
      await deleteRecord(context, 'memo');
      return files.getSize(path);
    });

    expect(await createExport(context)).toMatchObject({ audioCount: 1, missingFileCount: 0 });
  });

  it('leaves no file when cancelled', async () => {
    const context = await createContextWith([{ body: 'Open' }]);

    await expect(createExport(context, { signal: AbortSignal.abort() })).rejects.toThrow(
      TransferCancelledError,
    );
    expect(await context.services.files.list('temporary/export')).toEqual([]);
  });
});
