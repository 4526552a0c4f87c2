import { useState, type ReactNode } from 'react';

import { Button } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { deleteDraftUploads } from '../store/attachment-thunks';
import { saveDraft } from '../store/save-thunks';
import { selectHasUnsavedChanges } from '../store/selectors';
import { usePageDispatch, usePageSelector } from '../store/store';

interface DiscardGuard {
  /** Runs `action`, which drops the draft, after the user has decided about unsaved changes. */
  confirmDiscard(action: () => void): void;
  discardDialog: ReactNode;
}

export function useDiscardGuard(): DiscardGuard {
  const dispatch = usePageDispatch();
  const hasUnsavedChanges = usePageSelector(selectHasUnsavedChanges);
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);

  function discardAndContinue(): void {
    setPendingAction(null);
    dispatch(deleteDraftUploads());
    pendingAction?.();
  }

  async function saveAndContinue(): Promise<void> {
    setPendingAction(null);
    await dispatch(saveDraft());
    // The save may have failed, or the user may have typed more while it ran.
    if (!dispatch((_dispatch, getState) => selectHasUnsavedChanges(getState()))) pendingAction?.();
  }

  return {
    confirmDiscard: (action) => (hasUnsavedChanges ? setPendingAction(() => action) : action()),
    discardDialog: pendingAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="This record has changes that aren’t on your phone yet."
        cancelLabel="Keep editing"
        onCancel={() => setPendingAction(null)}
      >
        <Button variant="danger" onClick={discardAndContinue}>
          Discard
        </Button>
        <Button variant="primary" data-autofocus onClick={saveAndContinue}>
          Save first
        </Button>
      </ConfirmDialog>
    ),
  };
}
