import { analyzeRecordText } from '../analyze-record-text';
import { normalizeLabelName, splitLabels } from '../labels';
import { analyzeBody } from './test-helpers';

describe('tags and people in a body', () => {
  it.each([
    ['Buy #milk for @sam', ['milk'], ['sam']],
    ['#Work then #work, #WORK.', ['work'], []],
    ['https://example.org/trip#day2 #travel', ['travel'], []],
    ['```\n#include\n```\n#cpp', ['cpp'], []],
    ['# Plans\n#todo, C#7 \\#no', ['todo'], []],
    ['Mail kim@example.org, tell @sam', [], ['sam']],
    ['#हिन्दी #ที่บ้าน', ['हिन्दी', 'ที่บ้าน'], []],
    ['今天＃读书，见了@小王。', ['读书'], ['小王']],
    ['**#bold** (#2027) #a#b', ['bold', '2027', 'a', 'b'], []],
    ['＠Ana and @_sam_ like #snake_case', ['snake_case'], ['ana', '_sam_']],
    ['_see #notes_', ['notes'], []],
    ['\\\\#yes', ['yes'], []],
    ['| #a |\n|-|\n| @b |', ['a'], ['b']],
    ['## Trip #travel', ['travel'], []],
  ])('reads %j as tags %j and people %j', (body, tags, people) => {
    expect(analyzeBody(body)).toMatchObject({ tags, people });
  });

  it.each([
    ['inline code', '`#include @override`'],
    ['indented code', '    #include'],
    ['a URL path', 'https://example.org/@sam/#top'],
    ['a link destination', '[profile](https://example.org/@sam)'],
    ['a URL without a scheme', 'example.org/@sam'],
    ['a URL that is not a link', 'ftp://files/#top'],
    ['an address with a non-ASCII name', 'josé@example.org'],
    ['escaped markers', '\\#a \\@b \\＃c \\＠d'],
    ['an entity', '&#35;a'],
    ['markers after a letter, digit or underscore', 'a#b 1#c x_#d'],
    ['bare markers', '# @ #, @!'],
    ['the keycap emoji', '#️⃣'],
  ])('finds none in %s', (_description, body) => {
    expect(analyzeBody(body)).toMatchObject({ tags: [], people: [] });
  });

  it('groups composed and decomposed spellings', () => {
    expect(analyzeBody('#Caf\u00e9 #cafe\u0301').tags).toEqual(['caf\u00e9']);
  });
});

describe('tags and people outside the body', () => {
  it('reads the title, the body and the checklist rows in that order', () => {
    const analysis = analyzeRecordText({ title: '#a', body: '#b', checklistTexts: ['#c @sam'] });
    expect(analysis).toMatchObject({ tags: ['a', 'b', 'c'], people: ['sam'] });
  });

  it.each(['https://example.org/#top', 'kim@example.org', '`#include`', '\\#no', 'C#7'])(
    'finds none in the title %j',
    (title) => {
      const analysis = analyzeRecordText({ title, body: '', checklistTexts: [] });
      expect(analysis).toMatchObject({ tags: [], people: [] });
    },
  );
});

describe('splitLabels', () => {
  it('keeps the text as written beside the normalized name', () => {
    expect(splitLabels('Call @Sam.')).toEqual([
      { text: 'Call ', label: null },
      { text: '@Sam', label: { kind: 'person', name: 'sam' } },
      { text: '.', label: null },
    ]);
  });
});

describe('normalizeLabelName', () => {
  it('returns lower case in NFC', () => {
    expect(normalizeLabelName('CAFE\u0301')).toBe('caf\u00e9');
  });

  it('keeps at most 30 combining marks on one letter', () => {
    expect(normalizeLabelName(`q${'\u0316'.repeat(100)}`)).toBe(`q${'\u0316'.repeat(30)}`);
  });
});
