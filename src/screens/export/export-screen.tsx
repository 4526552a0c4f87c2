import { useState, type ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { Screen } from '@/components/containers/screen';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useTransferTask } from '@/hooks/use-transfer-task';
import { createExport, type ExportResult } from '@/lib/export/create-export';
import { formatCount } from '@/lib/format-quantity';
import { useAppContext } from '@/store/app-context-provider';
import { useGetExportCountsQuery } from '@/store/export-queries';

import { ExportNotes } from './export-notes';
import { ExportResultStep } from './export-result-step';

function describeEmptyExport(sealedCount: number): string {
  return sealedCount > 0
    ? `An export leaves out your ${formatCount(sealedCount, 'sealed capsule')}, and there are no other records.`
    : 'Once you’ve written a record, you can take it anywhere as Markdown.';
}

export function ExportScreen(): ReactElement {
  const context = useAppContext();
  const { data: counts, isError, refetch } = useLiveQuery(useGetExportCountsQuery());
  const task = useTransferTask({ fallbackMessage: 'Couldn’t export. Try again.' });
  const [result, setResult] = useState<ExportResult | null>(null);

  function startExport(): void {
    void task.run(async (options) => setResult(await createExport(context, options)));
  }

  if (result) return <ExportResultStep result={result} />;
  if (counts && counts.recordCount > 0) {
    return (
      <TransferScreen
        title="Export"
        task={task}
        footer={<Button label="Export" onPress={startExport} />}
      >
        <TransferHeading
          icon="share-outline"
          title="Take your records anywhere"
          message="An unencrypted zip with one Markdown file for each record, and its photos and voice memos."
        />
        <ContentTiles counts={counts} />
        <ExportNotes sealedCount={counts.sealedCount} />
      </TransferScreen>
    );
  }
  return (
    <Screen kind="back" title="Export">
      {counts && (
        <StatusView
          icon="share-outline"
          title="Nothing to export yet"
          message={describeEmptyExport(counts.sealedCount)}
        />
      )}
      {!counts && isError && <LoadErrorView subject="your records" onRetry={refetch} />}
      {!counts && !isError && <LoadingView />}
    </Screen>
  );
}
