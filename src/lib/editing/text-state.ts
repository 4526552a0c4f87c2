// The editing commands work on the text around the cursor. None of them parses Markdown.

export interface TextSelection {
  start: number;
  end: number;
}

export interface TextState {
  text: string;
  selection: TextSelection;
}

/** Replaces a range and leaves the cursor after the replacement. */
export function replaceRange(text: string, range: TextSelection, replacement: string): TextState {
  const cursor = range.start + replacement.length;
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: cursor, end: cursor },
  };
}

export function findLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

export function findLineEnd(text: string, offset: number): number {
  const newlineOffset = text.indexOf('\n', offset);
  return newlineOffset === -1 ? text.length : newlineOffset;
}
