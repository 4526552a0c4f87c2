import { removeOrphanFiles } from '@/lib/attachments/attachment-files';

import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../../../dev/node/create-test-context';
import { deleteRecord } from '../delete-record';
import { listDrafts } from '../drafts';
import { EditSession } from '../edit-session';
import { RecordSealedError } from '../errors';
import { startDuplicate, startNewRecord, startRecordEdit } from '../start-edit';
import type { OpenRecord, RecordContent } from '../types';
import {
  createAttachment,
  createItems,
  createOpenRecord,
  createRecord,
  DAY_MS,
  getOpenRecord,
  getTimeFromNow,
  listTitles,
  updateRecord,
} from './record-helpers';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

describe('a session for a new record', () => {
  let session: EditSession;
  let blankContent: RecordContent;
  let content: RecordContent;
  beforeEach(() => {
    const start = startNewRecord(context, 'todo');
    session = new EditSession(context, start);
    blankContent = start.edit.content;
    content = { ...blankContent, title: 'Plans' };
  });

  it('does not count a blank row as a change', () => {
    expect(session.hasChanges({ ...blankContent, checklistItems: createItems('', ' ') })).toBe(
      false,
    );
  });

  it('has its draft and the draft’s files at the next launch', async () => {
    const attachments = [await createAttachment(context)];
    await session.updateDraft({ ...content, attachments });
    const nextLaunch = await restartTestContext(context);
    await removeOrphanFiles(nextLaunch);
    expect(await listDrafts(nextLaunch)).toMatchObject([{ content: { title: 'Plans' } }]);
    expect(await nextLaunch.services.files.list('attachments')).toEqual([attachments[0]!.filePath]);
  });

  it('removes the draft when the changes are undone', async () => {
    await session.updateDraft(content);
    await session.updateDraft(blankContent);
    expect(await listDrafts(context)).toEqual([]);
  });

  it('stores no draft during or after its save', async () => {
    await session.updateDraft(content);
    await Promise.all([session.save(content), session.updateDraft(content)]);
    await session.updateDraft(content);
    expect(await listDrafts(context)).toEqual([]);
  });

  it('makes one record of two simultaneous saves', async () => {
    await Promise.all([session.save(content), session.save(content)]);
    expect(await listTitles(context)).toEqual(['Plans']);
  });
});

it('continues the draft when its record is edited', async () => {
  const { id } = await createRecord(context, { title: 'Plans' });
  const start = await startRecordEdit(context, id);
  await new EditSession(context, start).updateDraft({ ...start.edit.content, title: 'Draft' });
  expect((await startRecordEdit(context, id)).edit.content.title).toBe('Draft');
});

it('saves as a new record, with its files, after PC Link deleted the original', async () => {
  const { id } = await createRecord(context, { attachments: [await createAttachment(context)] });
  const start = await startRecordEdit(context, id);
  const session = new EditSession(context, start);
  const content = { ...start.edit.content, title: 'Mine' };
  await session.updateDraft(content);
  await deleteRecord(context, id, { shouldKeepDraft: true });

  const copy = await session.detachAsCopy(content);
  await session.save(copy);
  expect(await listTitles(context)).toEqual(['Mine']);
  expect(await context.services.files.list('attachments')).toEqual([copy.attachments[0]!.filePath]);
});

it('starts a record on the given day at the current time of day', () => {
  const { eventAt } = startNewRecord(context, 'memo', '2027-05-01').edit.content;
  expect(new Date(eventAt)).toEqual(new Date(2027, 4, 1, 10));
});

it('duplicates to now, with the same duration, no reminder and unticked rows', async () => {
  const { id } = await createRecord(context, {
    type: 'schedule',
    eventAt: getTimeFromNow(context, 2 * DAY_MS),
    endAt: getTimeFromNow(context, 3 * DAY_MS),
    reminderOffsetMin: 10,
    checklistItems: [{ id: 'tent', text: 'tent', done: true }],
  });
  expect((await startDuplicate(context, id)).edit.content).toMatchObject({
    eventAt: getTimeFromNow(context, 0),
    endAt: getTimeFromNow(context, DAY_MS),
    reminderOffsetMin: null,
    checklistItems: [{ text: 'tent', done: false }],
  });
});

describe('a session whose record changes before it has a draft', () => {
  let record: OpenRecord;
  let session: EditSession;
  let content: RecordContent;
  const listFiles = () => context.services.files.list('attachments');

  beforeEach(async () => {
    record = await createOpenRecord(context, { attachments: [await createAttachment(context)] });
    const start = await startRecordEdit(context, record.id);
    session = new EditSession(context, start);
    content = { ...start.edit.content, title: 'Mine' };
  });

  it('saves its version with a file that the other version removed', async () => {
    await updateRecord(context, record, { title: 'PC', attachments: [] });
    session.rebaseOnto(await getOpenRecord(context, record.id));
    await session.save(content);
    expect(await listFiles()).toEqual([record.attachments[0]!.filePath]);
  });

  it('saves a copy with the files of the deleted record', async () => {
    await deleteRecord(context, record.id, { shouldKeepDraft: true });
    const copy = await session.detachAsCopy(content);
    await session.save(copy);
    expect(await listFiles()).toEqual([copy.attachments[0]!.filePath]);
  });

  it('removes the files of the deleted record when it is discarded', async () => {
    await deleteRecord(context, record.id, { shouldKeepDraft: true });
    await session.discard();
    expect(await listFiles()).toEqual([]);
  });
});

describe('the draft of an opened capsule that PC Link seals again', () => {
  let recordId: string;

  beforeEach(async () => {
    const releaseAt = getTimeFromNow(context, DAY_MS);
    recordId = (await createRecord(context, { type: 'capsule', body: 'secret', releaseAt })).id;
    context.services.clock.advance(DAY_MS);
    const start = await startRecordEdit(context, recordId);
    await new EditSession(context, start).suspend({ ...start.edit.content, title: 'Typed' });
    await updateRecord(context, await getOpenRecord(context, recordId), {
      releaseAt: getTimeFromNow(context, DAY_MS),
    });
  });

  it('cannot be opened', async () => {
    await expect(startRecordEdit(context, recordId)).rejects.toThrow(RecordSealedError);
  });

  it('is offered again at the release', async () => {
    context.services.clock.advance(DAY_MS);
    expect(await listDrafts(context)).toMatchObject([{ content: { title: 'Typed' } }]);
  });
});
