import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { Sheet } from '@/components/containers/sheet';
import { ThemedText } from '@/components/primitives/themed-text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeaveQuestion } from '@/hooks/use-leave-question';

interface UnsavedBackupGuardProps {
  isSaved: boolean;
  onConfirmSaved(): void;
}

/** Asks on leaving, since otherwise a backup that was shared would never count as made. */
export function UnsavedBackupGuard({
  isSaved,
  onConfirmSaved,
}: UnsavedBackupGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const question = useLeaveQuestion((action) => navigation.dispatch(action));

  usePreventRemove(!isSaved, ({ data: { action } }) => {
    // A screen that a notification opened above this one can go back past it.
    if (navigation.isFocused()) question.show(action);
    else navigation.dispatch(action);
  });

  function confirmSaved(): void {
    onConfirmSaved();
    question.confirm();
  }

  return (
    <Sheet
      isVisible={question.isVisible}
      title="Did you save the file?"
      onClose={question.cancel}
      onHidden={question.handleHidden}
      footer={
        <>
          <Button label="Yes, it’s saved" onPress={confirmSaved} />
          <Button label="Leave without a backup" variant="secondary" onPress={question.confirm} />
          <Button label="Not yet" variant="plain" onPress={question.cancel} />
        </>
      }
    >
      <ThemedText color="textSecondary">
        Daystrand doesn’t keep a copy, and can’t tell whether sharing worked.
      </ThemedText>
    </Sheet>
  );
}
