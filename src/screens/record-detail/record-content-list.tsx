import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChecklistProgress } from '@/components/composites/checklist-progress';
import { PhotoGrid } from '@/components/containers/photo-grid';
import { VoicePlayer } from '@/components/containers/voice-player';
import { VirtualList } from '@/components/primitives/virtual-list';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { OpenRecord } from '@/lib/records/types';

import { buildDetailRows, getRowType, type DetailRow } from './detail-rows';
import { LabeledText } from './labeled-text';
import { MarkdownBlockView } from './markdown/markdown-block-view';
import { RecordHeader } from './record-header';
import { SummaryCard } from './summary-card';
import { TaskRow, useTaskTextStyle } from './task-row';
import { useTicks, type Ticks } from './use-ticks';

interface RecordContentListProps {
  record: OpenRecord;
}

export function RecordContentList({ record }: RecordContentListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const ticks = useTicks(record);
  return (
    <VirtualList
      testID="record-content"
      tabIndex={0}
      data={buildDetailRows(record)}
      getItemType={getRowType}
      renderItem={({ item }) => <DetailRowView row={item} record={record} ticks={ticks} />}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottom + spacing.xxxl,
      }}
    />
  );
}

interface DetailRowViewProps {
  row: DetailRow;
  record: OpenRecord;
  ticks: Ticks;
}

function DetailRowView({ row, record, ticks }: DetailRowViewProps): ReactElement {
  const getTaskTextStyle = useTaskTextStyle();
  switch (row.type) {
    case 'header':
      return <RecordHeader record={record} />;
    case 'summary':
      return (
        <View style={styles.section}>
          <SummaryCard summary={row.summary} recordType={record.type} />
        </View>
      );
    case 'photos':
      return (
        <View style={styles.section}>
          <PhotoGrid photos={row.photos} />
        </View>
      );
    case 'progress':
      return (
        <View style={styles.progress}>
          <ChecklistProgress
            doneCount={record.checklistItems.filter(ticks.isItemDone).length}
            itemCount={record.checklistItems.length}
          />
        </View>
      );
    case 'checklistItem': {
      const isDone = ticks.isItemDone(row.item);
      return (
        <TaskRow
          label={row.item.text}
          isChecked={isDone}
          onToggle={() => ticks.toggleItem(row.item)}
        >
          <LabeledText text={row.item.text} variant="body" style={getTaskTextStyle(isDone)} />
        </TaskRow>
      );
    }
    case 'block':
      return <MarkdownBlockView block={row.block} ticks={ticks} />;
    case 'voice':
      return (
        <View style={styles.section}>
          <VoicePlayer attachment={row.attachment} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  progress: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
