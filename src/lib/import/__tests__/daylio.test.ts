import { UnmappedMoodError } from '@/lib/import/run-import';

import { getNoticeNames, importFile, previewFile, toLocalIsoString } from './import-helpers';
import { createDaylioFile, createFile } from './test-files';

const CLEAN_FILE = createDaylioFile(
  '2024-03-14,14 March,Thursday,14:03,rad,"walk | bad sleep",Sun,"Out, at last"',
);

describe('Daylio import', () => {
  it('makes an emotion with its activities as tags', async () => {
    const { records } = await importFile(CLEAN_FILE);

    expect(records).toMatchObject([
      {
        type: 'emotion',
        mood: 5,
        title: 'Sun',
        body: 'Out, at last\n\n#walk #bad_sleep',
        tags: ['walk', 'bad_sleep'],
        eventAt: toLocalIsoString('2024-03-14T14:03'),
        createdAt: toLocalIsoString('2024-03-14T14:03'),
      },
    ]);
  });

  it('reads a file in which a note holds a Markdown table', async () => {
    const file = createDaylioFile('2024-03-14,14 March,Thursday,14:03,rad,,,"|a|b|\n|---|---|"');

    expect((await importFile(file)).records).toMatchObject([{ mood: 5 }]);
  });

  it.each([
    [
      'a byte-order mark, CRLF and blank rows',
      '\uFEFFfull_date,time,mood,activities,note_title,note\r\n\r\n,,,,,\r\n2024-03-14,14:03,rad,walk | bad sleep,Sun,"Out, at last"\r\n\r\n',
    ],
    [
      'semicolons and a sep line',
      'sep=;\nfull_date;time;mood;activities;note_title;note\n14.03.2024;14:03:00;rad;walk | bad sleep;Sun;Out, at last',
    ],
    [
      'other header case and order',
      'Note\tMOOD\tFull Date\tNote Title\tTime\tActivities\nOut, at last\tRad \t3/14/2024\tSun\t2:03\u202FPM\twalk|bad sleep',
    ],
    [
      'the early columns year and date',
      'year,date,time,mood,activities,note_title,note\n2024,March 14,2:03 pm,rad,walk | bad sleep,Sun,"Out, at last"',
    ],
  ])('gives the same records for a file with %s', async (_description, text) => {
    const { records } = await importFile(createFile('daylio.csv', text));

    expect(records).toEqual((await importFile(CLEAN_FILE)).records);
  });

  it('lists custom mood names by frequency', async () => {
    const preview = await previewFile(
      createDaylioFile(
        '2024-03-14,,,09:00,müde,,,',
        '2024-03-15,,,09:00,Gut,,,',
        '2024-03-16,,,09:00,gut ,,,',
        '2024-03-17,,,09:00,meh,,,',
      ),
    );

    expect(preview.customMoods).toEqual([
      { name: 'gut', recordCount: 2 },
      { name: 'müde', recordCount: 1 },
    ]);
  });

  it('gives a custom mood the chosen face and keeps its name as a tag', async () => {
    const file = createDaylioFile('2024-03-14,,,09:00,worn out,,,');

    const { records } = await importFile(file, { moodMapping: new Map([['worn out', 2]]) });

    expect(records).toMatchObject([{ mood: 2, tags: ['worn_out'] }]);
  });

  it('refuses to import a custom mood without a face', async () => {
    const file = createDaylioFile('2024-03-14,,,09:00,worn out,,,');

    await expect(importFile(file)).rejects.toThrow(UnmappedMoodError);
  });

  it('refuses more custom moods than a user can map', async () => {
    const rows = Array.from({ length: 201 }, (_, index) => `2024-03-14,,,09:00,mood ${index},,,`);

    await expect(previewFile(createDaylioFile(...rows))).rejects.toMatchObject({
      problem: { code: 'tooManyMoods' },
    });
  });

  it('keeps two identical rows as two records', async () => {
    const row = '2024-03-14,,,20:00,good,,,';

    const { records } = await importFile(createDaylioFile(row, row));

    expect(records).toHaveLength(2);
  });

  it('stops at an ambiguous date and names its line and value', async () => {
    const file = createDaylioFile(
      '2024-03-14,,,09:00,good,,,"two\nlines"',
      '01/02/2024,,,09:00,good,,,',
    );

    await expect(previewFile(file)).rejects.toMatchObject({
      problem: { code: 'ambiguousDate', lineNumber: 4, value: '01/02/2024' },
    });
  });

  it('reads an ambiguous date in the order that another row proves', async () => {
    const file = createDaylioFile('01/02/2024,,,09:00,good,,,', '01/25/2024,,,09:00,good,,,');

    const { records } = await importFile(file);

    expect(records[0]?.eventAt).toBe(toLocalIsoString('2024-01-02T09:00'));
  });

  it('reads an ambiguous date in the order that the user chose', async () => {
    const file = createDaylioFile('01/02/2024,,,09:00,good,,,');

    const { records } = await importFile(file, { dateOrder: 'dayFirst' });

    expect(records[0]?.eventAt).toBe(toLocalIsoString('2024-02-01T09:00'));
  });

  it('skips a row with an impossible date and names it', async () => {
    const preview = await previewFile(createDaylioFile('2024-02-30,,,09:00,good,,,'));

    expect(getNoticeNames(preview, 'unreadableDate')).toEqual([
      'daylio.csv, line 2: “2024-02-30 09:00”',
    ]);
  });

  it('stops at a quote that would swallow the following rows', async () => {
    const file = createDaylioFile('2024-03-14,,,09:00,good,,,"open', '2024-03-15,,,09:00,good,,,');

    await expect(previewFile(file)).rejects.toMatchObject({
      problem: { code: 'unclosedQuote', lineNumber: 2 },
    });
  });

  it('names a missing column', async () => {
    const file = createFile('daylio.csv', 'full_date,time,note\n2024-03-14,09:00,Hello');

    await expect(previewFile(file)).rejects.toMatchObject({
      problem: { code: 'missingColumns', columnNames: ['mood'] },
    });
  });
});
