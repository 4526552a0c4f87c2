import { startActivityAsync } from 'expo-intent-launcher';

import { DaystrandDevice } from '../../../../modules/daystrand-device';
import { createNotifier } from '../notifier';
import {
  AndroidImportance,
  notificationState,
  setNotificationHandler,
  tapNotification,
} from './mocks/expo-notifications';
import { Platform } from './mocks/react-native';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('./mocks/expo-notifications'));
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));
jest.mock('../../../../modules/daystrand-device', () => ({
  DaystrandDevice: { canScheduleExactAlarms: jest.fn() },
}));

const FIRE_TIME = Date.parse('2027-03-17T10:05:00Z');
const ANDROID_13_BEFORE_PROMPT = { status: 'denied', granted: false, canAskAgain: true };
const notifier = createNotifier();

const schedule = (fireTime = FIRE_TIME) =>
  notifier.schedule('record-1', new Date(fireTime), 'Dentist', 'In 10 minutes');

describe('scheduling', () => {
  it('uses the record id as identifier', async () => {
    expect(await schedule()).toBe('record-1');
    expect(await notifier.listScheduledIds()).toEqual(['record-1']);
  });

  it("replaces the record's pending notification", async () => {
    await schedule();
    await schedule(FIRE_TIME + 60_000);
    expect([...notificationState.fireTimes.values()]).toEqual([FIRE_TIME + 60_000]);
  });

  it('never fires early on iOS', async () => {
    Platform.OS = 'ios';
    await schedule(FIRE_TIME + 400);
    expect(notificationState.fireTimes.get('record-1')).toBe(FIRE_TIME + 1000);
  });

  it('returns null and schedules nothing without permission', async () => {
    notificationState.permission = ANDROID_13_BEFORE_PROMPT;
    expect(await schedule()).toBeNull();
    expect(await notifier.listScheduledIds()).toEqual([]);
  });

  it('cancels the pending and the delivered notification', async () => {
    await schedule();
    notificationState.deliveredIds.add('record-1');
    await notifier.cancel('record-1');
    expect([notificationState.fireTimes.size, notificationState.deliveredIds.size]).toEqual([0, 0]);
  });

  it('lists a delivered notification by its record id', async () => {
    notificationState.deliveredIds.add('record-1');
    expect(await notifier.listDeliveredIds()).toEqual(['record-1']);
  });

  it('does not list a notification that the library did not post', async () => {
    notificationState.deliveredIds.add('expo-notifications://foreign_notifications?tag=group&id=1');
    expect(await notifier.listDeliveredIds()).toEqual([]);
  });

  it('shows a banner with sound in the foreground', async () => {
    const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('permissions', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', ANDROID_13_BEFORE_PROMPT],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expectedPermission, permission) => {
    notificationState.permission = permission;
    expect((await notifier.permissionStatus()).notifications).toBe(expectedPermission);
  });

  it('is denied when the user has turned the channel off', async () => {
    notificationState.channels.set('reminders', { importance: AndroidImportance.NONE });
    expect((await notifier.permissionStatus()).notifications).toBe('denied');
  });

  it('creates the channel that Android 13 needs for its prompt', async () => {
    notificationState.permission = ANDROID_13_BEFORE_PROMPT;
    await notifier.requestPermission('notifications');
    expect((await notifier.permissionStatus()).notifications).toBe('granted');
  });

  it.each([
    ['notRequired', { OS: 'ios' }, false],
    ['notRequired', { Version: 30 }, true],
    ['granted', { Version: 31 }, true],
    ['denied', { Version: 31 }, false],
  ])('reports exact alarms as %s on %j', async (expectedPermission, platform, canSchedule) => {
    Object.assign(Platform, platform);
    jest.mocked(DaystrandDevice.canScheduleExactAlarms).mockReturnValue(canSchedule);
    expect((await notifier.permissionStatus()).exactAlarms).toBe(expectedPermission);
  });

  it("opens the app's own page for exact alarms", async () => {
    jest.mocked(DaystrandDevice.canScheduleExactAlarms).mockReturnValue(false);
    await notifier.requestPermission('exactAlarms');
    expect(startActivityAsync).toHaveBeenCalledWith('REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.daystrand',
    });
  });
});

describe('taps', () => {
  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    tapNotification('record-1');
    notifier.addResponseListener(listener);
    expect(listener.mock.calls).toEqual([['record-1']]);
  });

  it('reports repeated taps for the same record', () => {
    const listener = jest.fn();
    notifier.addResponseListener(listener);
    tapNotification('record-1');
    tapNotification('record-1');
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a reported tap to the next listener', () => {
    const nextListener = jest.fn();
    const removeListener = notifier.addResponseListener(jest.fn());
    tapNotification('record-1');
    removeListener();
    notifier.addResponseListener(nextListener);
    expect(nextListener).not.toHaveBeenCalled();
  });
});
