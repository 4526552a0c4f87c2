import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { fontFamilies } from '@/constants/theme';
import { useShowTimeline } from '@/hooks/use-show-timeline';
import { useTheme } from '@/hooks/use-theme';
import type { Label } from '@/lib/markdown/labels';

interface LabelLinkProps {
  text: string;
  label: Label;
  isBold: boolean;
}

/** A tag or person inside a text. Its weight differs too, so that color is not the only signal. */
export function LabelLink({ text, label, isBold }: LabelLinkProps): ReactElement {
  const { colors } = useTheme();
  const showTimeline = useShowTimeline();
  const fontFamily = isBold ? fontFamilies.semiBold : fontFamilies.medium;
  return (
    <Text
      role="link"
      onPress={() => showTimeline({ [label.kind]: label.name })}
      style={{ color: colors.link, fontFamily }}
    >
      {text}
    </Text>
  );
}
