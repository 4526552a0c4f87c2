import { memo, type ReactElement } from 'react';

import { buildMarkdownBlocks } from '@/lib/markdown/blocks/build-blocks';

import { PreviewBlock, type CheckboxChangeHandler } from './preview-block';

// The browser skips the layout of each section that is out of view.
const SECTION_BLOCK_COUNT = 25;

interface MarkdownPreviewProps {
  body: string;
  onCheckboxChange: CheckboxChangeHandler;
}

/** Memoized, since parsing a long body costs more than a keystroke may take. */
export const MarkdownPreview = memo(function MarkdownPreview({
  body,
  onCheckboxChange,
}: MarkdownPreviewProps): ReactElement[] {
  const blocks = buildMarkdownBlocks(body);
  const sections: ReactElement[] = [];
  for (let start = 0; start < blocks.length; start += SECTION_BLOCK_COUNT) {
    sections.push(
      <div key={start} className="preview-section">
        {blocks.slice(start, start + SECTION_BLOCK_COUNT).map((block, index) => (
          <PreviewBlock key={index} block={block} onCheckboxChange={onCheckboxChange} />
        ))}
      </div>,
    );
  }
  return sections;
});
