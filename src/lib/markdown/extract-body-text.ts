import type { Env, Token } from 'markdown-it';

import type { Label } from './labels';
import { getImageAltText, getTokenUrl, parseMarkdown } from './parser';
import { getTokenLabel } from './rules/label-rule';

export interface BodyText {
  /** The visible text, with code and written-out URLs. Each block ends a line. */
  plainText: string;
  /** `plainText` without code, URLs and images. */
  proseText: string;
  labels: Label[];
  urls: string[];
  /** The destinations that `plainText` does not spell out. */
  hiddenUrls: string[];
}

export function extractBodyText(body: string): BodyText {
  const bodyText: BodyText = { plainText: '', proseText: '', labels: [], urls: [], hiddenUrls: [] };
  const environment: Env = {};

  for (const token of parseMarkdown(body, environment)) {
    switch (token.type) {
      case 'inline':
        appendInlineTokens(bodyText, token.children ?? []);
        break;
      case 'fence':
      case 'code_block':
        bodyText.plainText += `${token.content}\n`;
        break;
      case 'th_close':
      case 'td_close':
        appendProse(bodyText, ' ');
        break;
      case 'paragraph_close':
      case 'heading_close':
      case 'tr_close':
        appendProse(bodyText, '\n');
        break;
    }
  }
  // A definition that no link uses is not rendered, so its link card is the only trace of it.
  for (const { href } of Object.values(environment.references ?? {}).filter(Boolean)) {
    appendHiddenUrl(bodyText, href);
  }
  return bodyText;
}

function appendInlineTokens(bodyText: BodyText, tokens: Token[]): void {
  let isInsideUrl = false;
  for (const token of tokens) {
    const label = getTokenLabel(token);
    if (label !== null) bodyText.labels.push(label);

    switch (token.type) {
      case 'text':
      case 'label':
        if (isInsideUrl) bodyText.plainText += token.content;
        else appendProse(bodyText, token.content);
        break;
      case 'code_inline':
        bodyText.plainText += token.content;
        break;
      case 'softbreak':
      case 'hardbreak':
        appendProse(bodyText, '\n');
        break;
      case 'link_open':
        isInsideUrl = token.info === 'auto';
        if (isInsideUrl) bodyText.urls.push(getTokenUrl(token));
        else appendHiddenUrl(bodyText, getTokenUrl(token));
        break;
      case 'link_close':
        isInsideUrl = false;
        break;
      case 'image':
        bodyText.plainText += ` ${getImageAltText(token)} `;
        appendHiddenUrl(bodyText, getTokenUrl(token));
        break;
    }
  }
}

function appendProse(bodyText: BodyText, text: string): void {
  bodyText.plainText += text;
  bodyText.proseText += text;
}

function appendHiddenUrl(bodyText: BodyText, url: string): void {
  bodyText.urls.push(url);
  bodyText.hiddenUrls.push(url);
}
