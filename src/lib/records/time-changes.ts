import type { AppContext } from '@/lib/app-context';
import { getDayEnd, toDayKey } from '@/lib/dates/local-days';
import { logError } from '@/lib/log-error';

/** Returns the next midnight, capsule release or reminder, whichever comes first. */
async function getNextChangeTime(context: AppContext, now: number): Promise<number> {
  const [row] = await context.database.query<{ notifyAt: number | null }>(
    'SELECT min(notify_at) AS notifyAt FROM records WHERE notify_at > ?',
    [now],
  );
  return Math.min(getDayEnd(toDayKey(now)), row?.notifyAt ?? Infinity);
}

/** Emits a change whenever time alone changes what queries return. Returns a stop function. */
export function watchTimeChanges(context: AppContext): () => void {
  const { clock, lifecycle } = context.services;
  const emitChange = (): void => context.changes.emit({ cause: 'time' });
  let cancelTimer: (() => void) | undefined;
  let isStopped = false;

  function resetTimer(): void {
    getNextChangeTime(context, clock.now()).then(
      (nextChangeTime) => {
        cancelTimer?.();
        if (!isStopped) cancelTimer = clock.setTimer(nextChangeTime, emitChange);
      },
      (error: unknown) => logError('query for the next time change', error),
    );
  }

  resetTimer();
  const removeChangeListener = context.changes.addListener(resetTimer);
  const removeLifecycleListener = lifecycle.addListener((state) => {
    if (state === 'active') emitChange();
  });
  return () => {
    isStopped = true;
    cancelTimer?.();
    removeChangeListener();
    removeLifecycleListener();
  };
}
