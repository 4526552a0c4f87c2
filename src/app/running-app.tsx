import { useEffect, type ReactElement } from 'react';

import { AppLockGate } from '@/components/containers/app-lock-gate';
import { Toast } from '@/components/containers/toast';
import { AppLockContext } from '@/hooks/use-app-lock';
import type { AppLock } from '@/lib/app-lock/app-lock';
import { watchTimeChanges } from '@/lib/records/time-changes';
import { startReminderSync } from '@/lib/reminders/reminder-sync';
import { useAppContext } from '@/store/app-context-provider';
import { PcLinkProvider } from '@/store/pc-link-provider';
import { useAppSelector } from '@/store/store';

import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';

interface RunningAppProps {
  appLock: AppLock;
}

/** The app once its database is open, with the work that runs as long as it does. */
export function RunningApp({ appLock }: RunningAppProps): ReactElement {
  const context = useAppContext();
  const theme = useAppSelector((state) => state.preferences.theme);
  const fontStep = useAppSelector((state) => state.preferences.fontStep);

  useEffect(() => watchTimeChanges(context), [context]);
  useEffect(() => startReminderSync(context).stop, [context]);
  useEffect(() => appLock.start(), [appLock]);

  return (
    <ThemeProvider theme={theme} fontStep={fontStep}>
      <AppLockContext value={appLock}>
        <AppLockGate>
          <ErrorBoundary>
            <PcLinkProvider>
              <RootNavigator />
            </PcLinkProvider>
          </ErrorBoundary>
        </AppLockGate>
      </AppLockContext>
      <Toast />
    </ThemeProvider>
  );
}
