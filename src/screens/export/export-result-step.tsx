import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { FileCard } from '@/components/composites/file-card';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { OutgoingFileButtons } from '@/components/containers/outgoing-file-buttons';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ExportResult } from '@/lib/export/create-export';
import { formatBytes, formatCount } from '@/lib/format-quantity';

import { ExportNotes } from './export-notes';

interface ExportResultStepProps {
  result: ExportResult;
}

export function ExportResultStep({ result }: ExportResultStepProps): ReactElement {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const { file, missingFileCount } = result;

  const footer = (
    <>
      {!isSaved && <OutgoingFileButtons file={file} onSaved={() => setIsSaved(true)} />}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <TransferScreen title="Export" footer={footer}>
      {isSaved ? (
        <TransferHeading
          icon="checkmark-circle-outline"
          iconColor="success"
          title="Export saved"
          message="Unzip it and open the files in any editor."
        />
      ) : (
        <TransferHeading
          icon="share-outline"
          title="Your export is ready"
          message="Share it, or save it to a folder."
        />
      )}
      {missingFileCount > 0 && (
        <Banner
          icon="warning-outline"
          message={`${formatCount(missingFileCount, 'photo or voice memo was', 'photos or voice memos were')} missing from this phone, and so from the export.`}
        />
      )}
      <FileCard icon="archive-outline" name={file.name} detail={formatBytes(file.size)} />
      <ContentTiles counts={result} />
      <ExportNotes sealedCount={result.sealedCount} />
    </TransferScreen>
  );
}
