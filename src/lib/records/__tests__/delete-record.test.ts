import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { deleteRecord } from '../delete-record';
import { storeDraft } from '../drafts';
import { listLabelCounts } from '../label-counts';
import {
  createAttachment,
  createItems,
  createOpenRecord,
  createRecord,
  getOpenRecord,
  updateRecord,
} from './record-helpers';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

function readAllStoredBytes() {
  const entries = readdirSync(context.services.directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map((file) => readFileSync(join(file.parentPath, file.name))));
}

it('leaves no word of the record, its earlier version or its draft on disk', async () => {
  const first = await createOpenRecord(context, { title: 'zebraone', body: '#zebratwo' });
  await updateRecord(context, first, { checklistItems: createItems('zebrathree') });
  const record = await getOpenRecord(context, first.id);
  await storeDraft(context, { recordId: record.id, baseUpdatedAt: null, content: record });
  expect(readAllStoredBytes().includes('zebra')).toBe(true);

  await deleteRecord(context, record.id);
  expect(readAllStoredBytes().includes('zebra')).toBe(false);
});

it('keeps the id', async () => {
  const { id } = await createRecord(context, { title: 'Plans' });
  await deleteRecord(context, id);
  expect(await context.database.query('SELECT * FROM deleted_records')).toEqual([{ id }]);
});

it('removes the attachment files', async () => {
  const { id } = await createRecord(context, { attachments: [await createAttachment(context)] });
  await deleteRecord(context, id);
  expect(await context.services.files.list('attachments')).toEqual([]);
});

it('lowers the tag counts', async () => {
  await createRecord(context, { body: '#shared' });
  const { id } = await createRecord(context, { body: '#shared #own' });
  await deleteRecord(context, id);
  expect(await listLabelCounts(context, { kind: 'tag' })).toEqual([
    { kind: 'tag', name: 'shared', recordCount: 1 },
  ]);
});
