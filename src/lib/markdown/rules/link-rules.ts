import type { MarkdownIt } from 'markdown-it';

import { isOpenableUrl } from '../links';

const WWW_PREFIX = 'www.';
// linkify-it already leaves out the other trailing punctuation.
const TRAILING_PUNCTUATION = '.,:;!?~';

/** Links http, https, mailto and tel destinations, and bare `www.` hosts. The rest stays text. */
export function addLinkRules(parser: MarkdownIt): void {
  const { linkify } = parser;
  parser.validateLink = isOpenableUrl;

  for (const scheme of ['http:', 'https:']) {
    linkify.add(scheme, {
      validate: (text, offset) => measureUrl(linkify.re.get_http_validator(), text, offset),
    });
  }
  linkify.add(WWW_PREFIX, {
    validate: (text, offset) => measureUrl(linkify.re.get_relative_proto_validator(), text, offset),
    normalize: (match) => {
      match.url = `https://${match.url}`;
    },
  });
}

/** The length of the match of the sticky `pattern` at `offset`, without trailing punctuation. */
function measureUrl(pattern: RegExp, text: string, offset: number): number {
  pattern.lastIndex = offset;
  let length = pattern.exec(text)?.[0].length ?? 0;
  while (length > 0 && TRAILING_PUNCTUATION.includes(text.charAt(offset + length - 1))) length -= 1;
  return length;
}
