import { useEffect, type ReactElement } from 'react';

import { Toast } from '@/components/containers/toast';
import { removeOrphanFiles } from '@/lib/attachments/attachment-files';
import { logError } from '@/lib/log-error';
import { watchTimeChanges } from '@/lib/records/time-changes';
import { useAppContext } from '@/store/app-context-provider';
import { useAppSelector } from '@/store/store';

import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';

/** The app once its database is open, with the work that runs as long as it does. */
export function RunningApp(): ReactElement {
  const context = useAppContext();
  const theme = useAppSelector((state) => state.preferences.theme);
  const fontStep = useAppSelector((state) => state.preferences.fontStep);

  useEffect(() => watchTimeChanges(context), [context]);
  useEffect(() => {
    removeOrphanFiles(context).catch((error: unknown) => logError('orphan file removal', error));
  }, [context]);

  return (
    <ThemeProvider theme={theme} fontStep={fontStep}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <Toast />
    </ThemeProvider>
  );
}
