import { markdownParser } from '@/lib/markdown/parser';

import { escapeInlineText, escapeLineStart } from './escape-plain-text';

// Only the tags of Daylio's editor count as HTML, so that `a <3 b` and `<name>` stay text.
const BLOCK_TAG = /<(\/?(?:br|p|div|ul|ol|li))(?:\s[^<>]*)?\/?>/i;
const INLINE_TAG = /<\/?(?:b|strong|i|em|u|s|strike|del|span|font)(?:\s[^<>]*)?>/gi;
// Markdown cannot emphasize part of a word reliably, so that becomes plain text.
const EMPHASIS = /(?<=^|[\s(])<(b|strong|i|em|s|strike|del)>([^<]+)<\/\1>(?=$|[\s).,:;!?])/i;
const EMPHASIS_MARKERS: Record<string, string> = { b: '**', strong: '**', i: '*', em: '*' };
const STRIKETHROUGH_MARKER = '~~';

export function convertHtmlToText(html: string): string {
  return html
    .replace(INLINE_TAG, '')
    .replace(/&nbsp;/g, ' ')
    .replace(/&#?\w+;/g, markdownParser.utils.unescapeAll);
}

function convertLine(html: string): string {
  // `split` returns text, tag name and emphasized text in turn.
  const parts = html.split(EMPHASIS);
  let markdown = '';
  for (let index = 0; index < parts.length; index += 3) {
    const [text = '', tagName = '', emphasizedHtml = ''] = parts.slice(index, index + 3);
    const marker = EMPHASIS_MARKERS[tagName.toLowerCase()] ?? STRIKETHROUGH_MARKER;
    markdown += escapeInlineText(convertHtmlToText(text));
    markdown += escapeInlineText(convertHtmlToText(emphasizedHtml)).replace(
      /\S(?:.*\S)?/,
      (trimmedText) => marker + trimmedText + marker,
    );
  }
  return escapeLineStart(markdown);
}

/** Converts a Daylio note, which is plain text or simple HTML, to Markdown. */
export function convertNoteHtml(html: string): string {
  // `split` returns text and tag name in turn.
  const parts = html.replace(/\r\n?|\n/g, '<br>').split(BLOCK_TAG);
  let markdown = convertLine(parts[0] ?? '');
  let listNumber: number | null = null;
  for (let index = 1; index < parts.length; index += 2) {
    const tagName = parts[index]?.toLowerCase();
    if (tagName === 'ol' || tagName === 'ul') listNumber = tagName === 'ol' ? 1 : null;
    if (tagName === 'li') markdown += listNumber === null ? '\n- ' : `\n${listNumber++}. `;
    else if (tagName === 'br' || tagName === 'div') markdown += '\n';
    else if (tagName !== '/li' && tagName !== '/div') markdown += '\n\n';
    markdown += convertLine(parts[index + 1] ?? '');
  }
  return markdown.replace(/\n{3,}/g, '\n\n').trim();
}
