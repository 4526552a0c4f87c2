import { createEmitter } from '@/lib/emitter';
import type { Clock } from '@/services/clock';
import type { Notifier, NotifierPermissions } from '@/services/notifier';

export interface FakeNotification {
  /** The record's id. */
  id: string;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
  title: string;
  body: string;
}

/** The operating system's notification center, on a fake clock. */
export class FakeNotifier implements Notifier {
  readonly pending = new Map<string, FakeNotification>();
  /** The notifications on display: fired, and neither tapped, dismissed nor cancelled. */
  readonly delivered = new Map<string, FakeNotification>();
  /** Every notification that has fired, in order. */
  readonly fired: FakeNotification[] = [];
  /** Reports changes of `pending` and `delivered`, and answered prompts. */
  readonly changes = createEmitter<void>();

  permissions: NotifierPermissions = { notifications: 'granted', exactAlarms: 'notRequired' };
  /** The user's answer to `requestPermission`. */
  promptResponse: 'granted' | 'denied' = 'granted';
  readonly permissionRequests: (keyof NotifierPermissions)[] = [];
  /** While set, `schedule` rejects with it. */
  scheduleError: Error | null = null;

  private readonly timerCancellations = new Map<string, () => void>();
  private readonly responseListeners = new Set<(recordId: string) => void>();
  private launchRecordId: string | null = null;

  constructor(private readonly clock: Clock) {}

  async schedule(
    recordId: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<string | null> {
    if (this.scheduleError) throw this.scheduleError;
    if (this.permissions.notifications !== 'granted') return null;
    this.addPending({ id: recordId, fireAt: fireAt.getTime(), title, body });
    return recordId;
  }

  async cancel(notificationId: string): Promise<void> {
    this.removePending(notificationId);
    this.dismiss(notificationId);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  async listDeliveredIds(): Promise<string[]> {
    return [...this.delivered.keys()];
  }

  async permissionStatus(): Promise<NotifierPermissions> {
    return { ...this.permissions };
  }

  async requestPermission(kind: keyof NotifierPermissions): Promise<void> {
    this.permissionRequests.push(kind);
    const canChange =
      this.permissions[kind] === (kind === 'notifications' ? 'undetermined' : 'denied');
    if (canChange) this.permissions = { ...this.permissions, [kind]: this.promptResponse };
    this.changes.emit();
  }

  addResponseListener(listener: (recordId: string) => void): () => void {
    this.responseListeners.add(listener);
    const recordId = this.launchRecordId;
    this.launchRecordId = null;
    if (recordId !== null) listener(recordId);
    return () => void this.responseListeners.delete(listener);
  }

  /** Adds a request that outlived the app's process, whatever the permissions are now. */
  addPending(notification: FakeNotification): void {
    this.removePending(notification.id);
    this.pending.set(notification.id, notification);
    const cancelTimer = this.clock.setTimer(notification.fireAt, () => this.fire(notification));
    this.timerCancellations.set(notification.id, cancelTimer);
    this.changes.emit();
  }

  /** Without a response listener, this is a cold start: the first listener receives the tap. */
  tap(recordId: string): void {
    this.dismiss(recordId);
    if (this.responseListeners.size === 0) this.launchRecordId = recordId;
    this.responseListeners.forEach((listener) => listener(recordId));
  }

  dismiss(notificationId: string): void {
    this.delivered.delete(notificationId);
    this.changes.emit();
  }

  private fire(notification: FakeNotification): void {
    this.removePending(notification.id);
    if (this.permissions.notifications === 'granted') {
      this.fired.push(notification);
      this.delivered.set(notification.id, notification);
    }
    this.changes.emit();
  }

  private removePending(notificationId: string): void {
    this.timerCancellations.get(notificationId)?.();
    this.timerCancellations.delete(notificationId);
    this.pending.delete(notificationId);
  }
}
