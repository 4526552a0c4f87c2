import * as fc from 'fast-check';

import { CheckboxNotFoundError, findCheckboxes, setCheckboxAt } from '../checkbox';
import { markdownArbitrary } from './markdown-arbitrary';
import { analyzeBody } from './test-helpers';

function toggleCheckbox(body: string, checkboxIndex: number): string {
  const checkbox = findCheckboxes(body)[checkboxIndex];
  if (checkbox === undefined) throw new Error(`body has no checkbox with index ${checkboxIndex}`);
  return setCheckboxAt(body, checkbox.offset, !checkbox.isChecked);
}

describe('setCheckboxAt', () => {
  it.each([
    ['the second of two identical lines', '- [ ] a\n- [ ] a', 1, '- [ ] a\n- [x] a'],
    ['the line after a fence', '```\n- [ ] a\n```\n- [ ] a', 0, '```\n- [ ] a\n```\n- [x] a'],
    ['a numbered item', '1. [ ] pack', 0, '1. [x] pack'],
    ['an upper-case mark', '* [X] x', 0, '* [ ] x'],
    ['a nested item', '- [ ] a\n  - [ ] b', 1, '- [ ] a\n  - [x] b'],
    ['an item after CRLF', 'a\r\n\r\n- [ ] b\r\n- [ ] c', 1, 'a\r\n\r\n- [ ] b\r\n- [x] c'],
    ['an item after a lone CR', 'a\r- [ ] b', 0, 'a\r- [x] b'],
    ['an item indented with tabs', '-\t[ ] a\n\t-\t[ ] b', 1, '-\t[ ] a\n\t-\t[x] b'],
    ['an item in a quote', '> > - [ ] a', 0, '> > - [x] a'],
    ['an item after an emoji', '😀\n- [ ] a', 0, '😀\n- [x] a'],
    ['an item that starts on its second line', '-\n  [ ] a', 0, '-\n  [x] a'],
    ['an item without text', '- [ ]', 0, '- [x]'],
    ['an item with brackets in its text', '- [ ] [ ] a', 0, '- [x] [ ] a'],
  ])('toggles %s', (_description, body, checkboxIndex, expectedBody) => {
    expect(toggleCheckbox(body, checkboxIndex)).toBe(expectedBody);
  });

  it('leaves a checkbox that already has the state unchanged', () => {
    expect(setCheckboxAt('- [X] a', 3, true)).toBe('- [X] a');
  });

  it.each([
    ['inside a fence', '```\n- [ ] a\n```', 7],
    ['outside a list', '[ ] a', 1],
    ['in a link', '- [x](https://example.org)', 3],
    ['on the bracket', '- [ ] a', 2],
    ['past the end', '- [ ] a', 99],
  ])('refuses an offset %s', (_description, body, offset) => {
    expect(() => setCheckboxAt(body, offset, true)).toThrow(CheckboxNotFoundError);
  });
});

describe('a tick in any body', () => {
  const tickArbitrary = fc
    .tuple(markdownArbitrary, fc.nat())
    .filter(([body]) => findCheckboxes(body).length > 0)
    .map(([body, number]) => ({ body, index: number % findCheckboxes(body).length }));
  const parameters = { seed: 2027, numRuns: 300 };

  it('changes exactly one character', () => {
    const property = fc.property(tickArbitrary, ({ body, index }) => {
      const changedBody = toggleCheckbox(body, index);
      const changedUnits = changedBody.split('').filter((unit, offset) => unit !== body[offset]);
      expect([changedBody.length, changedUnits.length]).toEqual([body.length, 1]);
    });
    fc.assert(property, parameters);
  });

  it('changes the state of that checkbox only', () => {
    const property = fc.property(tickArbitrary, ({ body, index }) => {
      const expectedCheckboxes = findCheckboxes(body).map((checkbox, checkboxIndex) =>
        checkboxIndex === index ? { ...checkbox, isChecked: !checkbox.isChecked } : checkbox,
      );
      expect(findCheckboxes(toggleCheckbox(body, index))).toEqual(expectedCheckboxes);
    });
    fc.assert(property, parameters);
  });

  it('changes nothing that is derived from the text', () => {
    const property = fc.property(tickArbitrary, ({ body, index }) => {
      expect(analyzeBody(toggleCheckbox(body, index))).toEqual(analyzeBody(body));
    });
    fc.assert(property, parameters);
  });
});
