import type { ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useShowTimeline } from '@/hooks/use-show-timeline';
import { formatCount } from '@/lib/format-quantity';
import type { ImportResult } from '@/lib/import/run-import';

import { NoticeList } from './notice-list';
import type { Notice } from './notice-messages';

interface ResultStepProps {
  result: ImportResult;
  /** What the preview listed as skipped. */
  skipNotices: Notice[];
}

function listPhotoNotices({ unreadablePaths }: ImportResult): Notice[] {
  if (unreadablePaths.length === 0) return [];
  const sourceNames = [...new Set(unreadablePaths)];
  const title = formatCount(sourceNames.length, 'unreadable photo');
  const explanation = 'This phone couldn’t open the file. You’ll see a placeholder.';
  return [{ title, explanation, sourceNames }];
}

export function ResultStep({ result, skipNotices }: ResultStepProps): ReactElement {
  const showTimeline = useShowTimeline();
  return (
    <TransferScreen
      title="Import"
      footer={<Button label="Open Timeline" onPress={() => showTimeline()} />}
    >
      <TransferHeading
        icon="checkmark-circle-outline"
        iconColor="success"
        title="Import complete"
        message={`${formatCount(result.recordCount, 'record is', 'records are')} now on your timeline.`}
      />
      <ContentTiles counts={result} />
      <NoticeList heading="Skipped" notices={[...listPhotoNotices(result), ...skipNotices]} />
    </TransferScreen>
  );
}
