import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/containers/confirm-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useReportFailure } from '@/hooks/use-report-failure';
import { logError } from '@/lib/log-error';
import type { EditSession } from '@/lib/records/edit-session';
import type { RecordContent } from '@/lib/records/types';

interface DiscardGuardProps {
  session: EditSession;
  content: RecordContent;
  /** A recording or photos are on their way into `content`. */
  isAttaching: boolean;
}

/** Asks before unsaved changes are left: by the close button, Android's Back or iOS's swipe. */
export function DiscardGuard({ session, content, isAttaching }: DiscardGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const reportFailure = useReportFailure();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);
  const hasChanges = isAttaching || session.hasChanges(content);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (session.isEnded) navigation.dispatch(action);
    else if (navigation.isFocused()) setPendingAction(action);
    else {
      // A screen that a notification opened above the Editor is going back past it.
      session.suspend(content).then(
        () => navigation.dispatch(action),
        (error: unknown) => reportFailure('Go back and save your changes first.', error),
      );
    }
  });

  // Changes that were undone can still have left a draft or files.
  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener('beforeRemove', () => {
      session.discard().catch((error: unknown) => logError('draft removal', error));
    });
  }, [hasChanges, navigation, session]);

  function discardIfConfirmed(): void {
    const action = confirmedAction.current;
    if (action === null) return;
    void session
      .discard()
      .catch((error: unknown) => reportFailure('Couldn’t remove the draft.', error))
      .then(() => navigation.dispatch(action));
  }

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Cancel"
      isDestructive
      onConfirm={() => {
        if (pendingAction) confirmedAction.current = pendingAction;
        setPendingAction(null);
      }}
      onCancel={() => setPendingAction(null)}
      onHidden={discardIfConfirmed}
    />
  );
}
