import { createEntry } from '@/lib/import/create-entry';
import { splitEntry, type PlannedRecord } from '@/lib/import/split-entry';
import type { ImportEntry } from '@/lib/import/types';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/lib/records/limits';

function splitFields(fields: Partial<ImportEntry>): PlannedRecord[] {
  const eventAt = '2024-03-14T09:00:00.000Z';
  return splitEntry(createEntry({ sourceKey: '', sourceName: '', eventAt, ...fields }), 'entry-id');
}

describe('splitEntry', () => {
  it('continues a long title in the body', () => {
    const title = 'a'.repeat(MAX_TITLE_LENGTH + 1);

    expect(splitFields({ title, body: 'Text' })).toMatchObject([
      { title: `${'a'.repeat(MAX_TITLE_LENGTH - 1)}…`, body: `${title}\n\nText` },
    ]);
  });

  it('keeps a body of exactly the limit in one record', () => {
    expect(splitFields({ body: '🙂'.repeat(MAX_BODY_LENGTH) })).toHaveLength(1);
  });

  it('continues a long body in numbered records', () => {
    const body = 'A sentence.\n\n'.repeat(16_000);

    const parts = splitFields({ title: 'Diary', body });

    expect(parts.map((part) => part.title)).toEqual(['Diary', 'Diary (2/3)', 'Diary (3/3)']);
    expect(parts.map((part) => part.body).join('')).toBe(body);
  });

  it('gives every part the tags, within the limit', () => {
    const parts = splitFields({ body: 'a'.repeat(MAX_BODY_LENGTH), labels: ['long read'] });

    expect(parts.map((part) => part.body.endsWith('\n\n#long_read'))).toEqual([true, true]);
    expect(parts.filter((part) => part.body.length > MAX_BODY_LENGTH)).toEqual([]);
  });

  it('continues the photos after the tenth in a second record', () => {
    const attachments = Array.from({ length: 12 }, (_, index) => ({
      kind: 'photo' as const,
      sourcePath: `${index}.jpg`,
    }));

    expect(splitFields({ attachments }).map((part) => part.attachments)).toEqual([
      attachments.slice(0, 10),
      attachments.slice(10),
    ]);
  });

  it('continues a long row in the next row', () => {
    const [record] = splitFields({ checklistItems: [{ text: 'a'.repeat(501), done: true }] });

    expect(record?.checklistItems).toMatchObject([
      { text: 'a'.repeat(500), done: true },
      { text: 'a', done: true },
    ]);
  });

  it('continues the rows after the 500th in a second record', () => {
    const checklistItems = Array.from({ length: 501 }, () => ({ text: 'Row', done: false }));

    const parts = splitFields({ checklistItems });

    expect(parts.map((part) => part.checklistItems.length)).toEqual([500, 1]);
  });

  it('seals every part of a capsule', () => {
    const releaseAt = '2040-01-01T00:00:00.000Z';

    const parts = splitFields({
      type: 'capsule',
      releaseAt,
      body: 'a'.repeat(MAX_BODY_LENGTH + 1),
    });

    expect(parts).toMatchObject([
      { type: 'capsule', releaseAt },
      { type: 'capsule', releaseAt },
    ]);
  });
});
