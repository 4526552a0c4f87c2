import type { AriaAttributes, ReactElement } from 'react';

interface FieldErrorProps {
  fieldId: string;
  message: string | undefined;
}

export function FieldError({ fieldId, message }: FieldErrorProps): ReactElement | null {
  if (message === undefined) return null;
  return (
    <p id={`${fieldId}-error`} className="field-error" role="alert">
      {message}
    </p>
  );
}

/** The attributes that link a control to its `FieldError`. */
export function getErrorAttributes(fieldId: string, message: string | undefined): AriaAttributes {
  return message === undefined
    ? {}
    : { 'aria-invalid': true, 'aria-describedby': `${fieldId}-error` };
}
