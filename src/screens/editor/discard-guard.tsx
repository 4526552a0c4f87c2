import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/containers/confirm-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeaveQuestion } from '@/hooks/use-leave-question';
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
  const question = useLeaveQuestion((action) => {
    void session
      .discard()
      .catch((error: unknown) => reportFailure('Couldn’t remove the draft.', error))
      .then(() => navigation.dispatch(action));
  });
  const hasChanges = isAttaching || session.hasChanges(content);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (session.isEnded) navigation.dispatch(action);
    else if (navigation.isFocused()) question.show(action);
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

  return (
    <ConfirmSheet
      isVisible={question.isVisible}
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Cancel"
      isDestructive
      onConfirm={question.confirm}
      onCancel={question.cancel}
      onHidden={question.handleHidden}
    />
  );
}
