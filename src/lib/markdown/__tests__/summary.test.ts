import { splitSentences } from '../summary/split-sentences';
import { summarizeText } from '../summary/summarize-text';
import { analyzeBody } from './test-helpers';

describe('splitSentences', () => {
  it.each([
    ['One. Two! Three? Four', ['One.', 'Two!', 'Three?', 'Four']],
    ['一。二！三？四', ['一。', '二！', '三？', '四']],
    ['एक। दो।', ['एक।', 'दो।']],
    ['One\nTwo', ['One', 'Two']],
    ['Pi is 3.14 or so. Yes.', ['Pi is 3.14 or so.', 'Yes.']],
    ['A city, e.g. Paris. Yes.', ['A city, e.g. Paris.', 'Yes.']],
    ['Ask Dr. Kim today. Yes.', ['Ask Dr. Kim today.', 'Yes.']],
    ['Read J. Doe. So did I. Yes.', ['Read J. Doe.', 'So did I.', 'Yes.']],
    ['At 5 p.m. today. At 6 p.m. Then bed.', ['At 5 p.m. today.', 'At 6 p.m.', 'Then bed.']],
    ['She said "Go." We went.', ['She said "Go."', 'We went.']],
    ['no capitals. still two.', ['no capitals.', 'still two.']],
  ])('splits %j into %j', (text, expectedSentences) => {
    expect(splitSentences(text)).toEqual(expectedSentences);
  });
});

describe('summarizeText', () => {
  it('keeps the three sentences with the most frequent terms, in their original order', () => {
    expect(summarizeText('Fog lifted. River boat. Lunch late. River bank. River boat trip.')).toBe(
      'River boat. River bank. River boat trip.',
    );
  });

  it('divides by the square root of the term count, not by the count', () => {
    // Four single terms score 4 / √4 = 2, and one single term scores 1.
    expect(summarizeText('Fog. Rain. Snow. Herons stood quietly nearby.')).toBe(
      'Fog. Rain. Herons stood quietly nearby.',
    );
  });

  it('prefers a short sentence of frequent terms to a longer one with a greater sum', () => {
    // "River." scores 3 / √1 = 3, and the five single terms score 5 / √5 = 2.24.
    expect(summarizeText('River boat. Herons stood quietly nearby today. River bank. River.')).toBe(
      'River boat. River bank. River.',
    );
  });

  it('lifts the first sentence over one that scores 15% more', () => {
    // √4 / √3 = 1.15
    const text = 'A1 a2 a3. B1 b2 b3 b4. C1 c2 c3 c4. D1 d2 d3 d4.';
    expect(summarizeText(text)).toBe('A1 a2 a3. B1 b2 b3 b4. C1 c2 c3 c4.');
  });

  it('does not lift the first sentence over one that scores 22% more', () => {
    // √3 / √2 = 1.22
    const text = 'A1 a2. B1 b2 b3. C1 c2 c3. D1 d2 d3.';
    expect(summarizeText(text)).toBe('B1 b2 b3. C1 c2 c3. D1 d2 d3.');
  });

  it.each([
    ['English', 'It was the way it was, and that was that.'],
    ['German', 'Und das ist so, und das ist es auch.'],
    ['Russian', 'И он и она и мы и вы.'],
  ])('gives %s stopwords no weight', (_language, stopwordSentence) => {
    expect(summarizeText(`Nebel. ${stopwordSentence} Reiher. Boot.`)).toBe('Nebel. Reiher. Boot.');
  });

  it('scores a script without spaces by character bigrams', () => {
    expect(summarizeText('天气晴朗。北京会议。午饭面条。北京地铁。北京朋友。')).toBe(
      '北京会议。北京地铁。北京朋友。',
    );
  });

  it('shows a repeated sentence once', () => {
    expect(summarizeText('River boat. River boat. river boat! Fog.')).toBe('River boat. Fog.');
  });

  it('keeps the line end of a sentence without punctuation', () => {
    expect(summarizeText('Plans\nRiver boat.')).toBe('Plans\nRiver boat.');
  });

  it('shortens a sentence that never ends', () => {
    expect(summarizeText('a'.repeat(5000))).toBe(`${'a'.repeat(399)}…`);
  });
});

describe('the summary of a body', () => {
  it.each([
    [600, false],
    [601, true],
  ])('for %i characters exists: %s', (characterCount, hasSummary) => {
    const body = `Fog${'😀'.repeat(characterCount - 3)}`;
    expect(analyzeBody(body).summary !== null).toBe(hasSummary);
  });

  it('has no formatting, code or URLs', () => {
    const code = `\`\`\`\n${'run();\n'.repeat(100)}\`\`\``;
    const body = `**Fog** lifted \`x\` https://example.org/a today.\n${code}`;
    expect(analyzeBody(body).summary).toBe('Fog lifted today.');
  });

  it('is null for a long body without prose', () => {
    expect(analyzeBody(`\`\`\`\n${'run();\n'.repeat(100)}\`\`\``).summary).toBeNull();
  });
});
