import { listDrafts, storeDraft } from '@/lib/records/drafts';
import { startNewRecord } from '@/lib/records/start-edit';
import type { RecordContent } from '@/lib/records/types';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { excludeFromRecovery, recoverPendingPhotos } from '../pending-photos';
import { createPhoto, createPhotoFile, UNREADABLE_FILE } from './capture-helpers';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function createDraft(fields: Partial<RecordContent>): Promise<string> {
  const { edit } = startNewRecord(context, 'idea');
  await storeDraft(context, { ...edit, content: { ...edit.content, ...fields } });
  context.services.clock.advance(1000);
  return edit.recordId;
}

async function recoverOnePhoto(): Promise<void> {
  context.services.photos.pendingFiles.push(await createPhotoFile());
  await recoverPendingPhotos(context);
}

async function summarizeDrafts(): Promise<[type: string, title: string, photoCount: number][]> {
  const drafts = await listDrafts(context);
  return drafts.map(({ content }) => [content.type, content.title, content.attachments.length]);
}

it('adds the photo to the most recent draft', async () => {
  await createDraft({ title: 'Older' });
  await createDraft({ title: 'Newer', attachments: [await createPhoto(context)] });
  await recoverOnePhoto();
  expect(await summarizeDrafts()).toEqual([
    ['idea', 'Newer', 2],
    ['idea', 'Older', 0],
  ]);
});

it('creates a memo draft if there is no draft', async () => {
  await recoverOnePhoto();
  expect(await summarizeDrafts()).toEqual([['memo', '', 1]]);
});

it('creates a memo draft if the most recent draft has 10 photos', async () => {
  await createDraft({ attachments: new Array(10).fill(await createPhoto(context)) });
  await recoverOnePhoto();
  expect(await summarizeDrafts()).toEqual([
    ['memo', '', 1],
    ['idea', '', 10],
  ]);
});

it('creates a memo draft if the most recent draft is open in the Editor', async () => {
  excludeFromRecovery(await createDraft({ title: 'Open' }));
  await recoverOnePhoto();
  expect(await summarizeDrafts()).toEqual([
    ['memo', '', 1],
    ['idea', 'Open', 0],
  ]);
});

it('announces the draft', async () => {
  const listener = jest.fn();
  context.changes.addListener(listener);
  await recoverOnePhoto();
  expect(listener).toHaveBeenCalledWith({ cause: 'draft' });
});

it('creates no draft without a pending photo', async () => {
  await recoverPendingPhotos(context);
  expect(await listDrafts(context)).toEqual([]);
});

it('names an unreadable photo', async () => {
  context.services.photos.pendingFiles.push(UNREADABLE_FILE);
  expect(await recoverPendingPhotos(context)).toEqual({
    photoCount: 0,
    notices: [{ code: 'photosUnreadable', names: ['damaged.jpg'] }],
  });
});
