import type { ReactElement } from 'react';

import { ThemedText, type ThemedTextProps } from '@/components/primitives/themed-text';
import { splitLabels } from '@/lib/markdown/labels';

import { LabelLink } from './label-link';

interface LabeledTextProps extends ThemedTextProps {
  text: string;
  variant: 'display' | 'body';
}

/** Plain text whose tags and people can be tapped. */
export function LabeledText({ text, ...textProps }: LabeledTextProps): ReactElement {
  const isBold = textProps.variant === 'display';
  return (
    <ThemedText {...textProps}>
      {splitLabels(text).map((segment, index) =>
        segment.label === null ? (
          segment.text
        ) : (
          <LabelLink key={index} text={segment.text} label={segment.label} isBold={isBold} />
        ),
      )}
    </ThemedText>
  );
}
