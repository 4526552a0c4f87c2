import type { MarkdownIt, StateCore, StateInline, Token } from 'markdown-it';

import { LABEL_MARKER_KINDS, LABEL_NAME_SOURCE, splitLabels, type Label } from '../labels';

const UNDERSCORE_NAME = new RegExp(String.raw`(?=_{1,8}[\p{L}\p{N}])${LABEL_NAME_SOURCE}`, 'uy');

/** Adds `label` tokens: `content` is the text as written, and `getTokenLabel` reads the rest. */
export function addLabelRules(parser: MarkdownIt): void {
  parser.inline.ruler.before('emphasis', 'underscore_label', consumeUnderscoreName);
  // `text_join` merges escapes into the text, after which `\#` cannot be told from `#`.
  parser.core.ruler.before('text_join', 'label', insertLabelTokens);
}

export function getTokenLabel(token: Token): Label | null {
  return token.type === 'label' ? (token.meta?.label as Label) : null;
}

/** Keeps the underscores of `@_sam_` from being read as emphasis. */
function consumeUnderscoreName(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '_') return false;
  if (!(state.src.charAt(state.pos - 1) in LABEL_MARKER_KINDS)) return false;
  UNDERSCORE_NAME.lastIndex = state.pos;
  const name = UNDERSCORE_NAME.exec(state.src)?.[0];
  if (name === undefined) return false;
  if (!isSilent) state.pending += name;
  state.pos += name.length;
  return true;
}

function insertLabelTokens(state: StateCore): void {
  for (const blockToken of state.tokens) {
    if (blockToken.children === null) continue;
    blockToken.children = blockToken.children.flatMap((token, index, siblings) => {
      const previousToken = siblings[index - 1];
      const isUrlText = previousToken?.type === 'link_open' && previousToken.info === 'auto';
      if (token.type !== 'text' || isUrlText) return token;
      return splitLabels(token.content, getPrecedingCharacter(previousToken)).map((segment) => {
        const segmentToken = new state.Token(segment.label ? 'label' : 'text', '', 0);
        segmentToken.content = segment.text;
        segmentToken.level = token.level;
        segmentToken.meta = segment.label && { label: segment.label };
        return segmentToken;
      });
    });
  }
}

function getPrecedingCharacter(previousToken: Token | undefined): string {
  // An escaped backslash is text: it does not escape the marker after it.
  if (previousToken?.type !== 'text_special' || previousToken.content === '\\') return '';
  return previousToken.content.slice(-1);
}
