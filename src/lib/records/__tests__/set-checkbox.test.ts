import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { RecordConflictError } from '../errors';
import { setBodyCheckbox, setChecklistItemDone } from '../set-checkbox';
import type { OpenRecord } from '../types';
import { createItems, createOpenRecord, getOpenRecord, updateRecord } from './record-helpers';

const BODY = '- [ ] tent\n- [ ] tent';

let context: TestContext;
let record: OpenRecord;
beforeEach(async () => {
  context = await createTestContext();
  record = await createOpenRecord(context, {
    body: BODY,
    checklistItems: createItems('map', 'map'),
  });
});

const tickBody = (offset: number) =>
  setBodyCheckbox(context, { recordId: record.id, displayedBody: BODY, offset, isChecked: true });

it('ticks only the given checklist row', async () => {
  await setChecklistItemDone(context, { recordId: record.id, itemId: 'item-1', done: true });
  const { checklistItems } = await getOpenRecord(context, record.id);
  expect(checklistItems.map((item) => item.done)).toEqual([false, true]);
});

it('increases updatedAt', async () => {
  await tickBody(3);
  const { updatedAt } = await getOpenRecord(context, record.id);
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(record.updatedAt));
});

it('applies two quick ticks that both started from the same body', async () => {
  await Promise.all([tickBody(3), tickBody(14)]);
  expect((await getOpenRecord(context, record.id)).body).toBe('- [x] tent\n- [x] tent');
});

it('refuses a tick on a body that was edited meanwhile', async () => {
  await updateRecord(context, record, { body: '- [ ] rope' });
  await expect(tickBody(3)).rejects.toThrow(RecordConflictError);
});
