import type { OpenRecord } from './types';
import type { ValidationIssue } from './validation';

export class RecordValidationError extends Error {
  constructor(readonly issues: ValidationIssue[]) {
    super(`invalid record: ${JSON.stringify(issues)}`);
  }
}

/** The record changed after the caller read it. */
export class RecordConflictError extends Error {
  constructor(readonly currentRecord: OpenRecord) {
    super(`record ${currentRecord.id} changed; its updatedAt is ${currentRecord.updatedAt}`);
  }
}

export class RecordSealedError extends Error {
  constructor(recordId: string, releaseAt: string) {
    super(`record ${recordId} is sealed until ${releaseAt}`);
  }
}

export class RecordNotFoundError extends Error {
  constructor(recordId: string) {
    super(`record ${recordId} does not exist or was deleted`);
  }
}
