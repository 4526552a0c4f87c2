import type { ReactElement } from 'react';

import { Button } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { updateDraft, type Draft } from '../store/editor-slice';
import { saveDraft } from '../store/save-thunks';
import { selectDateFormatter } from '../store/selectors';
import { usePageDispatch, usePageSelector } from '../store/store';

interface SealDialogProps {
  draft: Draft;
  releaseAt: string;
}

export function SealDialog({ draft, releaseAt }: SealDialogProps): ReactElement {
  const dispatch = usePageDispatch();
  const formatter = usePageSelector(selectDateFormatter);
  const releaseText = `${formatter.formatLongDate(releaseAt)} at ${formatter.formatTime(releaseAt)}`;
  return (
    <ConfirmDialog
      title="Seal this capsule?"
      message={`You won’t be able to read or edit it until ${releaseText}. Only its title stays visible.`}
      cancelLabel="Keep editing"
      onCancel={() => dispatch(updateDraft({ recordId: draft.recordId, dialog: null }))}
    >
      <Button
        variant="primary"
        icon="lock-closed"
        aria-busy={draft.isSaving}
        onClick={() => dispatch(saveDraft({ isSealConfirmed: true }))}
      >
        Seal
      </Button>
    </ConfirmDialog>
  );
}
