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
  return (
    <ConfirmDialog
      title={`Seal until ${formatter.formatLongDate(releaseAt)}?`}
      message={`It opens that day at ${formatter.formatTime(releaseAt)}. Until then you can’t read or edit it, only delete it.`}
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
