import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AxisHeader } from '@/components/composites/axis-row';
import { NEW_RECORD_BUTTON_CLEARANCE } from '@/components/containers/new-record-button';
import { RecordCard } from '@/components/containers/record-card';
import { VirtualList } from '@/components/primitives/virtual-list';
import { useDateFormatter } from '@/hooks/use-dates';
import type { DayKey } from '@/lib/dates/local-days';
import { isFilterEmpty } from '@/lib/timeline/timeline-filter';
import type { TimelineRow } from '@/lib/timeline/timeline-rows';
import { setCreatedRecordId } from '@/store/created-record-slice';
import { useAppDispatch, useAppSelector } from '@/store/store';

import { TimelineNotices } from './timeline-notices';
import { UpcomingRow } from './upcoming-row';
import type { Timeline } from './use-timeline';

function DayHeader({ day }: { day: DayKey }): ReactElement {
  const formatter = useDateFormatter();
  const relativeName = formatter.getRelativeDayName(day);
  return relativeName === null ? (
    <AxisHeader title={formatter.formatDay(day)} />
  ) : (
    <AxisHeader title={relativeName} detail={formatter.formatDay(day)} />
  );
}

function renderRow({ item }: { item: TimelineRow }): ReactElement {
  return item.kind === 'day' ? <DayHeader day={item.day} /> : <RecordCard card={item.card} />;
}

interface TimelineListProps {
  timeline: Timeline;
}

export function TimelineList({ timeline }: TimelineListProps): ReactElement {
  const { rows, loadedFilter, collapsibleCount, isUpcomingExpanded } = timeline;
  const list = useRef<FlashListRef<TimelineRow>>(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadedFilter]);

  // Upcoming records, or an earlier scroll, can leave a new record outside the viewport.
  const dispatch = useAppDispatch();
  const createdRecordId = useAppSelector((state) => state.createdRecordId);
  useEffect(() => {
    if (createdRecordId === null) return;
    const index = rows.findIndex((row) => row.key === createdRecordId);
    if (index === -1) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    dispatch(setCreatedRecordId(null));
  }, [createdRecordId, dispatch, rows]);

  return (
    <VirtualList
      ref={list}
      testID="timeline-list"
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.kind}
      onEndReached={timeline.loadNextPage}
      onEndReachedThreshold={1}
      // Only a drag ends typing: the scroll to the top after each search keystroke must not.
      keyboardDismissMode="none"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {isFilterEmpty(loadedFilter) && <TimelineNotices />}
          {collapsibleCount > 0 && (
            <UpcomingRow
              recordCount={collapsibleCount}
              isExpanded={isUpcomingExpanded}
              onPress={timeline.toggleUpcoming}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: NEW_RECORD_BUTTON_CLEARANCE },
});
