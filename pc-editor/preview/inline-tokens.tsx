// Record text becomes React text nodes only, so none of it is ever parsed as HTML.
import type { Token } from 'markdown-it';
import { createElement, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { getImageAltText, getTokenUrl } from '@/lib/markdown/parser';

export function ExternalLink(anchorProps: ComponentProps<'a'>): ReactElement {
  return <a target="_blank" rel="noopener noreferrer" {...anchorProps} />;
}

export function renderInlineTokens(tokens: Token[]): ReactNode[] {
  const openElements: { token: Token; precedingSiblings: ReactNode[] }[] = [];
  let siblings: ReactNode[] = [];
  tokens.forEach((token, index) => {
    const closedElement = token.nesting === -1 ? openElements.pop() : undefined;
    if (token.nesting === 1) {
      openElements.push({ token, precedingSiblings: siblings });
      siblings = [];
    } else if (closedElement) {
      closedElement.precedingSiblings.push(renderToken(closedElement.token, index, siblings));
      siblings = closedElement.precedingSiblings;
    } else {
      siblings.push(renderToken(token, index, token.content));
    }
  });
  return siblings;
}

function renderToken(token: Token, key: number, children: ReactNode): ReactNode {
  switch (token.type) {
    case 'softbreak':
    case 'hardbreak':
      return <br key={key} />;
    case 'strong_open':
    case 'em_open':
    case 's_open':
    case 'code_inline':
      return createElement(token.tag, { key }, children);
    case 'link_open':
      return (
        <ExternalLink key={key} href={getTokenUrl(token)}>
          {children}
        </ExternalLink>
      );
    case 'label':
      return (
        <span key={key} className="label-text">
          {children}
        </span>
      );
    case 'image':
      return getImageAltText(token);
    default:
      return children;
  }
}
