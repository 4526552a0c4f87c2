import { createTestContext } from '../../../../dev/node/create-test-context';
import { RecordConflictError } from '../errors';
import { getRecord } from '../read-records';
import { setBodyCheckbox, setChecklistItemDone } from '../set-checkbox';
import { createItems, createRecord, updateRecord } from './record-helpers';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const BODY = '- [ ] tent\n- [ ] tent';

let record;
beforeEach(async () => {
  record = await createRecord(context, { body: BODY, checklistItems: createItems('map', 'map') });
});

const tickBody = (offset) =>
  setBodyCheckbox(context, { recordId: record.id, displayedBody: BODY, offset, isChecked: true });

it('ticks only the given checklist row', async () => {
  await setChecklistItemDone(context, { recordId: record.id, itemId: 'item-1', done: true });
  const { checklistItems } = await getRecord(context, record.id);
  expect(checklistItems.map((item) => item.done)).toEqual([false, true]);
});

it('increases updatedAt', async () => {
  await tickBody(3);
  const { updatedAt } = await getRecord(context, record.id);
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(record.updatedAt));
});

it('applies two quick ticks that both started from the same body', async () => {
  await Promise.all([tickBody(3), tickBody(14)]);
  expect((await getRecord(context, record.id)).body).toBe('- [x] tent\n- [x] tent');
});

it('refuses a tick on a body that was edited meanwhile', async () => {
  await updateRecord(context, record, { body: '- [ ] rope' });
  await expect(tickBody(3)).rejects.toThrow(RecordConflictError);
});
