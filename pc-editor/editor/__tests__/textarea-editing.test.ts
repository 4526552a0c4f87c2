import * as fc from 'fast-check';

import { findTextChange } from '../textarea-editing';

// These emoji share a high or a low surrogate.
const textArbitrary = fc.string({ unit: fc.constantFrom('a', '*', '\n', '😀', '😁', '🈀') });
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

describe('findTextChange', () => {
  it('leaves out the common prefix and suffix', () => {
    expect(findTextChange('a word here', 'a **word** here')).toEqual({
      start: 2,
      end: 6,
      replacement: '**word**',
    });
  });

  it('turns the old text into the new text', () => {
    const property = fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      const { start, end, replacement } = findTextChange(oldText, newText);
      expect(oldText.slice(0, start) + replacement + oldText.slice(end)).toBe(newText);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('splits no surrogate pair', () => {
    const property = fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      expect(findTextChange(oldText, newText).replacement).not.toMatch(LONE_SURROGATE);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
