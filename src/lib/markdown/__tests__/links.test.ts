import { analyzeRecordText } from '../analyze-record-text';
import { isImageUrl, splitWebUrl } from '../links';
import { markdownParser } from '../parser';
import { analyzeBody } from './test-helpers';

describe('links', () => {
  it.each(['.', ',', '!', '?', ':', ';', '...', '?!', ').', '。', '，', '！'])(
    'leaves the trailing %j out of a link',
    (punctuation) => {
      expect(analyzeBody(`See https://example.org/a${punctuation} Next`).links).toEqual([
        'https://example.org/a',
      ]);
    },
  );

  it('keeps balanced parentheses in a link', () => {
    const url = 'https://example.org/Mercury_(planet)';
    expect(analyzeBody(`(${url})`).links).toEqual([url]);
  });

  it('links a www host without a scheme', () => {
    expect(analyzeBody('www.example.org/a.').links).toEqual(['https://www.example.org/a']);
  });

  it('lists a repeated link once', () => {
    expect(analyzeBody('https://example.org [a](https://example.org)').links).toHaveLength(1);
  });

  it('lists a reference definition that no link uses', () => {
    expect(analyzeBody('[docs]: https://example.org').links).toEqual(['https://example.org']);
  });

  it('lists the links of the title and the checklist rows', () => {
    const text = { title: 'https://a.example', body: '', checklistTexts: ['https://b.example'] };
    expect(analyzeRecordText(text).links).toEqual(['https://a.example', 'https://b.example']);
  });

  it.each(['`https://example.org`', 'kim@example.org', 'notes.md'])('lists none in %j', (body) => {
    expect(analyzeBody(body).links).toEqual([]);
  });

  it.each(['http://example.org', 'https://example.org', 'mailto:a@example.org', 'tel:+15550100'])(
    'makes a link to %s',
    (url) => {
      expect(markdownParser.renderInline(`[a](${url})`)).toBe(`<a href="${url}">a</a>`);
    },
  );

  it.each(['javascript:void0', 'file:///notes', 'data:text/plain,a', 'ftp://example.org', 'a.md'])(
    'leaves a link to %s as text',
    (url) => {
      expect(markdownParser.renderInline(`[a](${url})`)).toBe(`[a](${url})`);
    },
  );
});

describe('isImageUrl', () => {
  it.each([
    ['https://example.org/a.JPG?w=2', true],
    ['https://example.org/a.webp#top', true],
    ['https://example.org/view?file=a.png', false],
    ['https://example.org/a.png/comments', false],
    ['https://example.png', false],
  ])('for %s is %s', (url, expected) => {
    expect(isImageUrl(url)).toBe(expected);
  });
});

describe('splitWebUrl', () => {
  it.each([
    ['https://www.Example.org/a/b?c=1', 'example.org', '/a/b'],
    ['https://example.org/', 'example.org', ''],
    ['https://bank.example@other.example/a', 'other.example', '/a'],
  ])('splits %s into %j and %j', (url, domain, path) => {
    expect(splitWebUrl(url)).toEqual({ domain, path });
  });
});
