import * as fc from 'fast-check';

import { analyzeRecordText } from '../analyze-record-text';
import { markdownArbitrary } from './markdown-arbitrary';
import { analyzeBody } from './test-helpers';

describe('searchText', () => {
  it.each([
    ['omits formatting', '# A\n**b** _c_', 'A\nb c'],
    ['omits checkbox markers', '- [x] a\n- [ ] b', 'a\nb'],
    ['keeps code', '`a`\n```js\nb()\n```', 'a\nb()'],
    ['keeps a written-out URL', 'https://example.org/a', 'https://example.org/a'],
    ['adds link destinations', '[a](https://example.org/北京)', 'a\nhttps://example.org/北京'],
    ['keeps raw HTML as text', '<b>a</b> <!-- b -->', '<b>a</b> <!-- b -->'],
    ['keeps a line that resembles a reference', '[todo]: milk', '[todo]: milk'],
    ['separates table cells', '|a|b|\n|-|-|', 'a b'],
  ])('%s', (_description, body, expectedText) => {
    expect(analyzeBody(body).searchText).toBe(expectedText);
  });

  it('has the checklist rows and not the title', () => {
    const analysis = analyzeRecordText({ title: 'a', body: 'b', checklistTexts: ['c', 'd'] });
    expect(analysis.searchText).toBe('b\nc\nd');
  });

  it.each([
    ['quotes', `${'>'.repeat(500)} needle`],
    ['lists on one line', `${'- '.repeat(500)}needle`],
    [
      'indented lists',
      `${[...Array(80).keys()].map((n) => `${'  '.repeat(n)}- a`).join('\n')} needle`,
    ],
    ['emphasis', `${'*a '.repeat(500)}needle${' a*'.repeat(500)}`],
    ['brackets', `${'['.repeat(500)}needle${']'.repeat(500)}`],
    ['images', `${'!['.repeat(500)}needle${'](https://example.org)'.repeat(500)}`],
  ])('keeps the text inside deeply nested %s', (_description, body) => {
    expect(analyzeBody(body).searchText).toContain('needle');
  });
});

describe('card text', () => {
  it('splits the plain text after its first line', () => {
    expect(analyzeBody('\n## **Plans**\none\n\n- two')).toMatchObject({
      firstLine: 'Plans',
      preview: 'one two',
    });
  });

  it('uses the checklist rows when the body is empty', () => {
    const analysis = analyzeRecordText({ title: '', body: '', checklistTexts: ['a', 'b', 'c'] });
    expect(analysis).toMatchObject({ firstLine: 'a', preview: 'b · c' });
  });

  it('shortens long lines without splitting a surrogate pair', () => {
    const line = '😀'.repeat(1000);
    const expectedText = `${'😀'.repeat(119)}…`;
    expect(analyzeBody(`${line}\n${line}`)).toMatchObject({
      firstLine: expectedText,
      preview: expectedText,
    });
  });
});

it('analyzes any text into a first line without a line break', () => {
  const textArbitrary = fc.oneof(markdownArbitrary, fc.string({ unit: 'binary', size: 'large' }));
  const property = fc.property(textArbitrary, (text) => {
    const analysis = analyzeRecordText({
      title: text,
      body: text.repeat(3),
      checklistTexts: [text],
    });
    expect(analysis.firstLine).not.toMatch(/[\r\n]/);
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
