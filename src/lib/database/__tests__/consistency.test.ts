import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import {
  createRecord,
  getTimeFromNow,
  MINUTE_MS,
  updateRecord,
} from '@/lib/records/__tests__/record-helpers';
import { deleteRecord } from '@/lib/records/delete-record';

import { createTestContext } from '../../../../dev/node/create-test-context';

const SLOT_COUNT = 150;

// An operation saves to, or deletes from, one of a fixed set of records.
const operation = fc.record({
  slot: fc.nat(SLOT_COUNT - 1),
  isDelete: fc.nat(3).map((value) => value === 0),
  text: fc.lorem({ maxCount: 60 }),
  tag: fc.constantFrom('red', 'green', 'blue'),
  minute: fc.integer({ min: -40, max: 40 }),
});

describe('after 1,500 seeded saves and deletes', () => {
  let context;
  const records = new Map();
  const getMarker = (slot) => `marker${slot}x`;

  beforeAll(async () => {
    context = await createTestContext();
    for (const step of fc.sample(operation, { seed: 20270110, numRuns: 1500 })) {
      const { slot, isDelete, text, tag, minute } = step;
      const record = records.get(slot);
      const body = `${text} ${getMarker(slot)} #${tag}`;
      const fields = { body, eventAt: getTimeFromNow(context, minute * MINUTE_MS) };
      if (!record) records.set(slot, await createRecord(context, fields));
      else if (!isDelete) records.set(slot, await updateRecord(context, record, fields));
      else {
        await deleteRecord(context, record.id);
        records.delete(slot);
      }
    }
  });

  it('passes the integrity check, which covers the search index', async () => {
    const rows = await context.database.query('PRAGMA integrity_check');
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
  });

  it('has one search entry for each record', async () => {
    expect(await context.database.query('SELECT rowid AS n FROM record_search_index')).toEqual(
      await context.database.query('SELECT record_number AS n FROM records ORDER BY n'),
    );
  });

  it('has label counts that match the labels', async () => {
    expect(await context.database.query('SELECT * FROM label_counts')).toEqual(
      await context.database.query(
        'SELECT kind, name, count(*) AS record_count FROM record_labels GROUP BY kind, name',
      ),
    );
  });

  it('has the words of exactly the live records on disk', async () => {
    await context.database.truncateLog();
    const bytes = readFileSync(join(context.services.directory, 'daystrand.db'));
    const slots = Array.from({ length: SLOT_COUNT }, (_, slot) => slot);
    expect(slots.filter((slot) => bytes.includes(getMarker(slot)))).toEqual(
      slots.filter((slot) => records.has(slot)),
    );
  });
});
