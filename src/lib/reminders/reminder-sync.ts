import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import { getSettings } from '@/lib/settings/settings';
import { createTaskQueue } from '@/lib/task-queue';

import { reconcileReminders } from './reconcile-reminders';

export interface ReminderSync {
  /** Resolves when the work for all changes so far is done. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

/** Reconciles reminders now and after every change event, one run at a time. */
export function startReminderSync(context: AppContext): ReminderSync {
  const { clock, notifier, system } = context.services;
  const enqueue = createTaskQueue();
  let isRunQueued = false;
  // Null at launch: a request that the system lists does not prove that its alarm exists.
  let appliedConditions: string | null = null;

  async function reconcile(): Promise<void> {
    isRunQueued = false;
    const { isAppLockEnabled } = await getSettings(context);
    // A notification's text holds the local time of its event.
    const timeFormat = [new Date(clock.now()).getTimezoneOffset(), system.getLocale()];
    const permissions = await notifier.permissionStatus();
    const conditions = JSON.stringify([isAppLockEnabled, permissions, timeFormat]);
    const shouldRescheduleAll = conditions !== appliedConditions;
    await reconcileReminders(context, { isAppLockEnabled, shouldRescheduleAll });
    appliedConditions = conditions;
  }

  function queueRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    enqueue(reconcile).catch((error: unknown) => logError('reminder reconciliation', error));
  }

  queueRun();
  const stop = context.changes.addListener(queueRun);
  return { stop, waitUntilIdle: () => enqueue(() => Promise.resolve()) };
}
