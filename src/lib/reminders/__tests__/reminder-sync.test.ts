/** @jest-environment ./dev/jest/time-zone-environment.js */
import {
  createOpenRecord,
  createRecord,
  DAY_MS,
  getOpenRecord,
  getTimeFromNow,
  MINUTE_MS,
  updateRecord,
} from '@/lib/records/__tests__/record-helpers';
import { deleteRecord } from '@/lib/records/delete-record';
import type { RecordContent } from '@/lib/records/types';
import { updateSetting } from '@/lib/settings/settings';

import type { FakeNotifier } from '../../../../dev/fake-notifier';
import { setTimeZone } from '../../../../dev/jest/set-time-zone';
import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../../../dev/node/create-test-context';
import { requestPermissionIfNeeded } from '../reminder-permissions';
import { startReminderSync, type ReminderSync } from '../reminder-sync';

let context: TestContext;
let notifier: FakeNotifier;
let sync: ReminderSync;

async function launch(launchContext: TestContext) {
  context = launchContext;
  notifier = context.services.notifier;
  sync = startReminderSync(context);
  await sync.waitUntilIdle();
}

beforeEach(async () => launch(await createTestContext()));
afterEach(() => jest.restoreAllMocks());

async function createReminder(minuteCount: number, fields: Partial<RecordContent> = {}) {
  const eventAt = getTimeFromNow(context, minuteCount * MINUTE_MS);
  const record = await createOpenRecord(context, {
    title: 'Dentist',
    eventAt,
    reminderOffsetMin: 0,
    ...fields,
  });
  await sync.waitUntilIdle();
  return record;
}

async function listPending() {
  await sync.waitUntilIdle();
  return [...notifier.pending.values()];
}

const resume = () => context.changes.emit({ cause: 'time' });

it.each([0, 10, 60, 1440] as const)(
  'fires %i minutes before the event',
  async (reminderOffsetMin) => {
    await createReminder(2000, { reminderOffsetMin });
    const fireAt = context.services.clock.now() + (2000 - reminderOffsetMin) * MINUTE_MS;
    expect(await listPending()).toMatchObject([{ title: 'Dentist', fireAt }]);
  },
);

it('stores the notification id', async () => {
  const { id } = await createReminder(15);
  expect((await getOpenRecord(context, id)).notificationId).toBe(id);
});

it('shows the first line of a record without a title', async () => {
  await createReminder(15, { title: '', body: '**Call** the bank\nabout the card' });
  expect(await listPending()).toMatchObject([{ title: 'Call the bank' }]);
});

it('announces a capsule at its release, without its content', async () => {
  const releaseAt = getTimeFromNow(context, DAY_MS);
  await createRecord(context, { type: 'capsule', body: 'secret', releaseAt });
  expect(await listPending()).toMatchObject([
    { fireAt: Date.parse(releaseAt), title: 'Time capsule', body: 'Your time capsule has opened.' },
  ]);
});

it('shows only the type once app lock is on', async () => {
  await createReminder(15, { type: 'schedule' });
  await updateSetting(context, 'isAppLockEnabled', true);
  expect(await listPending()).toMatchObject([
    { title: 'Schedule', body: 'Unlock Daystrand to see it.' },
  ]);
});

it('reschedules after an edit', async () => {
  const eventAt = getTimeFromNow(context, DAY_MS);
  await updateRecord(context, await createReminder(15), { eventAt });
  expect(await listPending()).toMatchObject([{ fireAt: Date.parse(eventAt) }]);
});

it('schedules the newer version of a record that is saved while it is being scheduled', async () => {
  const record = await createOpenRecord(context, {
    title: 'Old',
    eventAt: getTimeFromNow(context, DAY_MS),
  });
  const schedule = notifier.schedule.bind(notifier);
  jest.spyOn(notifier, 'schedule').mockImplementationOnce(async (...parameters) => {
    await updateRecord(context, await getOpenRecord(context, record.id), { title: 'New' });
    return schedule(...parameters);
  });
  await updateRecord(context, record, { reminderOffsetMin: 0 });
  await sync.waitUntilIdle();
  expect(await listPending()).toMatchObject([{ title: 'New' }]);
});

it('cancels after a delete', async () => {
  await deleteRecord(context, (await createReminder(15)).id);
  expect(await listPending()).toEqual([]);
});

