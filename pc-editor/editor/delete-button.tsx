import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { api, getErrorMessage } from '../store/api';
import { deleteDraftUploads } from '../store/attachment-thunks';
import { closeRecord } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';

interface DeleteButtonProps {
  recordId: string;
}

export function DeleteButton({ recordId }: DeleteButtonProps): ReactElement {
  const dispatch = usePageDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteRecord, { isLoading, error, reset }] = api.useDeleteRecordMutation();

  async function confirmDeletion(): Promise<void> {
    if (isLoading) return;
    const result = await deleteRecord(recordId);
    if (result.error) return;
    dispatch((_dispatch, getState) => {
      // The user can cancel the dialog and open another record while the request runs.
      if (getState().editor.recordId !== recordId) return;
      dispatch(deleteDraftUploads());
      dispatch(closeRecord());
    });
  }

  function cancelDeletion(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <IconButton
        variant="secondary"
        label="Delete"
        icon="trash-outline"
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this record?"
          message="It’s erased from your phone, with its photos and voice memos. This can’t be undone."
          errorMessage={error && `Not deleted. ${getErrorMessage(error)}`}
          onCancel={cancelDeletion}
        >
          <Button variant="danger" aria-busy={isLoading} onClick={confirmDeletion}>
            Delete
          </Button>
        </ConfirmDialog>
      )}
    </>
  );
}
