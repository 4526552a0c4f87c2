import { listTimeline } from '@/lib/timeline/list-timeline';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { getCardText } from '../display-names';
import type { RecordContent } from '../types';
import { createItems, createRecord } from './record-helpers';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

it.each<[Partial<RecordContent>, string, string]>([
  [{ title: 'Trip', body: 'Leave early' }, 'Trip', 'Leave early'],
  [{ body: '# **Bold** plans\nLeave early' }, 'Bold plans', 'Leave early'],
  [{ type: 'emotion', mood: 4, body: 'Quiet day' }, 'Good', 'Quiet day'],
  [{ type: 'capsule', body: 'Sealed' }, 'Time capsule', ''],
  [{ title: 'Trip', body: 'Leave early. #travel @sam' }, 'Trip', 'Leave early.'],
  [{ title: 'Trip', body: 'Leave with @sam' }, 'Trip', 'Leave with @sam'],
  [
    { title: 'Pack', checklistItems: createItems('Tent', 'Map', 'Hat') },
    'Pack',
    'Tent · Map · Hat',
  ],
])('shows %j on a card as %j and %j', async (fields, heading, excerpt) => {
  await createRecord(context, fields);
  const [card] = (await listTimeline(context)).records;
  expect(getCardText(card!)).toEqual({ heading, excerpt });
});
