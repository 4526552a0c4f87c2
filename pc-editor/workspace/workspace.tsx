import { useState, type ReactElement } from 'react';

import { Banner } from '../components/banner';
import { DownloadDraftButton } from '../components/download-draft-button';
import { Spinner } from '../components/spinner';
import { RecordPane } from '../editor/record-pane';
import { closeRecord, openRecord } from '../store/editor-slice';
import { createRecord } from '../store/save-thunks';
import { signOut } from '../store/sign-out';
import { usePageDispatch, usePageSelector } from '../store/store';
import { TimelinePane } from '../timeline/timeline-pane';
import { focusEditor } from './focus';
import { NewRecordDialog } from './new-record-dialog';
import { ShortcutsDialog } from './shortcuts-dialog';
import { useDiscardGuard } from './use-discard-guard';
import { useKeyboardShortcuts } from './use-keyboard-shortcuts';
import { usePhoneConnection } from './use-phone-connection';

export function Workspace(): ReactElement {
  const dispatch = usePageDispatch();
  const recordId = usePageSelector((state) => state.editor.recordId);
  const [dialog, setDialog] = useState<'newRecord' | 'shortcuts' | null>(null);
  const connectionState = usePhoneConnection();
  const { confirmDiscard, discardDialog } = useDiscardGuard();
  useKeyboardShortcuts(setDialog);

  function handleOpenRecord(nextRecordId: string): void {
    if (nextRecordId === recordId) focusEditor();
    else confirmDiscard(() => dispatch(openRecord(nextRecordId)));
  }

  // Dates depend on the phone's clock and locale, which come with the first status.
  if (connectionState === 'connecting') {
    return (
      <main className="message-view">
        <Spinner label="Connecting to your phone" />
      </main>
    );
  }

  return (
    <div className="workspace" data-has-record={recordId !== null}>
      {connectionState === 'unreachable' && (
        <Banner
          icon="cloud-offline-outline"
          tone="warning"
          message="Lost the connection to your phone. Open Daystrand there and turn on PC Link. This page reconnects by itself and keeps what you typed."
        >
          <DownloadDraftButton />
        </Banner>
      )}
      <TimelinePane
        onOpenRecord={handleOpenRecord}
        onNewRecord={() => setDialog('newRecord')}
        onShowShortcuts={() => setDialog('shortcuts')}
        onSignOut={() => confirmDiscard(() => dispatch(signOut()))}
      />
      <RecordPane onClose={() => confirmDiscard(() => dispatch(closeRecord()))} />
      {dialog === 'newRecord' && (
        <NewRecordDialog
          onDismiss={() => setDialog(null)}
          onSelect={(type) => {
            setDialog(null);
            confirmDiscard(() => dispatch(createRecord(type)));
          }}
        />
      )}
      {dialog === 'shortcuts' && <ShortcutsDialog onDismiss={() => setDialog(null)} />}
      {discardDialog}
    </div>
  );
}
