import { findLimitIssues, getIssueItemId, type RecordField } from '@/lib/records/validation';
import { describeValidationIssue } from '@/lib/records/validation-messages';

import type { Draft } from '../store/editor-slice';
import { findDraftIssues } from '../store/save-thunks';

/** The user's message for each invalid field, and for each invalid checklist row by its id. */
export type FieldErrors = Partial<Record<RecordField | (string & {}), string>>;

/** A limit shows while the user types. The other rules show from the first save attempt on. */
export function getFieldErrors(draft: Draft): FieldErrors {
  const issues =
    draft.validatedAt === null
      ? findLimitIssues(draft.content)
      : findDraftIssues(draft, draft.validatedAt);
  return Object.fromEntries(
    issues.map((issue) => [getIssueItemId(issue) ?? issue.field, describeValidationIssue(issue)]),
  );
}
