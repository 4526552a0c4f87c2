import type { ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { ThemedText } from '@/components/primitives/themed-text';

import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onHidden'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called when the user dismisses the sheet. */
  onCancel(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const variant = isDestructive ? 'danger' : 'primary';
  return (
    <Sheet
      {...sheetProps}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={variant} onPress={onConfirm} />
          <Button label={cancelLabel} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <ThemedText color="textSecondary">{message}</ThemedText>
    </Sheet>
  );
}
