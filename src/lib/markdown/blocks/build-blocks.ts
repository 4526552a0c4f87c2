import type { Token } from 'markdown-it';

import { parseMarkdown } from '../parser';
import { getTokenCheckbox } from '../rules/checkbox-rule';
import { splitInlineTokens } from './inline-tokens';
import { groupByLength, MAX_BLOCK_LENGTH, MAX_BLOCK_LINE_COUNT, splitText } from './split-text';
import { fitsGrid, readTableRows, splitTable } from './table-contents';
import type { BlockContent, Gutter, MarkdownBlock, TextContent } from './types';

const MIN_CODE_LINE_WEIGHT = MAX_BLOCK_LENGTH / MAX_BLOCK_LINE_COUNT;
const EMPTY_TEXT: TextContent = { type: 'text', tokens: [], headingLevel: null, checkbox: null };

/** Flattens a body into blocks of bounded size, however long or deeply nested it is. */
export function buildMarkdownBlocks(body: string): MarkdownBlock[] {
  const builder = new BlockBuilder();
  let tableTokens: Token[] | null = null;

  parseMarkdown(body).forEach((token, index, tokens) => {
    if (token.type === 'table_open') tableTokens = [];
    if (tableTokens === null) {
      builder.addToken(token, tokens[index - 1]);
    } else if (token.type === 'table_close') {
      builder.addTable(tableTokens);
      tableTokens = null;
    } else {
      tableTokens.push(token);
    }
  });
  return builder.blocks;
}

class BlockBuilder {
  readonly blocks: MarkdownBlock[] = [];
  /** The gutters of each open container, outermost first. A numbered checkbox item has two. */
  private containers: Gutter[][] = [];
  private nextGap: MarkdownBlock['gap'] = 'normal';
  private itemNumbers: (number | null)[] = [];

  addToken(token: Token, previousToken: Token | undefined): void {
    switch (token.type) {
      case 'blockquote_open':
        this.containers.push([{ type: 'quote', isFirst: true }]);
        break;
      case 'bullet_list_open':
        this.itemNumbers.push(null);
        break;
      case 'ordered_list_open':
        this.itemNumbers.push(Number(token.attrGet('start') ?? 1));
        break;
      case 'bullet_list_close':
      case 'ordered_list_close':
        this.itemNumbers.pop();
        break;
      case 'list_item_open':
        this.openListItem(previousToken?.type === 'list_item_close');
        break;
      case 'list_item_close':
      case 'blockquote_close':
        // An empty container still shows its marker.
        if (previousToken?.nesting === 1) this.addContents([EMPTY_TEXT]);
        this.containers.pop();
        break;
      case 'inline':
        this.addText(token.children ?? [], getHeadingLevel(previousToken));
        break;
      case 'fence':
      case 'code_block':
        this.addContents(splitCode(token.content));
        break;
      case 'hr':
        this.addContents([{ type: 'divider' }]);
        break;
    }
  }

  addTable(tokens: Token[]): void {
    const rows = readTableRows(tokens);
    if (fitsGrid(rows)) {
      this.addContents(splitTable(rows));
      return;
    }
    const cells = rows.flatMap((row) => row.cells).filter((cell) => cell.tokens.length > 0);
    for (const cell of cells) this.addText(cell.tokens, null);
  }

  private openListItem(followsItem: boolean): void {
    const itemNumber = this.itemNumbers.pop() ?? null;
    this.itemNumbers.push(itemNumber === null ? null : itemNumber + 1);
    this.containers.push([
      itemNumber === null ? { type: 'bullet' } : { type: 'number', text: `${itemNumber}.` },
    ]);
    const isNested = this.itemNumbers.length > 1;
    if (followsItem || isNested) this.nextGap = 'tight';
  }

  private addText(tokens: Token[], headingLevel: number | null): void {
    const checkbox = tokens[0] ? getTokenCheckbox(tokens[0]) : null;
    if (checkbox !== null) {
      const numberGutters = (this.containers.pop() ?? []).filter(({ type }) => type === 'number');
      this.containers.push([...numberGutters, { type: 'checkbox', checkbox }]);
    }
    const embedsLinks = this.containers.length === 0 && headingLevel === null;
    const contents = splitInlineTokens(checkbox ? tokens.slice(1) : tokens, embedsLinks).map(
      (part): BlockContent =>
        part.type === 'tokens'
          ? { type: 'text', tokens: part.tokens, headingLevel, checkbox }
          : part,
    );
    this.addContents(contents.length > 0 ? contents : [{ ...EMPTY_TEXT, checkbox }]);
  }

  /** Adds the pieces of one Markdown block. Only the first shows the containers' markers. */
  private addContents(contents: BlockContent[]): void {
    contents.forEach((content, index) => {
      const isEmbed = content.type === 'image' || content.type === 'link';
      const isContinuation = !isEmbed && content.type === contents[index - 1]?.type;
      const gap = isContinuation ? 'none' : this.nextGap;
      this.blocks.push({ content, gutters: this.containers.flat(), gap });
      this.containers = this.containers.map((gutters) => gutters.map(getContinuationGutter));
      this.nextGap = 'normal';
    });
  }
}

function getContinuationGutter(gutter: Gutter): Gutter {
  return gutter.type === 'quote' ? { type: 'quote', isFirst: false } : { type: 'indent' };
}

function getHeadingLevel(openToken: Token | undefined): number | null {
  return openToken?.type === 'heading_open' ? Number(openToken.tag.slice(1)) : null;
}

function splitCode(code: string): BlockContent[] {
  const lines = code.replace(/\n$/, '').split('\n').flatMap(splitText);
  return groupByLength(lines, (line) => Math.max(line.length, MIN_CODE_LINE_WEIGHT)).map(
    (group, index, groups) => ({
      type: 'code',
      text: group.join('\n'),
      isFirst: index === 0,
      isLast: index === groups.length - 1,
    }),
  );
}
