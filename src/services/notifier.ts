/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `notRequired` on iOS and before Android 12. */
export type ExactAlarmPermission = 'granted' | 'denied' | 'notRequired';

export interface NotifierPermissions {
  notifications: NotificationPermission;
  exactAlarms: ExactAlarmPermission;
}

/** Local notifications. A notification's identifier is its record's id. */
export interface Notifier {
  /** Replaces the record's pending notification. Returns its id, or null without permission. */
  schedule(recordId: string, fireAt: Date, title: string, body: string): Promise<string | null>;
  /** Cancels the pending notification and removes the delivered one. */
  cancel(notificationId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Returns the notifications that have fired and are still on display. */
  listDeliveredIds(): Promise<string[]>;
  permissionStatus(): Promise<NotifierPermissions>;
  /** Shows the system prompt for notifications, or the system page for exact alarms. */
  requestPermission(kind: keyof NotifierPermissions): Promise<void>;
  /** Reports taps, starting with the one that launched the app. Returns an unsubscribe function. */
  addResponseListener(listener: (recordId: string) => void): () => void;
}
