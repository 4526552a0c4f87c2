import { createContext, use, useSyncExternalStore } from 'react';

import type { AppLock, AppLockState } from '@/lib/app-lock/app-lock';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): { appLock: AppLock; state: AppLockState } {
  const appLock = use(AppLockContext);
  if (appLock === null) throw new Error('useAppLock was called outside AppLockContext');
  return { appLock, state: useSyncExternalStore(appLock.subscribe, appLock.getState) };
}
