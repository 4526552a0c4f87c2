import type { ReactElement } from 'react';

import { describeSealing } from '@/lib/records/describe-sealing';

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
      {...describeSealing(releaseAt, formatter)}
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
