import type { ReactElement } from 'react';

import { ErrorBoundary } from './components/error-boundary';
import { useWindowEvent } from './hooks/use-window-event';
import { PinScreen } from './session/pin-screen';
import { selectHasUnsavedChanges } from './store/selectors';
import { usePageSelector } from './store/store';
import { Workspace } from './workspace/workspace';

/** The browser's default for a dropped file is to leave the page and show the file. */
function preventFileNavigation(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

export function App(): ReactElement {
  const isSignedIn = usePageSelector((state) => state.session.token !== null);
  const hasUnsavedChanges = usePageSelector(selectHasUnsavedChanges);

  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });
  useWindowEvent('dragover', preventFileNavigation);
  useWindowEvent('drop', preventFileNavigation);

  return <ErrorBoundary>{isSignedIn ? <Workspace /> : <PinScreen />}</ErrorBoundary>;
}
