import { listTimeline } from '@/lib/timeline/list-timeline';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { deleteRecord } from '../delete-record';
import { RecordSealedError } from '../errors';
import { listLabelCounts } from '../label-counts';
import { getRecord } from '../read-records';
import { createDefaultContent } from '../record-content';
import { setChecklistItemDone } from '../set-checkbox';
import { startDuplicate } from '../start-edit';
import { watchTimeChanges } from '../time-changes';
import type { StoredRecord } from '../types';
import {
  createAttachment,
  createItems,
  createRecord,
  getOpenRecord,
  getTimeFromNow,
  listTitles,
  MINUTE_MS,
  updateRecord,
} from './record-helpers';

const SEAL_MS = 10 * MINUTE_MS;

let context: TestContext;
let capsule: StoredRecord;
beforeEach(async () => {
  context = await createTestContext();
  capsule = await createRecord(context, {
    type: 'capsule',
    title: 'Letter',
    body: 'secret #secrettag @secretname https://secret.example.org',
    checklistItems: createItems('secret row'),
    attachments: [await createAttachment(context, 'secret-voice')],
    releaseAt: getTimeFromNow(context, SEAL_MS),
  });
});

describe('a sealed capsule', () => {
  it.each([
    ['the result of saving', () => capsule],
    ['the record', () => getRecord(context, capsule.id)],
    ['its card', async () => (await listTimeline(context)).records[0]],
  ])('has no content in %s', async (_name, read) => {
    const record = await read();
    expect(record).toMatchObject({ sealed: true, title: 'Letter' });
    expect(JSON.stringify(record)).not.toContain('secret');
  });

  it('is found by its title', async () => {
    expect(await listTitles(context, { query: 'lett' })).toEqual(['Letter']);
  });

  it.each([
    { query: 'secret' },
    { query: 'letter secret' },
    { query: 'letter', tag: 'secrettag' },
    { tag: 'secrettag' },
    { person: 'secretname' },
  ])('is not found by %j', async (filter) => {
    expect(await listTitles(context, filter)).toEqual([]);
  });

  it('adds no name to the list of people', async () => {
    expect(await listLabelCounts(context, { kind: 'person' })).toEqual([]);
  });

  it('does not raise the count of a tag that an open record has', async () => {
    await createRecord(context, { body: '#secrettag' });
    expect(await listLabelCounts(context, { kind: 'tag' })).toMatchObject([{ recordCount: 1 }]);
  });

  it.each([
    [
      'edited',
      () => updateRecord(context, { ...createDefaultContent('capsule', 0), ...capsule }, {}),
    ],
    ['duplicated', () => startDuplicate(context, capsule.id)],
    [
      'ticked',
      () => setChecklistItemDone(context, { recordId: capsule.id, itemId: 'item-0', done: true }),
    ],
  ])('cannot be %s', async (_name, change) => {
    await expect(change()).rejects.toThrow(RecordSealedError);
  });

  it('can be deleted', async () => {
    await deleteRecord(context, capsule.id);
    expect(await getRecord(context, capsule.id)).toBeNull();
  });

  it('causes a change event at its release', async () => {
    const listener = jest.fn();
    const stopWatching = watchTimeChanges(context);
    context.changes.addListener(listener);
    await new Promise(setImmediate);
    context.services.clock.advance(SEAL_MS);
    stopWatching();
    expect(listener).toHaveBeenCalledWith({ cause: 'time' });
  });
});

describe('a released capsule', () => {
  beforeEach(() => context.services.clock.advance(SEAL_MS));

  it.each([{ query: 'secret' }, { tag: 'secrettag' }])('is found by %j', async (filter) => {
    expect(await listTitles(context, filter)).toEqual(['Letter']);
  });

  it('can be edited with its past release time', async () => {
    const record = await getOpenRecord(context, capsule.id);
    expect(await updateRecord(context, record, { body: 'Read' })).toMatchObject({ body: 'Read' });
  });
});
