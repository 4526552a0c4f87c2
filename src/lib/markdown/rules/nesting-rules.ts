import type { MarkdownIt, StateBlock } from 'markdown-it';

// A quote takes one level and a list two, so this allows 12 nested lists.
const MAX_CONTAINER_LEVEL = 25;
const MAX_LAZY_QUOTE_LINE_COUNT = 20;

/** Bounds the parser's depth and its look-ahead without losing any text. */
export function addNestingRules(parser: MarkdownIt): void {
  // markdown-it discards everything past `maxNesting`, so `flattenLine` has to apply first.
  parser.set({ maxNesting: MAX_CONTAINER_LEVEL + 3 });
  parser.block.ruler.before('table', 'flatten_line', flattenLine);
  parser.block.ruler.before('table', 'long_quote_end', endsLongQuote, { alt: ['blockquote'] });
}

/** Past the deepest level a line is a paragraph, and its further markers stay text. */
function flattenLine(state: StateBlock, line: number): boolean {
  if (state.level < MAX_CONTAINER_LEVEL) return false;
  state.line = line + 1;
  state.push('paragraph_open', 'p', 1).map = [line, state.line];
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = state.md.utils.asciiTrim(
    state.getLines(line, state.line, state.blkIndent, false),
  );
  inlineToken.map = [line, state.line];
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
  return true;
}

/**
 * Ends a long quote at its first line without `>`. Otherwise every quote scans ahead to the next
 * blank line, which is quadratic for alternating quoted headings and plain lines.
 */
function endsLongQuote(state: StateBlock, line: number, _end: number, isSilent: boolean): boolean {
  return (
    isSilent && state.parentType === 'blockquote' && line - state.line > MAX_LAZY_QUOTE_LINE_COUNT
  );
}
