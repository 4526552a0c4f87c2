import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import { DaystrandDevice } from '../../../modules/daystrand-device';
import type { ExactAlarmPermission, NotificationPermission, Notifier } from '../notifier';

const CHANNEL_ID = 'reminders';
// On Android the library also lists notifications that it did not post, such as a group summary.
const FOREIGN_ID_PREFIX = 'expo-notifications://foreign_notifications';
const ANDROID_12_API_LEVEL = 31;

/** Returns the channel with the user's own settings, which creating it again does not reset. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and time capsules',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function getNotificationPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  }
  // Android 13 has the status `denied` before its first prompt, and keeps `granted` true when
  // notifications are turned off although the app holds the permission.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function getExactAlarmPermission(): ExactAlarmPermission {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return 'notRequired';
  return DaystrandDevice.canScheduleExactAlarms() ? 'granted' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, nothing appears in the foreground. Android shows no banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(recordId, fireAt, title, body) {
      if ((await getNotificationPermission()) !== 'granted') return null;
      return Notifications.scheduleNotificationAsync({
        identifier: recordId,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          // iOS truncates to whole seconds, which would announce a capsule that is still sealed.
          date: Math.ceil(fireAt.getTime() / 1000) * 1000,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(notificationId) {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async listDeliveredIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications
        .map((notification) => notification.request.identifier)
        .filter((identifier) => !identifier.startsWith(FOREIGN_ID_PREFIX));
    },

    permissionStatus: async () => ({
      notifications: await getNotificationPermission(),
      exactAlarms: getExactAlarmPermission(),
    }),

    async requestPermission(kind) {
      if (kind === 'notifications') {
        await ensureChannel();
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        });
      } else if (getExactAlarmPermission() === 'denied') {
        await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${appConfig.expo.android.package}`,
        });
      }
    },

    addResponseListener(listener) {
      function reportResponse(response: Notifications.NotificationResponse): void {
        // The library would otherwise return this response again to the next subscriber.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
