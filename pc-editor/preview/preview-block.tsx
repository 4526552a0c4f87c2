import { createElement, type ReactElement } from 'react';

import type { BlockContent, Gutter, MarkdownBlock, TableRow } from '@/lib/markdown/blocks/types';
import { splitWebUrl } from '@/lib/markdown/links';

import { Checkbox } from '../components/checkbox';
import { Icon } from '../components/icon';
import { ExternalLink, renderInlineTokens } from './inline-tokens';

export type CheckboxChangeHandler = (offset: number, isChecked: boolean) => void;

interface PreviewBlockProps {
  block: MarkdownBlock;
  onCheckboxChange: CheckboxChangeHandler;
}

export function PreviewBlock({ block, onCheckboxChange }: PreviewBlockProps): ReactElement {
  function renderGutter(gutter: Gutter, index: number): ReactElement {
    const continuesQuote = gutter.type === 'quote' && !gutter.isFirst;
    return (
      <div key={index} className={`gutter gutter-${gutter.type}`} data-continued={continuesQuote}>
        {gutter.type === 'bullet' && '•'}
        {gutter.type === 'number' && gutter.text}
        {gutter.type === 'checkbox' && (
          <Checkbox
            label={getPlainText(block.content) || 'Empty item'}
            isChecked={gutter.checkbox.isChecked}
            onChange={(isChecked) => onCheckboxChange(gutter.checkbox.offset, isChecked)}
          />
        )}
      </div>
    );
  }

  return (
    <div className={`preview-block gap-${block.gap}`}>
      {block.gutters.map(renderGutter)}
      {renderContent(block.content)}
    </div>
  );
}

function getPlainText(content: BlockContent): string {
  return content.type === 'text' ? content.tokens.map((token) => token.content).join('') : '';
}

function renderContent(content: BlockContent): ReactElement {
  switch (content.type) {
    case 'text':
      return createElement(
        content.headingLevel === null ? 'p' : `h${content.headingLevel}`,
        { className: content.checkbox?.isChecked ? 'done-text' : undefined },
        renderInlineTokens(content.tokens),
      );
    case 'image':
      return (
        <ExternalLink className="link-card" href={content.url}>
          <Icon name="image-outline" />
          <span>
            <strong>{content.altText || content.url}</strong>
            Web images aren’t loaded here. Open it in a new tab.
          </span>
        </ExternalLink>
      );
    case 'link':
      return (
        <ExternalLink className="link-card" href={content.url}>
          <Icon name="link-outline" />
          <span>
            <strong>{splitWebUrl(content.url).domain}</strong>
            {splitWebUrl(content.url).path}
          </span>
        </ExternalLink>
      );
    case 'code':
      return (
        <pre data-first={content.isFirst} data-last={content.isLast}>
          {content.text}
        </pre>
      );
    case 'table':
      return (
        <table>
          <tbody>{content.rows.map(renderTableRow)}</tbody>
        </table>
      );
    case 'divider':
      return <hr />;
  }
}

function renderTableRow(row: TableRow, rowIndex: number): ReactElement {
  const Cell = row.isHeader ? 'th' : 'td';
  return (
    <tr key={rowIndex}>
      {row.cells.map((cell, columnIndex) => (
        <Cell key={columnIndex} style={{ textAlign: cell.alignment }}>
          {renderInlineTokens(cell.tokens)}
        </Cell>
      ))}
    </tr>
  );
}
