import type { ReactElement } from 'react';

import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { Dialog } from '../components/dialog';
import { toRecordContent } from '../store/api-content';
import { deleteDraftUploads } from '../store/attachment-thunks';
import {
  closeRecord,
  replaceDraft,
  updateDraft,
  type Conflict,
  type Draft,
} from '../store/editor-slice';
import { overwriteStoredRecord, saveAsNewRecord } from '../store/save-thunks';
import { usePageDispatch } from '../store/store';
import { RecordVersion } from './record-version';

const CONFLICT_TITLES: Record<Conflict['kind'], string> = {
  changed: 'This record changed on your phone',
  deleted: 'This record was deleted on your phone',
  sealed: 'This capsule was sealed on your phone',
};

interface ConflictNoticeProps {
  draft: Draft;
  conflict: Conflict;
}

/** A banner that does not interrupt typing, and the dialog that it or a save opens. */
export function ConflictNotice({ draft, conflict }: ConflictNoticeProps): ReactElement {
  const dispatch = usePageDispatch();
  const { recordId, content } = draft;
  const title = CONFLICT_TITLES[conflict.kind];
  const hasStoredAttachments = draft.baseContent.attachments.length > 0;

  function closeDialog(): void {
    dispatch(updateDraft({ recordId, dialog: null }));
  }

  function discardDraft(): void {
    dispatch(deleteDraftUploads());
    dispatch(conflict.kind === 'changed' ? replaceDraft(conflict.record) : closeRecord());
  }

  function renderDialog(): ReactElement {
    if (conflict.kind !== 'changed') {
      const attachmentNote = hasStoredAttachments ? ', without its earlier attachments' : '';
      return (
        <ConfirmDialog
          title={title}
          message={`You can save what you have here as a new record${attachmentNote}.`}
          onCancel={closeDialog}
        >
          <Button variant="danger" onClick={discardDraft}>
            Discard
          </Button>
          <Button variant="primary" onClick={() => dispatch(saveAsNewRecord())}>
            Save as new
          </Button>
        </ConfirmDialog>
      );
    }
    const storedContent = toRecordContent(conflict.record);
    return (
      <Dialog title={title} className="dialog-wide" onDismiss={closeDialog}>
        <p className="secondary-text">
          Choose the version to keep. The differences are highlighted.
          {hasStoredAttachments && ' If you keep both, earlier attachments stay with the phone’s.'}
        </p>
        <div className="columns">
          <RecordVersion name="Your version" content={content} otherContent={storedContent}>
            <Button variant="primary" onClick={() => dispatch(overwriteStoredRecord())}>
              Keep mine
            </Button>
          </RecordVersion>
          <RecordVersion name="On your phone" content={storedContent} otherContent={content}>
            <Button variant="primary" onClick={discardDraft}>
              Use the phone’s
            </Button>
          </RecordVersion>
        </div>
        <div className="dialog-actions">
          <Button variant="plain" data-autofocus onClick={closeDialog}>
            Keep editing
          </Button>
          <Button onClick={() => dispatch(saveAsNewRecord())}>Keep both</Button>
        </div>
      </Dialog>
    );
  }

  return (
    <>
      <Banner
        icon="phone-portrait-outline"
        tone="warning"
        message={`${title}. Your text is still here.`}
      >
        <Button onClick={() => dispatch(updateDraft({ recordId, dialog: 'conflict' }))}>
          {conflict.kind === 'changed' ? 'Compare' : 'Choose what to do'}
        </Button>
      </Banner>
      {draft.dialog === 'conflict' && renderDialog()}
    </>
  );
}
