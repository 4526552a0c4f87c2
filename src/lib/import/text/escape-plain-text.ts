const WEB_URL = /https?:\/\/[^\s<>*`\\]+/;
const INLINE_SYNTAX = [
  /\\(?=[!-/:-@[-`{-~]|$)/, // an escape or a hard break
  /`/,
  /(?<! )\*|\*(?! )/,
  new RegExp(String.raw`(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])`, 'u'),
  /~(?=~)|(?<=~)~/,
  /\](?=[(:])/, // a link or a link definition
  /<(?=[^\s<>]+>)/, // an autolink
  /&(?=#?\w+;)/, // an entity
];
const URL_OR_INLINE_SYNTAX = new RegExp(
  `(${WEB_URL.source})|${INLINE_SYNTAX.map((pattern) => pattern.source).join('|')}`,
  'gu',
);
// A heading, a quote, a bullet, or a rule, underline or table delimiter.
const BLOCK_MARKER = /^(?=#{1,6}(?:\s|$)|>|[-+*](?:\s|$)|[-=|:][-=|:\s]*$)/;
const LIST_NUMBER = /^(\d{1,9})(?=[.)](?:\s|$))/;
const NO_BREAK_SPACE = '\u00A0';

/** Escapes what would be emphasis, code, a link or an entity. URLs and labels keep working. */
export function escapeInlineText(text: string): string {
  return text.replace(URL_OR_INLINE_SYNTAX, (match, url?: string) => url ?? `\\${match}`);
}

/** Escapes a block marker at the start of `line`, and keeps its indentation visible. */
export function escapeLineStart(line: string): string {
  if (line.trim() === '') return '';
  return line
    .replace(/^[ \t]+/, (indent) => indent.replace(/\t/g, '    ').replace(/ /g, NO_BREAK_SPACE))
    .replace(BLOCK_MARKER, '\\')
    .replace(LIST_NUMBER, '$1\\');
}

/** Returns Markdown that renders as `text`, with no more backslashes than that takes. */
export function escapePlainText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => escapeLineStart(escapeInlineText(line)))
    .join('\n');
}
