import { findLineEnd, findLineStart, replaceRange, type TextState } from './text-state';

const LIST_PREFIX = /^([ \t]*)(?:([-*+])|(\d{1,9})([.)])) +(\[[ xX]\] +)?/;
const LIST_MARKERS = { bullet: '- ', checkbox: '- [ ] ' };

export type ListStyle = keyof typeof LIST_MARKERS;

/**
 * Call it right after Return inserted a newline before the cursor. It repeats the list marker of
 * the line above, or ends the list if that item is empty. Returns null outside a list.
 */
export function continueList({ text, selection }: TextState): TextState | null {
  const cursor = selection.start;
  if (text[cursor - 1] !== '\n') return null;
  const lineStart = findLineStart(text, cursor - 1);
  const line = text.slice(lineStart, cursor - 1);
  const match = LIST_PREFIX.exec(line);
  if (!match) return null;

  const [prefix, indent, bullet, number, delimiter, checkbox] = match;
  if (prefix === line && findLineEnd(text, cursor) === cursor) {
    // The blank line keeps the next paragraph from joining the last item.
    return replaceRange(text, { start: lineStart, end: cursor }, lineStart === 0 ? '' : '\n');
  }
  const marker = bullet ?? `${Number(number) + 1}${delimiter}`;
  const nextPrefix = `${indent}${marker} ${checkbox ? '[ ] ' : ''}`;
  return replaceRange(text, { start: cursor, end: cursor }, nextPrefix);
}

function getListStyle(line: string): ListStyle | null {
  const [, , bullet, , , checkbox] = LIST_PREFIX.exec(line) ?? [];
  if (checkbox) return 'checkbox';
  return bullet ? 'bullet' : null;
}

/** Makes the selected lines a list of `style`, or plain lines if they are one already. */
export function toggleList({ text, selection }: TextState, style: ListStyle): TextState {
  const start = findLineStart(text, selection.start);
  const end = findLineEnd(text, selection.end);
  const lines = text.slice(start, end).split('\n');
  const marker = lines.every((line) => getListStyle(line) === style) ? '' : LIST_MARKERS[style];
  const changedLines = lines.map((line) =>
    line.replace(LIST_PREFIX, '$1').replace(/^[ \t]*/, `$&${marker}`),
  );
  return replaceRange(text, { start, end }, changedLines.join('\n'));
}
