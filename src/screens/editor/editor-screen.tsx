import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { Screen } from '@/components/containers/screen';
import type { EditorParams, RootStackParamList } from '@/constants/routes';
import { useDateFormatter, useToday } from '@/hooks/use-dates';
import type { AppContext } from '@/lib/app-context';
import { toDayKey } from '@/lib/dates/local-days';
import { logError } from '@/lib/log-error';
import { RecordNotFoundError, RecordSealedError } from '@/lib/records/errors';
import {
  startDuplicate,
  startNewRecord,
  startRecordEdit,
  type EditStart,
} from '@/lib/records/start-edit';
import type { RecordContent } from '@/lib/records/types';
import { EMPTY_FILTER } from '@/lib/timeline/timeline-filter';
import { useAppContext } from '@/store/app-context-provider';
import { setCreatedRecordId } from '@/store/created-record-slice';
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
  const today = useToday();
  const formatter = useDateFormatter();
  const [loadState, setLoadState] = useState<LoadState>('loading');
  const isLoading = loadState === 'loading';

  useEffect(() => {
    if (isLoading) void loadEdit(context, params).then(setLoadState);
  }, [context, isLoading, params]);

  /** A record that is nowhere to be seen after Save looks as if it had not been saved. */
  function revealRecord(recordId: string, { eventAt }: RecordContent): void {
    if (params.mode === 'duplicate') dispatch(showToast('The copy is on your timeline.'));
    if (params.mode !== 'create') return;
    dispatch(updateFilter(EMPTY_FILTER));
    const day = toDayKey(eventAt);
    if (day === today) dispatch(setCreatedRecordId(recordId));
    else if (day !== params.day) dispatch(showToast(`Saved under ${formatter.formatDay(day)}.`));
  }

  if (typeof loadState === 'object')
    return (
      <EditorForm
        start={loadState}
        onSaved={(content) => revealRecord(loadState.edit.recordId, content)}
      />
    );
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
