import type { Token } from 'markdown-it';

import type { Checkbox } from '../rules/checkbox-rule';

/** One column to the left of a block, for each quote or list item that contains the block. */
export type Gutter =
  | { type: 'quote'; isFirst: boolean }
  | { type: 'bullet' }
  | { type: 'number'; text: string }
  | { type: 'checkbox'; checkbox: Checkbox }
  | { type: 'indent' };

export interface TableCell {
  tokens: Token[];
  alignment: 'left' | 'center' | 'right';
}

export interface TableRow {
  cells: TableCell[];
  isHeader: boolean;
}

export interface TextContent {
  type: 'text';
  /** Balanced inline tokens, at most four levels deep. */
  tokens: Token[];
  headingLevel: number | null;
  /** The checkbox of the list item that this text belongs to. */
  checkbox: Checkbox | null;
}

export type BlockContent =
  | TextContent
  | { type: 'image'; url: string; altText: string }
  | { type: 'link'; url: string }
  | { type: 'code'; text: string; isFirst: boolean; isLast: boolean }
  | { type: 'table'; rows: TableRow[]; isFirst: boolean; isLast: boolean }
  | { type: 'divider' };

/** A piece of a body that is small enough to mount as one row of a virtualized list. */
export interface MarkdownBlock {
  content: BlockContent;
  gutters: Gutter[];
  /** The space above. It is `none` between the pieces of one paragraph, table or code block. */
  gap: 'none' | 'tight' | 'normal';
}
