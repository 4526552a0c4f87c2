import { completeLabel, findPartialLabel, insertLabelMarker } from '../label-completion';
import { continueList, toggleList } from '../list-commands';
import { toggleBold } from '../toggle-bold';

// In these tests one `|` marks the cursor, and two mark a selection.
function parseState(markedText: string) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text: markedText.replaceAll('|', ''), selection: { start, end } };
}

it.each([
  ['- tent\n|', '- tent\n- |'],
  ['  * [x] tent\n|', '  * [x] tent\n  * [ ] |'],
  ['9. tent\n|', '9. tent\n10. |'],
  ['- tent\n|stove', '- tent\n- |stove'],
  ['- tent\n- \n|', '- tent\n\n|'],
])('Return turns %j into %j', (input, expected) => {
  expect(continueList(parseState(input))).toEqual(parseState(expected));
});

it.each(['tent\n|', '-5 degrees\n|', '- tent\n\n|'])('Return leaves %j alone', (input) => {
  expect(continueList(parseState(input))).toBeNull();
});

it.each([
  ['bullet', 'te|nt', '- tent|'],
  ['bullet', '- tent|', 'tent|'],
  ['checkbox', '- tent|', '- [ ] tent|'],
  ['checkbox', '|tent\nstove|\nmap', '- [ ] tent\n- [ ] stove|\nmap'],
] as const)('the %s command turns %j into %j', (style, input, expected) => {
  expect(toggleList(parseState(input), style)).toEqual(parseState(expected));
});

it.each([
  ['a |word |b', 'a **|word|** b'],
  ['**|word|**', '|word|'],
  ['a |', 'a **|**'],
  ['**word|**', '**word**|'],
])('bold turns %j into %j', (input, expected) => {
  expect(toggleBold(parseState(input))).toEqual(parseState(expected));
});

it.each([
  ['Run #He|', { kind: 'tag', prefix: 'he' }],
  ['见了＠小|', { kind: 'person', prefix: '小' }],
  ['@|', { kind: 'person', prefix: '' }],
])('finds the partial label in %j', (input, expected) => {
  expect(findPartialLabel(parseState(input))).toMatchObject(expected);
});

it.each(['kim@exa|', 'C#|', '#done |', '##|'])('finds no partial label in %j', (input) => {
  expect(findPartialLabel(parseState(input))).toBeNull();
});

it('completes a label without doubling the space after it', () => {
  const state = parseState('Run #he| today');
  expect(completeLabel(state.text, findPartialLabel(state)!, 'health')).toEqual(
    parseState('Run #health |today'),
  );
});

it('separates an inserted marker from the word before it', () => {
  expect(insertLabelMarker(parseState('Run|'), 'tag')).toEqual(parseState('Run #|'));
});
