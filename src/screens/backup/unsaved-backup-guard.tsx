import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { Sheet } from '@/components/containers/sheet';
import { ThemedText } from '@/components/primitives/themed-text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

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
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(!isSaved, ({ data: { action } }) => {
    // A screen that a notification opened above this one can go back past it.
    if (navigation.isFocused()) setPendingAction(action);
    else navigation.dispatch(action);
  });

  function confirmLeaving(): void {
    if (pendingAction) confirmedAction.current = pendingAction;
    setPendingAction(null);
  }

  function confirmSaved(): void {
    onConfirmSaved();
    confirmLeaving();
  }

  function leaveIfConfirmed(): void {
    if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
  }

  return (
    <Sheet
      isVisible={pendingAction !== null}
      title="Did you save the file?"
      onClose={() => setPendingAction(null)}
      onHidden={leaveIfConfirmed}
      footer={
        <>
          <Button label="Yes, it’s saved" onPress={confirmSaved} />
          <Button label="Leave without a backup" variant="secondary" onPress={confirmLeaving} />
          <Button label="Not yet" variant="plain" onPress={() => setPendingAction(null)} />
        </>
      }
    >
      <ThemedText color="textSecondary">
        Daystrand doesn’t keep a copy, and can’t tell whether sharing worked.
      </ThemedText>
    </Sheet>
  );
}
