import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

interface CheckMarkProps {
  isChecked: boolean;
}

/** The picture of a checkbox. The row around it is the control. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  const { colors } = useTheme();
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} color={colors.success} />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
}
