import { useId, useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';

interface DialogProps extends ComponentProps<'dialog'> {
  title: string;
  onDismiss: () => void;
}

/** A modal dialog that is open while it is mounted. It focuses its `data-autofocus` descendant. */
export function Dialog({ title, onDismiss, children, ...dialogProps }: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    // `close` returns the focus to the element that had it before.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={onDismiss}
      onClick={(event) => {
        // The content fills the dialog, so only a click on the backdrop has it as the target.
        if (event.target === event.currentTarget) onDismiss();
      }}
      {...dialogProps}
    >
      <div className="dialog-content">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}
