import { createTestImage } from '../../../../dev/node/create-test-image';
import { getNoticeNames, importFile } from './import-helpers';
import { createKeepJson, createZip } from './test-files';

function importNote(note: object, otherFiles: Record<string, string | Uint8Array> = {}) {
  return importFile(
    createZip({ 'Takeout/Notizen/Note.json': createKeepJson(note), ...otherFiles }),
  );
}

describe('Google Keep import', () => {
  it('makes a memo with the times converted from microseconds', async () => {
    const { records } = await importNote({
      title: 'Wi-Fi\nupstairs',
      textContent: 'Ask Sam',
      userEditedTimestampUsec: 1_660_000_000_000_000,
      labels: [{ name: 'Home / flat' }],
    });

    expect(records).toMatchObject([
      {
        type: 'memo',
        title: 'Wi-Fi upstairs',
        body: 'Ask Sam\n\n#home_flat',
        eventAt: '2022-04-15T05:20:00.123Z',
        createdAt: '2022-04-15T05:20:00.123Z',
        updatedAt: '2022-08-08T23:06:40.000Z',
      },
    ]);
  });

  it('makes a to-do of a list', async () => {
    const { records } = await importNote({
      listContent: [
        { text: 'Eggs', isChecked: true },
        { text: '', isChecked: false },
        { text: 'Rice', isChecked: false },
      ],
    });

    expect(records).toMatchObject([
      {
        type: 'todo',
        checklistItems: [
          { text: 'Eggs', done: true },
          { text: 'Rice', done: false },
        ],
      },
    ]);
  });

  it('shows text that looks like Markdown as it was written', async () => {
    const { records } = await importNote({ textContent: '# 2*3*4' });

    expect(records[0]?.body).toBe('\\# 2\\*3\\*4');
  });

  it('skips a trashed note and names it', async () => {
    const { records, preview } = await importNote({ textContent: 'Old', isTrashed: true });

    expect(records).toEqual([]);
    expect(getNoticeNames(preview, 'trashed')).toEqual(['Note.json']);
  });

  it.each([
    ['font-weight:700', ['text formatting']],
    ['font-weight:400', []],
  ])('reports text styled with %s as skipping %j', async (style, expectedNames) => {
    const textContentHtml = `<p><span style="${style}">Ask Sam</span></p>`;
    const { preview } = await importNote({ textContent: 'Ask Sam', textContentHtml });

    expect(getNoticeNames(preview, 'unusedField')).toEqual(expectedNames);
  });

  it('makes no records of the HTML twins and the list of labels', async () => {
    const { records } = await importNote(
      { textContent: 'Once' },
      { 'Takeout/Notizen/Note.html': '<html>Once</html>', 'Takeout/Notizen/Labels.txt': 'Home' },
    );

    expect(records).toMatchObject([{ body: 'Once' }]);
  });

  it('finds a photo that the note lists with another extension', async () => {
    const { records } = await importNote(
      { attachments: [{ filePath: '1a.2b.jpeg', mimetype: 'image/jpeg' }] },
      { 'Takeout/Notizen/1a.2b.jpg': await createTestImage(30, 20) },
    );

    expect(records[0]?.attachments).toMatchObject([{ kind: 'photo', width: 30 }]);
  });

  it('keeps saved links that the text does not contain', async () => {
    const { records } = await importNote({
      textContent: 'https://example.org/a_',
      annotations: [{ url: 'https://example.org/a_' }, { url: 'https://example.org/b' }],
    });

    expect(records[0]?.body).toBe('https://example.org/a_\n\nhttps://example.org/b');
  });

  it('imports the other notes when one file is damaged', async () => {
    const { records, preview } = await importNote(
      { textContent: 'Intact' },
      { 'Takeout/Notizen/Cut.json': '{"title": "Cu' },
    );

    expect(records).toMatchObject([{ body: 'Intact' }]);
    expect(getNoticeNames(preview, 'invalidJson')).toEqual(['Takeout/Notizen/Cut.json']);
  });
});
