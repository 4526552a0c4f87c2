import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { DetailRow } from '@/components/composites/detail-row';
import { ListRow } from '@/components/composites/list-row';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { ChooseFileButton } from '@/components/containers/choose-file-button';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { Surface } from '@/components/primitives/surface';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import type { TransferTask } from '@/hooks/use-transfer-task';
import { formatCount } from '@/lib/format-quantity';
import type { ImportPreview } from '@/lib/import/preview-import';
import { TYPE_NAMES } from '@/lib/records/display-names';
import { RECORD_TYPES } from '@/lib/records/types';
import type { PickedFile } from '@/services/files';

import { NoticeList } from './notice-list';
import { listNotices } from './notice-messages';
import { SourceFileCard } from './source-file-card';

interface PreviewStepProps {
  task: TransferTask;
  preview: ImportPreview;
  onImport(): void;
  onEditMoods(): void;
  onPick(file: PickedFile): void;
  onDiscard(): void;
}

/** `12 memos, 1 to-do` */
function describeTypes({ records }: ImportPreview): string {
  return RECORD_TYPES.flatMap((type) => {
    const count = records.filter((record) => record.type === type).length;
    return count > 0 ? formatCount(count, TYPE_NAMES[type].toLowerCase()) : [];
  }).join(', ');
}

function describeExisting(existingCount: number): string {
  const subject = formatCount(existingCount, 'record in this file is', 'records in this file are');
  return `${subject} already on this phone, and will be left unchanged.`;
}

export function PreviewStep({
  task,
  preview,
  onImport,
  onEditMoods,
  onPick,
  onDiscard,
}: PreviewStepProps): ReactElement {
  const formatter = useDateFormatter();
  const { dateRange, existingCount, deletedCount, customMoods, noticeGroups } = preview;
  const fileCard = <SourceFileCard preview={preview} onRemove={onDiscard} />;
  const skippedList = <NoticeList heading="Skipped" notices={listNotices(noticeGroups, true)} />;

  if (dateRange === null) {
    return (
      <TransferScreen title="Import" task={task} footer={<ChooseFileButton onPick={onPick} />}>
        <TransferHeading
          icon={existingCount > 0 ? 'checkmark-done-outline' : 'file-tray-outline'}
          title="Nothing new to import"
          message={
            existingCount > 0
              ? describeExisting(existingCount)
              : 'This file has no entries that can become records.'
          }
        />
        {fileCard}
        {skippedList}
      </TransferScreen>
    );
  }

  // A long range wraps between its dates, not inside one.
  const days = new Set(
    [dateRange.start, dateRange.end].map((time) =>
      formatter.formatDate(time).replace(/ /g, '\u00A0'),
    ),
  );
  return (
    <TransferScreen
      title="Import"
      task={task}
      footer={<Button label="Import" onPress={onImport} />}
    >
      {fileCard}
      <ContentTiles counts={preview} />
      <Surface style={styles.details}>
        <DetailRow
          icon="calendar-outline"
          title={[...days].join(' – ')}
          description={describeTypes(preview)}
        />
        {customMoods.length > 0 && (
          <ListRow
            icon="happy-outline"
            label="Moods"
            value={`${customMoods.length} matched`}
            onPress={onEditMoods}
          />
        )}
      </Surface>
      {existingCount > 0 && (
        <Banner
          icon="checkmark-done-outline"
          iconColor="textSecondary"
          message={describeExisting(existingCount)}
        />
      )}
      {deletedCount > 0 && (
        <Banner
          icon="arrow-undo-outline"
          message={`This brings back ${formatCount(deletedCount, 'record')} you deleted.`}
        />
      )}
      <NoticeList heading="Before you import" notices={listNotices(noticeGroups, false)} />
      {skippedList}
    </TransferScreen>
  );
}

const styles = StyleSheet.create({
  details: { paddingVertical: spacing.xs },
});
