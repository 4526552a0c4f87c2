import type { ReactElement } from 'react';

import { FieldError } from '@/components/primitives/field-error';
import type { RecordField, ValidationIssue } from '@/lib/records/validation';
import { describeValidationIssue } from '@/lib/records/validation-messages';

/** Returns the checklist row that an issue is about, if it is about a single one. */
export function getIssueItemId(issue: ValidationIssue): string | undefined {
  return 'itemId' in issue ? issue.itemId : undefined;
}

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
