import type { ReactElement, ReactNode } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { FieldError } from './field-error';

interface ConfirmDialogProps {
  title: string;
  message: string;
  errorMessage?: string;
  cancelLabel?: string;
  onCancel: () => void;
  /** The buttons that follow Cancel. */
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  errorMessage,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} role="alertdialog" onDismiss={onCancel}>
      <p className="secondary-text">{message}</p>
      <FieldError fieldId="confirmation" message={errorMessage} />
      <div className="dialog-actions">
        <Button variant="plain" onClick={onCancel}>
          {cancelLabel}
        </Button>
        {children}
      </div>
    </Dialog>
  );
}
