import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { BlockContent, MarkdownBlock } from '@/lib/markdown/blocks/types';

import { TASK_PADDING, TaskRow, useTaskTextStyle } from '../task-row';
import type { Ticks } from '../use-ticks';
import { BlockGutters } from './block-gutters';
import { CodeBlock } from './code-block';
import { InlineMarkdown } from './inline-markdown';
import { LinkCard } from './link-card';
import { RemoteImage } from './remote-image';
import { TableBlock } from './table-block';

const GAPS = { none: 0, tight: spacing.xs, normal: spacing.md };
const MAX_LARGE_HEADING_LEVEL = 2;

interface MarkdownBlockViewProps {
  block: MarkdownBlock;
  ticks: Ticks;
}

export function MarkdownBlockView({ block, ticks }: MarkdownBlockViewProps): ReactElement {
  const { content, gutters } = block;
  const lastGutter = gutters.at(-1);
  const checkbox = lastGutter?.type === 'checkbox' ? lastGutter.checkbox : null;
  const gap = getGap(block);
  // A task has padding of its own, which counts toward the gap.
  const paddingTop = checkbox ? Math.max(0, gap - TASK_PADDING) : gap;
  const contentView = <BlockContentView content={content} ticks={ticks} />;

  return (
    <View testID="markdown-block" style={styles.row}>
      <BlockGutters
        gutters={gutters}
        gap={paddingTop}
        firstLineOffset={checkbox ? TASK_PADDING : 0}
      />
      <View style={[styles.content, { paddingTop }]}>
        {checkbox ? (
          <TaskRow
            label={getTaskLabel(content)}
            isChecked={ticks.isCheckboxChecked(checkbox)}
            onToggle={() => ticks.toggleCheckbox(checkbox)}
          >
            {contentView}
          </TaskRow>
        ) : (
          contentView
        )}
      </View>
    </View>
  );
}

interface BlockContentViewProps {
  content: BlockContent;
  ticks: Ticks;
}

function BlockContentView({ content, ticks }: BlockContentViewProps): ReactElement {
  const { colors } = useTheme();
  const getTaskTextStyle = useTaskTextStyle();
  switch (content.type) {
    case 'text': {
      const { tokens, headingLevel, checkbox } = content;
      return (
        <InlineMarkdown
          tokens={tokens}
          role={headingLevel === null ? undefined : 'heading'}
          variant={getTextVariant(headingLevel)}
          isBold={headingLevel !== null}
          // The press that starts a selection would also toggle a task.
          selectable={checkbox === null}
          style={checkbox && getTaskTextStyle(ticks.isCheckboxChecked(checkbox))}
        />
      );
    }
    case 'image':
      return <RemoteImage url={content.url} altText={content.altText} />;
    case 'link':
      return <LinkCard url={content.url} />;
    case 'code':
      return <CodeBlock {...content} />;
    case 'table':
      return <TableBlock {...content} />;
    case 'divider':
      return <View role="separator" style={[styles.divider, { backgroundColor: colors.axis }]} />;
  }
}

function getGap({ content, gap }: MarkdownBlock): number {
  const isHeading = content.type === 'text' && content.headingLevel !== null;
  return isHeading && gap === 'normal' ? spacing.xl : GAPS[gap];
}

function getTextVariant(headingLevel: number | null): TextVariant {
  if (headingLevel === null) return 'body';
  return headingLevel <= MAX_LARGE_HEADING_LEVEL ? 'title' : 'itemTitle';
}

function getTaskLabel(content: BlockContent): string {
  const tokens = content.type === 'text' ? content.tokens : [];
  const texts = tokens.map((token) => (token.tag === 'br' ? ' ' : token.content));
  return texts.join('').trim() || 'Task';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  divider: { height: 1, marginVertical: spacing.sm },
});
