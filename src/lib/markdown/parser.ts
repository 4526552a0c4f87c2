import createMarkdownIt, { type Env, type Token } from 'markdown-it';

import { addCheckboxRules } from './rules/checkbox-rule';
import { addLabelRules } from './rules/label-rule';
import { addLinkRules } from './rules/link-rules';
import { addNestingRules } from './rules/nesting-rules';

/** The one dialect of the phone and the PC page. It adds `checkbox` and `label` inline tokens. */
export const markdownParser = createMarkdownIt({ html: false, breaks: true, linkify: true })
  .use(addNestingRules)
  .use(addLinkRules)
  .use(addCheckboxRules)
  .use(addLabelRules);

/** markdown-it stores the body's reference definitions in `environment.references`. */
export function parseMarkdown(body: string, environment: Env = {}): Token[] {
  return markdownParser.parse(body, environment);
}

/** The destination of a `link_open` or `image` token. */
export function getTokenUrl(token: Token): string {
  return String(token.attrGet(token.type === 'image' ? 'src' : 'href') ?? '');
}

export function getImageAltText(imageToken: Token): string {
  const { renderer, options } = markdownParser;
  return renderer.renderInlineAsText(imageToken.children ?? [], options, {});
}
