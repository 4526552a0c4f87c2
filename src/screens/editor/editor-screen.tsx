import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { Screen } from '@/components/containers/screen';
import type { EditorParams, RootStackParamList } from '@/constants/routes';
import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import { RecordNotFoundError, RecordSealedError } from '@/lib/records/errors';
import {
  startDuplicate,
  startNewRecord,
  startRecordEdit,
  type EditStart,
} from '@/lib/records/start-edit';
import { EMPTY_FILTER } from '@/lib/timeline/timeline-filter';
import { useAppContext } from '@/store/app-context-provider';
import { useAppDispatch } from '@/store/store';
import { updateFilter } from '@/store/timeline-filter-slice';
import { showToast } from '@/store/toast-slice';

import { EditorForm } from './editor-form';

type LoadState = EditStart | 'loading' | 'unavailable' | 'failed';

async function loadEdit(context: AppContext, params: EditorParams): Promise<LoadState> {
  try {
    if (params.mode === 'create') return startNewRecord(context, params.type, params.day);
    const start = params.mode === 'duplicate' ? startDuplicate : startRecordEdit;
    return await start(context, params.recordId);
  } catch (error) {
    if (error instanceof RecordNotFoundError || error instanceof RecordSealedError) {
      return 'unavailable';
    }
    logError(`opening the Editor in mode ${params.mode}`, error);
    return 'failed';
  }
}

export function EditorScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Editor'>): ReactElement {
  const context = useAppContext();
  const dispatch = useAppDispatch();
  const [loadState, setLoadState] = useState<LoadState>('loading');
  const isLoading = loadState === 'loading';

  useEffect(() => {
    if (isLoading) void loadEdit(context, params).then(setLoadState);
  }, [context, isLoading, params]);

  function handleSaved(): void {
    // A filter would hide the new record, which looks as if it had not been saved.
    if (params.mode === 'create') dispatch(updateFilter(EMPTY_FILTER));
    // The screen below shows the original, so nothing else confirms the copy.
    if (params.mode === 'duplicate') dispatch(showToast('The copy is on your timeline.'));
  }

  if (typeof loadState === 'object') return <EditorForm start={loadState} onSaved={handleSaved} />;
  return (
    <Screen kind="close">
      {isLoading && <LoadingView />}
      {loadState === 'failed' && (
        <LoadErrorView subject="this record" onRetry={() => setLoadState('loading')} />
      )}
      {loadState === 'unavailable' && (
        <StatusView
          icon="document-outline"
          title="This record can’t be edited"
          message="It was deleted or sealed in the meantime."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
