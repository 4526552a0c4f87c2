import MarkdownIt, { type Token } from 'markdown-it';

import { isImageUrl, isWebUrl } from '../links';
import { getImageAltText, getTokenUrl } from '../parser';
import { MAX_BLOCK_LENGTH, MAX_BLOCK_LINE_COUNT, splitText } from './split-text';
import type { BlockContent } from './types';

// A token costs a view however short its text is, and a line break costs a line.
const MIN_TOKEN_WEIGHT = 5;
const LINE_BREAK_WEIGHT = MAX_BLOCK_LENGTH / MAX_BLOCK_LINE_COUNT;
// Past this weight a run ends at the next line break, where the split is invisible.
const PREFERRED_RUN_WEIGHT = MAX_BLOCK_LENGTH;
const MAX_RUN_WEIGHT = 2 * MAX_BLOCK_LENGTH;
// `link_open`, `text`, `link_close`
const BARE_URL_TOKEN_COUNT = 3;

type Embed = Extract<BlockContent, { type: 'image' | 'link' }>;
export type InlinePart = Embed | { type: 'tokens'; tokens: Token[] };

/**
 * Splits a paragraph's tokens into short balanced runs and the embeds between them: images and,
 * if `embedsLinks` is true, URLs that have a line to themselves.
 */
export function splitInlineTokens(inlineTokens: Token[], embedsLinks: boolean): InlinePart[] {
  const tokens = removeRepeatedEmphasis(inlineTokens).flatMap(splitLongToken);
  const parts: InlinePart[] = [];
  const openTokens: Token[] = [];
  let run: Token[] = [];
  let runWeight = 0;

  function endRun(): void {
    if (run.some((token) => token.content.trim() !== '')) {
      const closeTokens = openTokens.map(createCloseToken).reverse();
      parts.push({ type: 'tokens', tokens: [...trimLineBreaks(run), ...closeTokens] });
    }
    run = [...openTokens];
    runWeight = 0;
  }

  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index] as Token;
    const embed = getEmbed(tokens, index, embedsLinks);
    if (embed !== null) {
      endRun();
      parts.push(embed);
      if (token.type === 'link_open') index += BARE_URL_TOKEN_COUNT - 1;
      continue;
    }
    const weight = getTokenWeight(token);
    if (runWeight + weight > (isLineBreak(token) ? PREFERRED_RUN_WEIGHT : MAX_RUN_WEIGHT)) endRun();
    run.push(token);
    runWeight += weight;
    if (token.nesting === 1) openTokens.push(token);
    if (token.nesting === -1) openTokens.pop();
  }
  endRun();
  return parts;
}

export function getTokenWeight(token: Token): number {
  return isLineBreak(token) ? LINE_BREAK_WEIGHT : Math.max(token.content.length, MIN_TOKEN_WEIGHT);
}

/** Italic inside italic looks the same, and thousands of levels would overflow the renderer. */
export function removeRepeatedEmphasis(tokens: Token[]): Token[] {
  const depthsByTag = new Map<string, number>();
  return tokens.filter((token) => {
    if (token.nesting === 0 || token.tag === 'a') return true;
    const previousDepth = depthsByTag.get(token.tag) ?? 0;
    const depth = previousDepth + token.nesting;
    depthsByTag.set(token.tag, depth);
    return previousDepth === 0 || depth === 0;
  });
}

function getEmbed(tokens: Token[], index: number, embedsLinks: boolean): Embed | null {
  const token = tokens[index];
  if (token?.type === 'image') {
    return { type: 'image', url: getTokenUrl(token), altText: getImageAltText(token) };
  }
  const urlEnd = index + BARE_URL_TOKEN_COUNT;
  const isBareUrl =
    token?.type === 'link_open' &&
    token.info === 'auto' &&
    tokens[urlEnd - 1]?.type === 'link_close';
  if (!isBareUrl) return null;

  const url = getTokenUrl(token);
  if (isImageUrl(url)) return { type: 'image', url, altText: '' };
  const hasOwnLine = [tokens[index - 1], tokens[urlEnd]].every(
    (neighbor) => neighbor === undefined || isLineBreak(neighbor),
  );
  return embedsLinks && hasOwnLine && isWebUrl(url) ? { type: 'link', url } : null;
}

function splitLongToken(token: Token): Token | Token[] {
  if (token.content.length <= MAX_BLOCK_LENGTH || token.type === 'image') return token;
  return splitText(token.content).map((content) =>
    Object.assign(new MarkdownIt.Token(token.type, token.tag, 0), token, { content }),
  );
}

function createCloseToken(openToken: Token): Token {
  return new MarkdownIt.Token(openToken.type.replace('_open', '_close'), openToken.tag, -1);
}

/** Removes the line breaks before the first text and after the last. */
function trimLineBreaks(tokens: Token[]): Token[] {
  const hasText = tokens.map((token) => token.content.trim() !== '');
  const firstIndex = hasText.indexOf(true);
  const lastIndex = hasText.lastIndexOf(true);
  return tokens.filter(
    (token, index) => !isLineBreak(token) || (index > firstIndex && index < lastIndex),
  );
}

function isLineBreak(token: Token): boolean {
  return token.type === 'softbreak' || token.type === 'hardbreak';
}
