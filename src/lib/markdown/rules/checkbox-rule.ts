import type { MarkdownIt, StateCore, Token } from 'markdown-it';

export interface Checkbox {
  /** Index in the original body, in UTF-16 code units, of the character between the brackets. */
  offset: number;
  isChecked: boolean;
}

const CHECKBOX_MARKER = /^\[([ xX])\](?:[ \t]+\n?|\n|$)/;
const LINE_ENDING = /\r\n?|\n/g;

/** Adds a `checkbox` token as the first inline child of each list item that starts with one. */
export function addCheckboxRules(parser: MarkdownIt): void {
  // `normalize` rewrites CRLF, which shifts every later offset.
  parser.core.ruler.before('normalize', 'original_source', (state) => {
    state.env.originalSource = state.src;
  });
  // Before inline parsing, so that `[x]` is never taken for a reference link.
  parser.core.ruler.before('inline', 'checkbox', insertCheckboxTokens);
}

export function getTokenCheckbox(token: Token): Checkbox | null {
  return token.type === 'checkbox' ? (token.meta?.checkbox as Checkbox) : null;
}

function insertCheckboxTokens(state: StateCore): void {
  const source = state.env.originalSource as string;
  let lineOffsets: number[] | undefined;

  state.tokens.forEach((token, index, tokens) => {
    const startsListItem =
      tokens[index - 1]?.type === 'paragraph_open' && tokens[index - 2]?.type === 'list_item_open';
    const marker = startsListItem ? CHECKBOX_MARKER.exec(token.content) : null;
    if (marker === null || token.map === null) return;

    lineOffsets ??= getLineOffsets(source);
    // Only indentation, quote markers and list markers precede the checkbox on its line.
    const offset = source.indexOf('[', lineOffsets[token.map[0]]) + 1;
    const checkbox: Checkbox = { offset, isChecked: marker[1] !== ' ' };
    const checkboxToken = new state.Token('checkbox', 'input', 0);
    checkboxToken.meta = { checkbox };
    token.content = token.content.slice(marker[0].length);
    token.children = [checkboxToken];
  });
}

function getLineOffsets(source: string): number[] {
  return [0, ...Array.from(source.matchAll(LINE_ENDING), (match) => match.index + match[0].length)];
}
