import { RECORD_TYPES } from '@/lib/records/types';
import { findValidationIssues } from '@/lib/records/validation';

import { generateRecords } from '../generate-records';

const NOW = Date.parse('2027-03-17T10:00:00Z');

it('generates the same records on every run', () => {
  expect([...generateRecords(50, NOW)]).toEqual([...generateRecords(50, NOW)]);
});

it('generates every type', () => {
  const types = [...generateRecords(500, NOW)].map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(RECORD_TYPES));
});

it('generates records that were valid when they were created', () => {
  const issues = [...generateRecords(500, NOW)].flatMap((record) =>
    findValidationIssues(record, null, Date.parse(record.createdAt)),
  );

  expect(issues).toEqual([]);
});
