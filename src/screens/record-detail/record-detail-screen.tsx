import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/composites/icon-button';
import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { ConfirmSheet } from '@/components/containers/confirm-sheet';
import { Screen } from '@/components/containers/screen';
import type { RootStackParamList } from '@/constants/routes';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useReportFailure } from '@/hooks/use-report-failure';
import { deleteRecord } from '@/lib/records/delete-record';
import { useAppContext } from '@/store/app-context-provider';
import { useGetRecordQuery } from '@/store/record-queries';

import { SealedCapsule } from './capsule/sealed-capsule';
import { RecordContentList } from './record-content-list';

type RecordDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'RecordDetail'>;
type DeletionStage = 'idle' | 'confirming' | 'confirmed';

export function RecordDetailScreen({ route, navigation }: RecordDetailScreenProps): ReactElement {
  const { recordId } = route.params;
  const context = useAppContext();
  const reportFailure = useReportFailure();
  const { currentData: record, isError, refetch } = useLiveQuery(useGetRecordQuery(recordId));
  const [deletionStage, setDeletionStage] = useState<DeletionStage>('idle');

  function deleteIfConfirmed(): void {
    if (deletionStage !== 'confirmed') return;
    deleteRecord(context, recordId).then(
      () => {
        if (navigation.isFocused()) navigation.goBack();
      },
      (error: unknown) => {
        setDeletionStage('idle');
        reportFailure('Couldn’t delete the record. Try again.', error);
      },
    );
  }

  function renderContent(): ReactElement {
    if (record?.sealed) return <SealedCapsule record={record} />;
    if (record) return <RecordContentList record={record} />;
    if (record === null && deletionStage !== 'confirmed') {
      return (
        <StatusView
          icon="trash-outline"
          title="This record was deleted"
          message="It’s no longer on this phone."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      );
    }
    return isError ? <LoadErrorView subject="this record" onRetry={refetch} /> : <LoadingView />;
  }

  const actions = record && (
    <>
      {!record.sealed && (
        <>
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('Editor', { mode: 'edit', recordId })}
          />
          <IconButton
            icon="copy-outline"
            label="Duplicate"
            onPress={() => navigation.navigate('Editor', { mode: 'duplicate', recordId })}
          />
        </>
      )}
      <IconButton
        icon="trash-outline"
        label="Delete"
        disabled={deletionStage === 'confirmed'}
        onPress={() => setDeletionStage('confirming')}
      />
    </>
  );

  return (
    <Screen kind="back" actions={actions}>
      {renderContent()}
      <ConfirmSheet
        isVisible={deletionStage === 'confirming'}
        title={record?.sealed ? 'Delete this capsule unopened?' : 'Delete this record?'}
        message="Its text, photos and voice memos are erased from this phone. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => setDeletionStage('confirmed')}
        onCancel={() => setDeletionStage('idle')}
        onHidden={deleteIfConfirmed}
      />
    </Screen>
  );
}
