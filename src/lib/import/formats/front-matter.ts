import { isMap, parseDocument } from 'yaml';

// The YAML parser runs in one piece on the UI thread. A longer block is treated as text.
const MAX_FRONT_MATTER_LENGTH = 2_000_000;
// It also recurses once per level of nesting. These two bound the depth.
const MAX_LINE_LENGTH = 1000;
const MAX_BRACKET_COUNT = 500;
const FRONT_MATTER = /^\s*---[ \t]*\n((?:[^\n]*\n)*?)(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const FIELD_START = /^(?=[^\s#:-][^:\n]*:)/m;
// YAML would drop the rest of `title: Day #3` or `tags: #walk` as a comment.
const VALUE_WITH_HASH =
  /(?<![^\n])((?:title|tags?): +(?=[^\s"'[{|>])| *- +(?=#))([^#\n]*#[^\n]*)/gi;

export interface FrontMatterField {
  /** As written. */
  key: string;
  /** Scalars are always strings, so `title: 001` keeps its zeros. */
  value: unknown;
}

export interface MarkdownFile {
  /** By lower-cased key without spaces and punctuation: `Created At` is `createdat`. */
  fields: Map<string, FrontMatterField>;
  content: string;
}

/** Returns null unless `source` is a valid YAML mapping. */
function parseMapping(source: string): [key: string, value: unknown][] | null {
  if (source.split('\n').some((line) => line.length > MAX_LINE_LENGTH)) return null;
  if (source.split(/[[{]/).length > MAX_BRACKET_COUNT) return null;
  const document = parseDocument(source, {
    schema: 'failsafe',
    uniqueKeys: false,
    logLevel: 'error',
  });
  if (document.errors.length > 0 || !isMap(document.contents)) return null;
  try {
    return Object.entries(document.toJS());
  } catch (error) {
    // An alias without an anchor, as in `title: *draft*`.
    if (error instanceof ReferenceError) return null;
    throw error;
  }
}

/** Repairs the usual faults of typed YAML: an unquoted colon, uneven or no-break indentation. */
function repairField(writtenSource: string): string {
  const source = writtenSource.replace(/\u00A0/g, ' ');
  const [, key, value] = /^([^:\n]+): +(\S.*)\n*$/.exec(source) ?? [];
  if (value !== undefined) return `${key}: ${JSON.stringify(value.trim())}`;
  return source.replace(/^[ \t]*- /gm, '  - ');
}

/** `text` has LF line endings. Lines of the front matter that are not YAML stay in `content`. */
export function splitFrontMatter(text: string): MarkdownFile {
  const fields = new Map<string, FrontMatterField>();
  const [block, writtenSource = ''] =
    FRONT_MATTER.exec(text.slice(0, MAX_FRONT_MATTER_LENGTH)) ?? [];
  if (block === undefined) return { fields, content: text };

  const source = writtenSource.replace(
    VALUE_WITH_HASH,
    (_line, prefix: string, value: string) => prefix + JSON.stringify(value.trim()),
  );
  let unreadText = '';
  const wholeMapping = parseMapping(source);
  // Parsing field by field keeps one invalid line from hiding the date.
  for (const fieldSource of wholeMapping ? [source] : source.split(FIELD_START)) {
    const mapping =
      wholeMapping ?? parseMapping(fieldSource) ?? parseMapping(repairField(fieldSource));
    if (mapping === null) unreadText += fieldSource;
    for (const [key, value] of mapping ?? []) {
      fields.set(key.toLowerCase().replace(/[\s_-]/g, ''), { key, value });
    }
  }
  // Two horizontal rules around prose are not front matter.
  if (fields.size === 0 && unreadText.trim() !== '') return { fields, content: text };
  return { fields, content: unreadText + text.slice(block.length) };
}
