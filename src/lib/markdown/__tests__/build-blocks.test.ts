import * as fc from 'fast-check';
import type { Token } from 'markdown-it';

import { buildMarkdownBlocks } from '../blocks/build-blocks';
import type { MarkdownBlock } from '../blocks/types';
import { findCheckboxes } from '../checkbox';
import { markdownArbitrary } from './markdown-arbitrary';

function getTokens({ content }: MarkdownBlock): Token[] {
  if (content.type === 'text') return content.tokens;
  if (content.type !== 'table') return [];
  return content.rows.flatMap((row) => row.cells.flatMap((cell) => cell.tokens));
}

function getText(block: MarkdownBlock): string {
  if (block.content.type === 'code') return block.content.text;
  return getTokens(block)
    .map((token) => (token.type === 'softbreak' ? '\n' : token.content))
    .join('');
}

function getContentTypes(body: string): string[] {
  return buildMarkdownBlocks(body).map((block) => block.content.type);
}

function getGutterTypes(body: string): string[][] {
  return buildMarkdownBlocks(body).map((block) => block.gutters.map((gutter) => gutter.type));
}

describe('buildMarkdownBlocks', () => {
  it('keeps a single newline as a line break', () => {
    expect(buildMarkdownBlocks('a\nb').map(getText)).toEqual(['a\nb']);
  });

  it('keeps raw HTML as text', () => {
    expect(buildMarkdownBlocks('<img src="a">').map(getText)).toEqual(['<img src="a">']);
  });

  it.each([
    ['a https://example.org/a.JPG?w=2 b', ['text', 'image', 'text']],
    ['![Boat](https://example.org/boat)', ['image']],
    ['a\nhttps://example.org\nb', ['text', 'link', 'text']],
    ['a https://example.org', ['text']],
    ['kim@example.org', ['text']],
    ['---\n```\na\n```\n|a|\n|-|', ['divider', 'code', 'table']],
  ])('turns %j into %j', (body, expectedTypes) => {
    expect(getContentTypes(body)).toEqual(expectedTypes);
  });

  it.each([
    ['- a\n  - b', [['bullet'], ['indent', 'bullet']]],
    ['- a\n\n  b', [['bullet'], ['indent']]],
    ['> - [ ] a', [['quote', 'checkbox']]],
    ['1. [ ] a', [['number', 'checkbox']]],
    ['-\n- a', [['bullet'], ['bullet']]],
  ])('gives %j the gutters %j', (body, expectedTypes) => {
    expect(getGutterTypes(body)).toEqual(expectedTypes);
  });

  it('continues a quote over at most 20 lines without a marker', () => {
    const [quote, paragraph] = buildMarkdownBlocks(`> a${'\nb'.repeat(20)}\nc`);
    expect([quote?.gutters.length, paragraph?.gutters.length]).toEqual([1, 0]);
  });

  it('shows an image in a table cell as a link', () => {
    const [table] = buildMarkdownBlocks('|![Boat](https://example.org/a.png)|\n|-|');
    const tokenTypes = getTokens(table as MarkdownBlock).map((token) => token.type);
    expect(tokenTypes).toEqual(['link_open', 'text', 'link_close']);
  });

  it('numbers a list from its first number', () => {
    expect(buildMarkdownBlocks('3. a\n3. b').map((block) => block.gutters)).toEqual([
      [{ type: 'number', text: '3.' }],
      [{ type: 'number', text: '4.' }],
    ]);
  });

  it('continues emphasis across the pieces of a long paragraph', () => {
    const blocks = buildMarkdownBlocks(`**${'word '.repeat(2000)}end**`);
    const lastBlock = blocks.at(-1) as MarkdownBlock;
    expect(getTokens(lastBlock)[0]?.type).toBe('strong_open');
  });
});

describe.each([
  ['paragraph', 'q word. '.repeat(5000)],
  ['word', 'q'.repeat(5000)],
  ['run of lines', 'q\n'.repeat(5000)],
  ['heading', `# ${'q '.repeat(5000)}`],
  ['list', '- q\n'.repeat(5000)],
  ['fence', `\`\`\`\n${'q\n'.repeat(5000)}\`\`\``],
  ['code line', `\`\`\`\n${'q'.repeat(5000)}\n\`\`\``],
  ['table', `|a|\n|-|\n${'|q|\n'.repeat(5000)}`],
  ['table row', `${'|q'.repeat(5000)}|\n${'|-'.repeat(5000)}|`],
  ['run of tags', '#q '.repeat(5000)],
  ['run of links', '[q](https://example.org) '.repeat(5000)],
  ['nesting of emphasis', `${'*q '.repeat(2500)}${' q*'.repeat(2500)}`],
  ['nesting of quotes', `${'>'.repeat(5000)} ${'q'.repeat(5000)}`],
])('a huge %s', (_description, body) => {
  const blocks = buildMarkdownBlocks(body);

  it('loses no text', () => {
    expect(blocks.map(getText).join('').match(/q/g)).toHaveLength(5000);
  });

  it('is split into blocks of at most 3,000 characters and 610 tokens', () => {
    const oversizedBlocks = blocks.filter(
      (block) => getText(block).length > 3000 || getTokens(block).length > 610,
    );
    expect(oversizedBlocks).toHaveLength(0);
  });
});

describe('the blocks of any body', () => {
  const parameters = { seed: 2027, numRuns: 500 };

  it('have balanced tokens', () => {
    const property = fc.property(markdownArbitrary, (body) => {
      for (const block of buildMarkdownBlocks(body)) {
        expect(getTokens(block).reduce((depth, token) => depth + token.nesting, 0)).toBe(0);
      }
    });
    fc.assert(property, parameters);
  });

  it('show each checkbox once', () => {
    const property = fc.property(markdownArbitrary, (body) => {
      const checkboxes = buildMarkdownBlocks(body)
        .flatMap((block) => block.gutters)
        .flatMap((gutter) => (gutter.type === 'checkbox' ? gutter.checkbox : []));
      expect(checkboxes).toEqual(findCheckboxes(body));
    });
    fc.assert(property, parameters);
  });
});
