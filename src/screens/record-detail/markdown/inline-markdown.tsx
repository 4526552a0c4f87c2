import type { Token } from 'markdown-it';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import {
  AstRenderer,
  hasParents,
  renderRules,
  tokensToAST,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { ThemedText, type ThemedTextProps } from '@/components/primitives/themed-text';
import { fontFamilies } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getTokenLabel } from '@/lib/markdown/rules/label-rule';

import { LabelLink } from '../label-link';
import { useOpenUrl } from './use-open-url';

// A monospaced face looks larger than the text face at the same size.
const CODE_FONT_RATIO = 0.875;

interface InlineMarkdownProps extends ThemedTextProps {
  tokens: Token[];
  /** Whether the surrounding text is bold already, as in a heading. */
  isBold?: boolean;
}

/** Renders parsed inline tokens as one text. */
export function InlineMarkdown({
  tokens,
  isBold = false,
  ...textProps
}: InlineMarkdownProps): ReactElement {
  const { colors, getTextStyle } = useTheme();
  const openUrl = useOpenUrl();

  const isInBoldText = (nodes: ASTNode[]): boolean => isBold || hasParents(nodes, 'strong');

  // Android ignores `fontWeight` and `fontStyle` for these fonts, so each style is a family.
  const renderEmphasis: RenderFunction = (node, children, parents) => {
    const nodes = [node, ...parents];
    const boldFamily = hasParents(nodes, 'em') ? fontFamilies.boldItalic : fontFamilies.bold;
    const fontFamily = isInBoldText(nodes) ? boldFamily : fontFamilies.italic;
    return (
      <Text key={node.key} style={{ fontFamily }}>
        {children}
      </Text>
    );
  };

  const rules: RenderRules = {
    ...renderRules,
    text: (node) => node.content,
    strong: renderEmphasis,
    em: renderEmphasis,
    link: (node, children) => (
      <Text
        key={node.key}
        role="link"
        onPress={() => openUrl(node.attributes.href)}
        style={[styles.link, { color: colors.link }]}
      >
        {children}
      </Text>
    ),
    label: (node, _children, parents) => {
      const label = getTokenLabel(tokens[node.tokenIndex] as Token);
      if (label === null || hasParents(parents, 'link')) return node.content;
      return (
        <LabelLink
          key={node.key}
          text={node.content}
          label={label}
          isBold={isInBoldText(parents)}
        />
      );
    },
  };
  const renderer = new AstRenderer(rules, {
    s: styles.strikethrough,
    code_inline: {
      fontFamily: fontFamilies.monospace,
      fontSize: getTextStyle(textProps.variant ?? 'body').fontSize * CODE_FONT_RATIO,
      backgroundColor: colors.controlBackground,
    },
  });

  return (
    <ThemedText {...textProps}>
      {tokensToAST(tokens).map((node) => renderer.renderNode(node, []))}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
});
