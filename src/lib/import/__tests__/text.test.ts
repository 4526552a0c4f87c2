import * as fc from 'fast-check';

import { appendTagLine, formatTagLine } from '@/lib/import/text/append-tags';
import { convertNoteHtml } from '@/lib/import/text/convert-note-html';
import { escapePlainText } from '@/lib/import/text/escape-plain-text';
import { splitText } from '@/lib/import/text/split-text';
import { extractBodyText } from '@/lib/markdown/extract-body-text';

const SYNTAX_PIECES = [...'*_`~#>-+=|:[]()<>!\\&;.1a \n', '    ', '[ ] ', '&amp;', 'tel:1', '---'];

function toVisibleLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

describe('escapePlainText', () => {
  it('renders any text as it was written', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...SYNTAX_PIECES), maxLength: 14 });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { plainText } = extractBodyText(escapePlainText(text));

        expect(toVisibleLines(plainText)).toEqual(toVisibleLines(text));
      }),
      { seed: 7, numRuns: 5000 },
    );
  });

  it.each(['Plain (really), 2 * 3 = 6!', '#bad_sleep for @sam', 'https://example.org/_a_?b=c&d;'])(
    'leaves %j unchanged',
    (text) => {
      expect(escapePlainText(text)).toBe(text);
    },
  );
});

describe('convertNoteHtml', () => {
  it.each([
    ['One<br>two<br/><br>three', 'One\ntwo\n\nthree'],
    ['A <b>bold </b> and <i>slanted</i> <u>day</u>', 'A **bold**  and *slanted* day'],
    ['<ul><li>Tea</li><li>Cake</li></ul>After', '- Tea\n- Cake\n\nAfter'],
    ['<ol><li>Up</li><li>Down</li></ol>', '1. Up\n2. Down'],
    ['Salt &amp; pepper&nbsp;&lt;3', 'Salt & pepper <3'],
    ['2*3*4 <3 you', '2\\*3\\*4 <3 you'],
  ])('converts %j', (html, expectedMarkdown) => {
    expect(convertNoteHtml(html)).toBe(expectedMarkdown);
  });
});

describe('formatTagLine', () => {
  it.each([
    [['bad sleep', 'Bad  Sleep'], '#bad_sleep'],
    [['movies / tv', '#読書'], '#movies_tv #読書'],
    [['🙂', '---'], '🙂'],
  ])('writes the labels %j as %j', (labels, expectedLine) => {
    expect(formatTagLine(labels, new Set())).toBe(expectedLine);
  });

  it('omits a tag that the record has', () => {
    expect(formatTagLine(['Walk', 'rain'], new Set(['walk']))).toBe('#rain');
  });
});

describe('appendTagLine', () => {
  it.each([
    '```js\nopen()',
    '~~~~\n~~~',
    '- item\n  ```\n  open',
    '> ```\n> open',
    '    code',
    'a\\',
  ])('gives the tag to a body that ends in %j', (body) => {
    const { labels } = extractBodyText(appendTagLine(body, '#walk'));

    expect(labels).toEqual([{ kind: 'tag', name: 'walk' }]);
  });
});

describe('splitText', () => {
  it('returns whole characters that concatenate to the text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '🙂'), maxLength: 60 });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const parts = splitText(text, 9);

        expect(parts.flatMap((part) => [...part])).toEqual([...text]);
        expect(parts.filter((part) => [...part].length > 9)).toEqual([]);
      }),
      { seed: 7 },
    );
  });
});
