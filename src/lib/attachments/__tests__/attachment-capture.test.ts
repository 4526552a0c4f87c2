import { EditSession } from '@/lib/records/edit-session';
import { saveRecord } from '@/lib/records/save-record';
import { startNewRecord, startRecordEdit } from '@/lib/records/start-edit';

import { listFilePaths } from '../attachment-files';
import {
  createPhotoFile,
  createTestCapture,
  listStoredFiles,
  UNREADABLE_FILE,
} from './capture-helpers';

describe('finish', () => {
  it('waits for the running recording and the photos in progress', async () => {
    const { capture, attachments, capturePhotos, startRecording } = await createTestCapture();
    await startRecording(2000);
    void capturePhotos([await createPhotoFile(), await createPhotoFile()]);
    expect(await capture.finish()).toBe(true);
    expect(attachments.map(({ kind }) => kind).sort()).toEqual(['audio', 'photo', 'photo']);
  });

  it('returns false if a photo that it waited for is unreadable', async () => {
    const { capture, capturePhotos } = await createTestCapture();
    void capturePhotos([UNREADABLE_FILE]);
    expect(await capture.finish()).toBe(false);
  });
});

describe('close', () => {
  it('leaves no file of the recording and the photos in progress', async () => {
    const { context, capture, capturePhotos, startRecording } = await createTestCapture();
    await startRecording(2000);
    void capturePhotos([await createPhotoFile(), await createPhotoFile()]);
    await capture.close();
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('removes a photo that arrived after the edit had ended', async () => {
    const { context, capture, capturePhotos } = await createTestCapture();
    await capturePhotos([await createPhotoFile()]);
    await capture.close();
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('keeps the files of the saved record', async () => {
    const { context, capture, attachments, capturePhotos } = await createTestCapture();
    await capturePhotos([await createPhotoFile()]);
    const { edit } = startNewRecord(context, 'memo');
    await saveRecord(context, { ...edit, content: { ...edit.content, attachments } });
    await capture.close();
    expect(await listStoredFiles(context)).toEqual(listFilePaths(attachments).sort());
  });
});

describe('discarding an edit', () => {
  it('leaves no file of a new attachment', async () => {
    const { context, attachments, capturePhotos } = await createTestCapture();
    const start = startNewRecord(context, 'memo');
    const session = new EditSession(context, start);
    await capturePhotos([await createPhotoFile()]);
    await session.updateDraft({ ...start.edit.content, attachments });
    await session.discard();
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('keeps the files of a saved attachment that it had removed', async () => {
    const { context, attachments, capturePhotos } = await createTestCapture();
    await capturePhotos([await createPhotoFile()]);
    const { edit } = startNewRecord(context, 'memo');
    await saveRecord(context, { ...edit, content: { ...edit.content, attachments } });

    const session = new EditSession(context, await startRecordEdit(context, edit.recordId));
    await session.updateDraft({ ...edit.content, attachments: [] });
    await session.discard();
    expect(await listStoredFiles(context)).toEqual(listFilePaths(attachments).sort());
  });
});
