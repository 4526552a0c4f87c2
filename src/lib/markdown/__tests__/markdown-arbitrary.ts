import * as fc from 'fast-check';

const FRAGMENTS = [
  ...['\n', '\n', '\n\n', '\r\n', '\r', ' ', '  ', '    ', '\t', '\0'],
  ...['- ', '* ', '1. ', '> ', '# ', '---', '```', '`', '|', '\n|-|-|\n', '\n|a|b|\n|-|-|\n'],
  ...['\n- [ ] ', '\n  - [x] ', '\n> * [X] ', '\n2) [ ]\t', '[ ]', '[x]', '[x]: '],
  ...['*', '**', '_', '~~', '[', ']', '(', ')', '![', '<', '>', '\\', '&amp;', '<b>'],
  ...['#', '@', '＃', '#tag', '@sam', 'word', 'Two words. ', '北京。', '😀'],
  ...['https://example.org/a', 'https://example.org/a.png', '](https://example.org)', 'www.'],
];

/** Text that is dense in Markdown syntax, mixed with arbitrary Unicode. */
export const markdownArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 12 },
      { arbitrary: fc.string({ unit: 'binary', maxLength: 4 }), weight: 1 },
    ),
    { maxLength: 120, size: 'max' },
  )
  .map((fragments) => fragments.join(''));
