import type { ReactElement } from 'react';

import { FieldError } from '@/components/primitives/field-error';
import { getIssueItemId, type RecordField, type ValidationIssue } from '@/lib/records/validation';
import { describeValidationIssue } from '@/lib/records/validation-messages';

interface FieldErrorsProps {
  issues: ValidationIssue[];
  fields: RecordField[];
}

/** Shows the issues of `fields`. A checklist row shows its own. */
export function FieldErrors({ issues, fields }: FieldErrorsProps): ReactElement {
  return (
    <>
      {issues
        .filter((issue) => fields.includes(issue.field) && !getIssueItemId(issue))
        .map((issue) => (
          <FieldError key={issue.code} message={describeValidationIssue(issue)} />
        ))}
    </>
  );
}
