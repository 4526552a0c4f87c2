import { memo, useState, type ReactElement } from 'react';

import { buildMarkdownBlocks } from '@/lib/markdown/blocks/build-blocks';
import type { MarkdownBlock } from '@/lib/markdown/blocks/types';
import { splitIntoChunks } from '@/lib/split';

import { useIsInViewport } from '../hooks/use-is-in-viewport';
import { PreviewBlock, type CheckboxChangeHandler } from './preview-block';

const SECTION_BLOCK_COUNT = 25;
const INITIALLY_MOUNTED_BLOCK_COUNT = 100;

interface MarkdownPreviewProps {
  body: string;
  onCheckboxChange: CheckboxChangeHandler;
}

/** Memoized, since parsing a long body costs more than a keystroke may take. */
export const MarkdownPreview = memo(function MarkdownPreview({
  body,
  onCheckboxChange,
}: MarkdownPreviewProps): ReactElement[] {
  return splitIntoChunks(buildMarkdownBlocks(body), SECTION_BLOCK_COUNT).map((blocks, index) => (
    <PreviewSection
      key={index}
      blocks={blocks}
      isInitiallyMounted={index * SECTION_BLOCK_COUNT < INITIALLY_MOUNTED_BLOCK_COUNT}
      onCheckboxChange={onCheckboxChange}
    />
  ));
});

interface PreviewSectionProps {
  blocks: MarkdownBlock[];
  isInitiallyMounted: boolean;
  onCheckboxChange: CheckboxChangeHandler;
}

/** A body can have over 10,000 blocks, so a section mounts its own when it is first in view. */
function PreviewSection({
  blocks,
  isInitiallyMounted,
  onCheckboxChange,
}: PreviewSectionProps): ReactElement {
  const [isInViewport, viewportRef] = useIsInViewport();
  const [isMounted, setIsMounted] = useState(isInitiallyMounted);
  if (isInViewport && !isMounted) setIsMounted(true);

  return (
    <div ref={viewportRef} className="preview-section">
      {isMounted &&
        blocks.map((block, index) => (
          <PreviewBlock key={index} block={block} onCheckboxChange={onCheckboxChange} />
        ))}
    </div>
  );
}
