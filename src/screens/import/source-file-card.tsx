import type { ReactElement } from 'react';

import { FileCard } from '@/components/composites/file-card';
import { formatBytes } from '@/lib/format-quantity';
import type { ImportPreview } from '@/lib/import/preview-import';

import { FORMAT_NAMES } from './format-names';

interface SourceFileCardProps {
  preview: ImportPreview;
  onRemove(): void;
}

export function SourceFileCard({ preview, onRemove }: SourceFileCardProps): ReactElement {
  const formatNames = preview.formats.map((format) => FORMAT_NAMES[format]);
  return (
    <FileCard
      icon={preview.isZip ? 'archive-outline' : 'document-text-outline'}
      name={preview.file.name}
      detail={[...formatNames, formatBytes(preview.fileSize)].join(' · ')}
      onRemove={onRemove}
    />
  );
}
