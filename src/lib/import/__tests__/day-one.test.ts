import { createTestImage } from '../../../../dev/node/create-test-image';
import { getNoticeNames, importFile, toLocalIsoString } from './import-helpers';
import { createDayOneJson, createFile, createZip } from './test-files';

function importEntries(...entries: object[]) {
  return importFile(createFile('Journal.json', createDayOneJson(...entries)));
}

describe('Day One import', () => {
  it('makes a memo with the original dates, the heading as title and the tags', async () => {
    const { records } = await importEntries({
      text: '# Lisbon\\!\nTrams all day\\.',
      modifiedDate: '2023-05-05T10:00:00Z',
      tags: ['City trip'],
    });

    expect(records).toMatchObject([
      {
        type: 'memo',
        title: 'Lisbon!',
        body: 'Trams all day.\n\n#city_trip',
        tags: ['city_trip'],
        eventAt: '2023-05-04T09:30:00.000Z',
        createdAt: '2023-05-04T09:30:00.000Z',
        updatedAt: '2023-05-05T10:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['Asia/Tokyo', '2023-05-04T15:00:00Z', '2023-05-05T00:00:00'],
    ['America/Los_Angeles', '2023-01-01T07:30:15Z', '2022-12-31T23:30:15'],
  ])(
    'shows an entry from %s at the time of its own clock',
    async (timeZone, creationDate, time) => {
      const { records } = await importEntries({ text: 'Away', timeZone, creationDate });

      expect(records[0]?.eventAt).toBe(toLocalIsoString(time));
    },
  );

  it('reads a date that a converter wrote with a space and a short offset', async () => {
    const { records } = await importEntries({
      text: 'Away',
      creationDate: '2023-05-04 10:30+0100',
    });

    expect(records[0]?.createdAt).toBe('2023-05-04T09:30:00.000Z');
  });

  it('keeps the instant of an entry whose zone is unknown', async () => {
    const { records } = await importEntries({ text: 'Away', timeZone: 'Mars/Olympus' });

    expect(records[0]?.eventAt).toBe('2023-05-04T09:30:00.000Z');
  });

  it.each([
    ['well\\-known \\(really\\)\\!', 'well-known (really)!'],
    ['https://example\\.org/a\\_b\\-c', 'https://example.org/a_b-c'],
    ['1\\. not a list\n\\- nor this', '1\\. not a list\n\\- nor this'],
    ['\\*not emphasis\\*', '\\*not emphasis\\*'],
    ['C:\\\\.config', 'C:\\\\.config'],
    ['`a\\.b`', '`a\\.b`'],
  ])('removes only the needless escapes of %j', async (text, expectedBody) => {
    const { records } = await importEntries({ text });

    expect(records[0]?.body).toBe(expectedBody);
  });

  it('attaches the files named by md5, in the order of their links', async () => {
    const journal = createDayOneJson({
      text: '![](dayone-moment://ID2)\n\nBeach\n\n![](dayone-moment://ID1)![](dayone-moment:/audio/ID3)',
      photos: [
        { identifier: 'ID1', md5: 'aaa', type: 'jpeg' },
        { identifier: 'ID2', md5: 'bbb', type: 'jpeg' },
      ],
      audios: [{ identifier: 'ID3', md5: 'ccc', format: 'aac', duration: 5.5 }],
    });
    const { records } = await importFile(
      createZip({
        'Travel.json': journal,
        'photos/aaa.jpeg': await createTestImage(100, 50),
        'photos/bbb.jpeg': await createTestImage(4096, 1024),
        'audios/ccc.m4a': 'audio',
      }),
    );

    expect(records).toMatchObject([
      {
        body: 'Beach',
        attachments: [
          { kind: 'photo', width: 2048, height: 512 },
          { kind: 'photo', width: 100, height: 50 },
          { kind: 'audio', mimeType: 'audio/mp4', bytes: 5, durationSec: 5.5 },
        ],
      },
    ]);
  });

  it('imports every journal of a zip', async () => {
    const { records } = await importFile(
      createZip({
        'Tagebuch.json': createDayOneJson({ uuid: 'A', text: 'One' }),
        'nested/日記.json': createDayOneJson({ uuid: 'B', text: 'Two' }),
      }),
    );

    expect(records.map((record) => record.body).sort()).toEqual(['One', 'Two']);
  });

  it('skips an exact copy of an entry, and keeps a different version', async () => {
    const { records, preview } = await importEntries(
      { uuid: 'A', text: 'First' },
      { uuid: 'A', text: 'First' },
      { uuid: 'A', text: 'Edited' },
    );

    expect(records.map((record) => record.body).sort()).toEqual(['Edited', 'First']);
    expect(getNoticeNames(preview, 'repeatedEntry')).toEqual(['Journal.json, entry 2']);
  });

  it('keeps a placeholder for a missing photo, and names it', async () => {
    const { records, preview } = await importEntries({ photos: [{ md5: 'aaa', type: 'png' }] });

    expect(records[0]?.attachments).toMatchObject([{ kind: 'photo', thumbnailPath: null }]);
    expect(getNoticeNames(preview, 'missingFile')).toEqual(['photos/aaa.png']);
  });

  it.each([
    ['empty', {}, 'Journal.json, entry 1'],
    ['invalidEntry', { text: 'Undated', creationDate: 'soon' }, 'Journal.json, entry 1'],
    ['unsupportedAttachment', { text: 'Film', videos: [{ md5: 'a', type: 'mov' }] }, 'a.mov'],
    ['unusedField', { text: 'Here', location: { placeName: 'Porto' } }, 'location'],
  ] as const)('reports the reason %s', async (reason, entry, expectedName) => {
    const { preview } = await importEntries(entry);

    expect(getNoticeNames(preview, reason)).toEqual([expectedName]);
  });
});
