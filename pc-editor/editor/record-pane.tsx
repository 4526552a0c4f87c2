import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { Button } from '../components/button';
import { MessageView } from '../components/message-view';
import { Spinner } from '../components/spinner';
import { api, getErrorMessage } from '../store/api';
import { usePageSelector } from '../store/store';
import { ShortcutList } from '../workspace/shortcuts-dialog';
import { RecordEditor } from './record-editor';
import { SealedCapsule } from './sealed-capsule';

interface RecordPaneProps {
  onClose: () => void;
}

export function RecordPane({ onClose }: RecordPaneProps): ReactElement {
  const { recordId, draft } = usePageSelector((state) => state.editor);
  const isStored = recordId !== null && draft?.baseUpdatedAt !== null;
  // The editor slice turns each result into the draft, so an open record is never taken from cache.
  const query = api.useGetRecordQuery(isStored ? recordId : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const { currentData: record, error } = query;
  const closeButton = <Button onClick={onClose}>Close</Button>;

  function renderContent(): ReactElement {
    if (draft) return <RecordEditor key={draft.recordId} draft={draft} onClose={onClose} />;
    if (recordId === null) return <NoSelection />;
    if (error?.code === 'notFound') {
      return (
        <MessageView icon="trash-outline" title="This record was deleted">
          {closeButton}
        </MessageView>
      );
    }
    if (record?.sealed) return <SealedCapsule key={record.id} record={record} onClose={onClose} />;
    if (error) {
      return (
        <MessageView
          icon="alert-circle-outline"
          title="This record didn’t load"
          message={getErrorMessage(error)}
        >
          <div className="chip-row">
            {closeButton}
            <Button variant="primary" onClick={query.refetch}>
              Try again
            </Button>
          </div>
        </MessageView>
      );
    }
    return (
      <div className="message-view">
        <Spinner label="Loading the record" />
      </div>
    );
  }

  return (
    <main className="record-pane" tabIndex={-1}>
      {renderContent()}
    </main>
  );
}

function NoSelection(): ReactElement {
  return (
    <MessageView title="Open a record, or write a new one">
      <p className="prompt-text">Everything stays on your phone.</p>
      <ShortcutList
        shortcuts={[
          ['New record', 'N'],
          ['Search', '/'],
          ['Move through the timeline', 'J', 'K'],
          ['All shortcuts', '?'],
        ]}
      />
    </MessageView>
  );
}
