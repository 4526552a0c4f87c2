import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/composites/icon-button';

/** Narrows on a 320-point screen, so that all eight buttons stay in view. */
export function ToolbarButton({
  style,
  ...buttonProps
}: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...buttonProps} style={[{ flexShrink: 1 }, style]} />;
}