it('removes the delivered notification of a deleted record', async () => {
  const { id } = await createReminder(15);
  context.services.clock.advance(15 * MINUTE_MS);
  expect([...notifier.delivered.keys()]).toEqual([id]);
  await deleteRecord(context, id);
  await sync.waitUntilIdle();
  expect(notifier.delivered.size).toBe(0);
});

it('leaves other reminders alone', async () => {
  await createReminder(15);
  const schedule = jest.spyOn(notifier, 'schedule');
  const { id } = await createReminder(30);
  expect(schedule.mock.calls.map(([recordId]) => recordId)).toEqual([id]);
});

it('does not cancel an alarm that is late', async () => {
  await createReminder(15);
  context.services.clock.advanceWithoutTimers(20 * MINUTE_MS);
  resume();
  expect(await listPending()).toHaveLength(1);
});

it('schedules everything again at launch', async () => {
  await createReminder(15);
  const nextLaunch = await restartTestContext(context);
  const schedule = jest.spyOn(nextLaunch.services.notifier, 'schedule');
  await launch(nextLaunch);
  expect(schedule).toHaveBeenCalledTimes(1);
});

it('keeps the later reminders if the app is killed while it schedules them again', async () => {
  await createReminder(15);
  const { id } = await createReminder(30);
  const nextLaunch = await restartTestContext(context);
  const nextNotifier = nextLaunch.services.notifier;
  await new Promise((resolve) => {
    jest.spyOn(nextNotifier, 'schedule').mockImplementation(() => new Promise(() => resolve(null)));
    startReminderSync(nextLaunch);
  });
  expect([...nextNotifier.pending.keys()]).toContain(id);
});

it('keeps the alarm of a reminder that becomes due during the launch', async () => {
  const { id } = await createReminder(15);
  const nextLaunch = await restartTestContext(context);
  const { clock, notifier: nextNotifier } = nextLaunch.services;
  jest.spyOn(nextNotifier, 'listScheduledIds').mockImplementationOnce(async () => {
    clock.advanceWithoutTimers(15 * MINUTE_MS);
    return [id];
  });
  const cancel = jest.spyOn(nextNotifier, 'cancel');
  await launch(nextLaunch);
  expect(cancel).not.toHaveBeenCalled();
});

it('schedules although the delivered notifications cannot be listed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(notifier, 'listDeliveredIds').mockRejectedValue(new Error('service unavailable'));
  await createReminder(15);
  expect(await listPending()).toHaveLength(1);
});

it('names the local time of the event after a change of time zone', async () => {
  setTimeZone('UTC');
  await createReminder(0, { eventAt: '2027-06-01T09:30:00.000Z' });
  setTimeZone('Asia/Seoul');
  resume();
  expect(await listPending()).toMatchObject([{ body: 'Today · 18:30' }]);
});

it('saves when scheduling fails, and retries at the next launch', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  notifier.scheduleError = new Error('alarm service unavailable');
  const { id } = await createReminder(15);
  expect((await getOpenRecord(context, id)).notificationId).toBeNull();
  await launch(await restartTestContext(context));
  expect(await listPending()).toMatchObject([{ id }]);
});

it('schedules once a denied permission is granted', async () => {
  notifier.permissions.notifications = 'denied';
  await createReminder(15);
  expect(await listPending()).toEqual([]);
  notifier.permissions.notifications = 'granted';
  resume();
  expect(await listPending()).toHaveLength(1);
});

it('asks for permission only once there is a reminder', async () => {
  notifier.permissions.notifications = 'undetermined';
  await requestPermissionIfNeeded(context);
  expect(notifier.permissionRequests).toEqual([]);
  await createReminder(15);
  await requestPermissionIfNeeded(context);
  expect(notifier.permissionRequests).toEqual(['notifications']);
});

describe('with 70 reminders', () => {
  const listPendingMinutes = async () =>
    (await listPending()).map(({ title }) => Number(title)).sort((first, second) => first - second);
  const createRange = (first: number) => Array.from({ length: 60 }, (_, index) => first + index);

  beforeEach(async () => {
    for (let minute = 70; minute >= 1; minute -= 1)
      await createReminder(minute, { title: `${minute}` });
  });

  it('keeps the 60 soonest', async () => {
    expect(await listPendingMinutes()).toEqual(createRange(1));
  });

  it('refills as they fire', async () => {
    context.services.clock.advance(10 * MINUTE_MS);
    resume();
    expect(await listPendingMinutes()).toEqual(createRange(11));
  });
});
