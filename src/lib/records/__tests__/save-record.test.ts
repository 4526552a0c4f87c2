import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { deleteRecord } from '../delete-record';
import { RecordConflictError, RecordNotFoundError, type RecordValidationError } from '../errors';
import { getRecord } from '../read-records';
import type { OpenRecord, RecordContent } from '../types';
import { describeValidationIssue } from '../validation-messages';
import {
  createAttachment,
  createItems,
  createOpenRecord,
  createRecord,
  DAY_MS,
  getTimeFromNow,
  listTitles,
  MINUTE_MS,
  updateRecord,
} from './record-helpers';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

function getMessages(saving: Promise<unknown>): Promise<string[]> {
  return saving.then(
    () => [],
    (error: RecordValidationError) => error.issues.map(describeValidationIssue),
  );
}

describe('a new record', () => {
  it.each<[string, Partial<RecordContent>]>([
    ['a title', { title: 'Plans' }],
    ['a body', { body: 'Plans' }],
    ['a checklist row', { type: 'todo', checklistItems: createItems('tent') }],
    ['a mood', { type: 'emotion', mood: 4 }],
  ])('needs nothing but %s', async (_name, fields) => {
    const { id } = await createRecord(context, fields);
    expect(await getRecord(context, id)).toMatchObject(fields);
  });

  it('needs nothing but an attachment', async () => {
    const attachments = [await createAttachment(context)];
    expect(await createRecord(context, { attachments })).toMatchObject({ attachments });
  });

  it('derives tags, people and links', async () => {
    const record = await createOpenRecord(context, {
      title: '#Trip',
      body: 'with @Sam https://example.org/a.',
    });
    expect(record).toMatchObject({
      tags: ['trip'],
      people: ['sam'],
      links: ['https://example.org/a'],
    });
  });

  it('drops blank checklist rows', async () => {
    const checklistItems = createItems('tent', '  ', 'stove');
    const record = await createOpenRecord(context, { type: 'todo', checklistItems });
    expect(record.checklistItems).toMatchObject([
      { text: 'tent', order: 0 },
      { text: 'stove', order: 1 },
    ]);
  });

  it('counts an emoji as one character', async () => {
    const title = '🙂'.repeat(120);
    expect(await createRecord(context, { title })).toMatchObject({ title });
  });

  it('keeps the text after a NUL character', async () => {
    expect(await createRecord(context, { body: 'a\0b' })).toMatchObject({ body: 'a\uFFFDb' });
  });
});

describe('validation', () => {
  it.each<[Partial<RecordContent>, string]>([
    [{ title: ' ', body: '\n' }, 'Write something or add an attachment first.'],
    [{ type: 'emotion', body: 'Tired' }, 'Choose a mood first.'],
    [{ title: 'x'.repeat(121) }, 'The title can have up to 120 characters. This one has 121.'],
    [
      { body: 'x'.repeat(100_001) },
      'The body can have up to 100,000 characters. This one has 100,001.',
    ],
    [
      { checklistItems: createItems('x'.repeat(501)) },
      'A row can have up to 500 characters. This one has 501.',
    ],
    [
      { checklistItems: createItems(...Array(501).fill('x')) },
      'A record can have up to 500 rows. This one has 501.',
    ],
    [
      { type: 'schedule', title: 'Trip', endAt: '2020-01-01T00:00:00.000Z' },
      'The end can’t be before the start.',
    ],
    [{ title: 'Trip', mood: 3 }, 'This type of record has no mood.'],
  ])('refuses input %# with its reason', async (fields, expectedMessage) => {
    expect(await getMessages(createRecord(context, fields))).toEqual([expectedMessage]);
  });

  it.each([
    [MINUTE_MS, 1],
    [MINUTE_MS + 1, 0],
  ])('gives a release in %i ms %i issues', async (durationMs, issueCount) => {
    const fields: Partial<RecordContent> = {
      type: 'capsule',
      body: 'Hello',
      releaseAt: getTimeFromNow(context, durationMs),
    };
    expect(await getMessages(createRecord(context, fields))).toHaveLength(issueCount);
  });

  it('rejects a new reminder in the past', async () => {
    const fields: Partial<RecordContent> = {
      title: 'Call',
      eventAt: getTimeFromNow(context, 5 * MINUTE_MS),
      reminderOffsetMin: 60,
    };
    expect(await getMessages(createRecord(context, fields))).toEqual(['Reminder time has passed']);
  });

  describe('after the reminder fired', () => {
    let record: OpenRecord;
    beforeEach(async () => {
      const eventAt = getTimeFromNow(context, DAY_MS);
      record = await createOpenRecord(context, { title: 'Cal', eventAt, reminderOffsetMin: 60 });
      context.services.clock.advance(2 * DAY_MS);
    });

    it('saves a corrected title', async () => {
      expect(await getMessages(updateRecord(context, record, { title: 'Call' }))).toEqual([]);
    });

    it('rejects another past fire time', async () => {
      const saving = updateRecord(context, record, { reminderOffsetMin: 10 });
      expect(await getMessages(saving)).toEqual(['Reminder time has passed']);
    });
  });
});

describe('an edit', () => {
  let record: OpenRecord;
  beforeEach(async () => {
    record = await createOpenRecord(context, { title: 'First', body: '#old' });
  });

  it('increases updatedAt although the clock moved back', async () => {
    context.services.clock.setTime(context.services.clock.now() - DAY_MS);
    const updated = await updateRecord(context, record, { title: 'Second' });
    expect(Date.parse(updated.updatedAt)).toBe(Date.parse(record.updatedAt) + 1);
  });

  it('keeps createdAt', async () => {
    context.services.clock.advance(DAY_MS);
    const updated = await updateRecord(context, record, { title: 'Second' });
    expect(updated.createdAt).toBe(record.createdAt);
  });

  it('parses the tags again', async () => {
    await updateRecord(context, record, { body: '#new' });
    expect(await listTitles(context, { tag: 'old' })).toEqual([]);
    expect(await listTitles(context, { tag: 'new' })).toEqual(['First']);
  });

  it('is refused with the current record if it started from an older one', async () => {
    await updateRecord(context, record, { title: 'Second' });
    const error = await updateRecord(context, record, { title: 'Stale' }).catch((reason) => reason);
    expect(error).toBeInstanceOf(RecordConflictError);
    expect(error.currentRecord.title).toBe('Second');
  });

  it('is refused if the record was deleted', async () => {
    await deleteRecord(context, record.id);
    await expect(updateRecord(context, record, {})).rejects.toThrow(RecordNotFoundError);
  });

  it('changes nothing if its last statement fails', async () => {
    context.services.sqlFaults.setFault({ mode: 'fail', pattern: 'INTO record_search_index' });
    await expect(updateRecord(context, record, { title: 'Second' })).rejects.toThrow('injected');
    context.services.sqlFaults.setFault(null);
    expect(await listTitles(context, { query: 'first' })).toEqual(['First']);
  });
});
