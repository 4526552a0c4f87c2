import { formatNumber } from '@/lib/format-quantity';

import type { ValidationIssue } from './validation';

/** Returns the issue in the user's words, for the Editor and for PC Link. */
export function describeValidationIssue(issue: ValidationIssue): string {
  switch (issue.code) {
    case 'tooLong': {
      const subject = issue.field === 'checklistItems' ? 'A row' : `The ${issue.field}`;
      return `${subject} can have up to ${formatNumber(issue.limit)} characters. This one has ${formatNumber(issue.actual)}.`;
    }
    case 'tooMany': {
      const noun = issue.field === 'attachments' ? 'photos' : 'rows';
      return `A record can have up to ${issue.limit} ${noun}. This one has ${formatNumber(issue.actual)}.`;
    }
    case 'empty':
      return 'Write something or add an attachment first.';
    case 'moodRequired':
      return 'Choose a mood first.';
    case 'endBeforeStart':
      return 'The end can’t be before the start.';
    case 'releaseRequired':
      return 'Choose when the capsule opens.';
    case 'releaseTooSoon':
      return 'The capsule must open more than a minute from now.';
    case 'reminderPassed':
      return 'Reminder time has passed';
    case 'notApplicable':
      return `This type of record has no ${issue.field}.`;
    case 'typeChanged':
      return 'A record’s type can’t be changed.';
  }
}
