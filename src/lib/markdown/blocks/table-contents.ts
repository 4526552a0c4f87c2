import MarkdownIt, { type Token } from 'markdown-it';

import { getImageAltText, getTokenUrl } from '../parser';
import { getTokenWeight, removeRepeatedEmphasis } from './inline-tokens';
import { groupByLength, MAX_BLOCK_LENGTH } from './split-text';
import type { BlockContent, TableCell, TableRow } from './types';

const MIN_CELL_WEIGHT = 15;
const MAX_ROW_WEIGHT = 2 * MAX_BLOCK_LENGTH;

const ALIGNMENTS: Record<string, TableCell['alignment']> = {
  'text-align:center': 'center',
  'text-align:right': 'right',
};

/** Reads the rows from the tokens between `table_open` and `table_close`. */
export function readTableRows(tokens: Token[]): TableRow[] {
  const rows: TableRow[] = [];
  tokens.forEach((token, index) => {
    if (token.type === 'tr_open') rows.push({ cells: [], isHeader: rows.length === 0 });
    if (token.type !== 'inline') return;
    rows.at(-1)?.cells.push({
      tokens: removeRepeatedEmphasis(token.children ?? []).flatMap(replaceImageWithLink),
      alignment: ALIGNMENTS[String(tokens[index - 1]?.attrGet('style'))] ?? 'left',
    });
  });
  return rows;
}

/** A row cannot be split, so a table with a row longer than a few screens cannot be a grid. */
export function fitsGrid(rows: TableRow[]): boolean {
  return rows.every((row) => getRowWeight(row) <= MAX_ROW_WEIGHT);
}

export function splitTable(rows: TableRow[]): BlockContent[] {
  return groupByLength(rows, getRowWeight).map((group, index, groups) => ({
    type: 'table',
    rows: group,
    isFirst: index === 0,
    isLast: index === groups.length - 1,
  }));
}

/** A cell is too narrow for an image. */
function replaceImageWithLink(token: Token): Token | Token[] {
  if (token.type !== 'image') return token;
  const openToken = new MarkdownIt.Token('link_open', 'a', 1);
  openToken.attrSet('href', getTokenUrl(token));
  const textToken = new MarkdownIt.Token('text', '', 0);
  textToken.content = getImageAltText(token) || getTokenUrl(token);
  return [openToken, textToken, new MarkdownIt.Token('link_close', 'a', -1)];
}

function getRowWeight(row: TableRow): number {
  return row.cells.reduce((sum, cell) => sum + getCellWeight(cell), 0);
}

function getCellWeight(cell: TableCell): number {
  return cell.tokens.reduce((sum, token) => sum + getTokenWeight(token), MIN_CELL_WEIGHT);
}
