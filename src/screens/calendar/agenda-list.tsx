import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AxisHeader, AxisRow } from '@/components/composites/axis-row';
import { Chip } from '@/components/composites/chip';
import { NEW_RECORD_BUTTON_CLEARANCE } from '@/components/containers/new-record-button';
import { RecordCard } from '@/components/containers/record-card';
import { ThemedText } from '@/components/primitives/themed-text';
import { VirtualList } from '@/components/primitives/virtual-list';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { ON_THIS_DAY_KEY, toAgendaRows, type AgendaRow } from '@/lib/calendar/agenda-rows';
import type { DayAgenda, SectionName } from '@/lib/calendar/day-agenda';
import type { MonthKey } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';
import { formatNumber } from '@/lib/format-quantity';

interface AgendaListProps {
  /** Without it the list shows `placeholder` below `header`. */
  agenda: DayAgenda | undefined;
  /** The month that `header` shows. */
  month: MonthKey;
  header: ReactElement;
  placeholder: ReactElement;
  /** Each new object scrolls once to the earlier years of its day. */
  scrollRequest: { onThisDay: DayKey } | undefined;
  onShowMore(sectionName: SectionName): void;
}

export function AgendaList({
  agenda,
  month,
  header,
  placeholder,
  scrollRequest,
  onShowMore,
}: AgendaListProps): ReactElement {
  const formatter = useDateFormatter();
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlashListRef<AgendaRow>>(null);
  const handledRequest = useRef<AgendaListProps['scrollRequest']>(undefined);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const rows = agenda ? toAgendaRows(agenda, formatter) : [];
  const scrollIndex =
    isLaidOut && agenda?.day === scrollRequest?.onThisDay
      ? rows.findIndex((row) => row.key === ON_THIS_DAY_KEY)
      : -1;

  // The header's controls change the month also while the grid is scrolled out of view.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [month]);

  useEffect(() => {
    if (scrollIndex === -1 || handledRequest.current === scrollRequest) return;
    handledRequest.current = scrollRequest;
    void list.current?.scrollToIndex({ index: scrollIndex, animated: !isMotionReduced });
  }, [scrollIndex, scrollRequest, isMotionReduced]);

  function renderRow({ item: row }: { item: AgendaRow }): ReactElement {
    switch (row.kind) {
      case 'header':
        return <AxisHeader title={row.title} detail={row.detail} />;
      case 'record':
        return <RecordCard card={row.card} timeText={row.timeText} />;
      case 'more':
        return (
          <AxisRow marker={null} markerOffset={spacing.xs}>
            <Chip
              label={`Show more · ${formatNumber(row.hiddenCount)} left`}
              onPress={() => onShowMore(row.sectionName)}
              style={styles.more}
            />
          </AxisRow>
        );
      case 'empty':
        return (
          <AxisRow marker={null} markerOffset={spacing.xs}>
            <View style={styles.empty}>
              <ThemedText variant="handwriting" color="textSecondary">
                Nothing here — tap + to add a record.
              </ThemedText>
            </View>
          </AxisRow>
        );
    }
  }

  return (
    <VirtualList
      ref={list}
      testID="agenda-list"
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      onLoad={() => setIsLaidOut(true)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: NEW_RECORD_BUTTON_CLEARANCE },
  more: { alignSelf: 'flex-start', marginVertical: spacing.xs },
  empty: { paddingBottom: spacing.md },
});
