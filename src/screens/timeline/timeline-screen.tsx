import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/composites/icon-button';
import { SearchField } from '@/components/composites/search-field';
import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { NewRecordButton } from '@/components/containers/new-record-button';
import { Screen } from '@/components/containers/screen';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { EMPTY_FILTER } from '@/lib/timeline/timeline-filter';
import { useAppDispatch } from '@/store/store';
import { updateFilter } from '@/store/timeline-filter-slice';

import { EmptyTimeline } from './empty-timeline';
import { FilterChips } from './filter-chips';
import { TimelineList } from './timeline-list';
import { TimelineNotices } from './timeline-notices';
import { useTimeline } from './use-timeline';

export function TimelineScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const timeline = useTimeline();
  const { status, filter } = timeline;

  return (
    <Screen
      kind="tab"
      title="Timeline"
      actions={
        <IconButton
          icon="pricetags-outline"
          label="Tags & People"
          onPress={() => navigation.navigate('TagsAndPeople')}
        />
      }
    >
      {status !== 'empty' && (
        <>
          <View style={styles.search}>
            <SearchField
              value={filter.query}
              onChangeText={(query) => dispatch(updateFilter({ query }))}
            />
          </View>
          <FilterChips filter={filter} onChange={(change) => dispatch(updateFilter(change))} />
        </>
      )}
      {status === 'loading' && <LoadingView />}
      {status === 'failed' && <LoadErrorView subject="your records" onRetry={timeline.retry} />}
      {status === 'empty' && (
        <>
          <TimelineNotices />
          <EmptyTimeline />
        </>
      )}
      {status === 'noResults' && (
        <StatusView
          icon="search"
          title="No matching records"
          message="Try other words, or fewer filters."
          action={{ label: 'Clear filters', onPress: () => dispatch(updateFilter(EMPTY_FILTER)) }}
        />
      )}
      {status === 'content' && <TimelineList timeline={timeline} />}
      <NewRecordButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN },
});
