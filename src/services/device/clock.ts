import type { Clock } from '../clock';
import type { LifecycleService } from '../lifecycle';

// `setTimeout` overflows after 24.8 days and does not follow changes of the system clock.
const MAX_TIMEOUT_MS = 60_000;

export function createClock(lifecycle: LifecycleService): Clock {
  return {
    now: () => Date.now(),

    setTimer(timestamp, callback) {
      let timeoutId = scheduleCheck();
      // Timers do not advance while the app is suspended.
      const removeLifecycleListener = lifecycle.addListener((state) => {
        if (state !== 'active') return;
        clearTimeout(timeoutId);
        timeoutId = scheduleCheck();
      });

      function scheduleCheck(): ReturnType<typeof setTimeout> {
        const remainingMs = Math.max(timestamp - Date.now(), 0);
        return setTimeout(checkTimestamp, Math.min(remainingMs, MAX_TIMEOUT_MS));
      }

      function checkTimestamp(): void {
        if (Date.now() < timestamp) {
          timeoutId = scheduleCheck();
          return;
        }
        removeLifecycleListener();
        callback();
      }

      return () => {
        clearTimeout(timeoutId);
        removeLifecycleListener();
      };
    },
  };
}
