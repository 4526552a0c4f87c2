import { createTestImage } from '../../../../dev/node/create-test-image';
import { getNoticeNames, importFile, previewFile, toLocalIsoString } from './import-helpers';
import { createFile, createZip } from './test-files';

const CLEAN_NOTE =
  '---\ntitle: Walk\ncreated: 2021-06-15 08:30\ntags: [rain, old town]\n---\n\nWet.\n';

function importNote(text: string, name = 'note.md') {
  return importFile(createFile(name, text));
}

describe('Markdown import', () => {
  it('makes a memo from the front matter and the text', async () => {
    const { records } = await importNote(CLEAN_NOTE);

    expect(records).toMatchObject([
      {
        type: 'memo',
        title: 'Walk',
        body: 'Wet.\n\n#rain #old_town',
        eventAt: toLocalIsoString('2021-06-15T08:30'),
        createdAt: toLocalIsoString('2021-06-15T08:30'),
      },
    ]);
  });

  it.each([
    ['no-break spaces', CLEAN_NOTE.replace(/: /g, ':\u00A0')],
    ['a byte-order mark and CRLF', `\uFEFF${CLEAN_NOTE.replace(/\n/g, '\r\n')}`],
    [
      'keys in another case',
      '---\nTITLE: Walk\nDate: 15/06/2021 8:30 AM\nTags: rain, old town\n---\nWet.',
    ],
    [
      'unevenly indented tags',
      '---\ntitle: Walk\ncreated_at: 2021-06-15T08:30\ntags:\n\t- rain\n - old town\n---\n\n\nWet.',
    ],
    [
      'the title as a heading',
      '---\ndate: 2021-06-15 08:30\ntags: #rain #old_town\n---\n# Walk\nWet.',
    ],
  ])('gives the same record for a file with %s', async (_description, text) => {
    const { records } = await importNote(text);

    expect(records).toEqual((await importNote(CLEAN_NOTE)).records);
  });

  it.each(['001', 'Plan: day two', 'Day #3', '*draft*'])(
    'keeps the unquoted title %s',
    async (title) => {
      const { records } = await importNote(`---\ntitle: ${title}\n---\nText`);

      expect(records[0]?.title).toBe(title);
    },
  );

  it.each([
    ['2021-06-15.md', '2021-06-15T00:00', ''],
    ['2021-06-15 Old town.md', '2021-06-15T00:00', 'Old town'],
    ['Walk 20210615-0830.txt', '2021-06-15T08:30', 'Walk'],
    ['June 15th, 2021.md', '2021-06-15T00:00', ''],
    ['journal/2021/06/15.md', '2021-06-15T00:00', ''],
  ])('takes the date and title from the name %s', async (name, time, title) => {
    const { records } = await importFile(createZip({ [name]: 'Wet.' }));

    expect(records).toMatchObject([{ eventAt: toLocalIsoString(time), title }]);
  });

  it("dates an undated note by its file's time, and says so", async () => {
    const { records, preview } = await importFile(createZip({ 'Ideas.md': 'Fly' }));

    expect(records[0]?.eventAt).toBe(toLocalIsoString('2022-05-06T07:08'));
    expect(getNoticeNames(preview, 'undated')).toEqual(['Ideas.md']);
  });

  it('stops at an ambiguous date and names its line and value', async () => {
    const file = createZip({ 'a/note.md': '---\ntitle: Walk\nDate: 03/04/2021\n---\nWet.' });

    await expect(previewFile(file)).rejects.toMatchObject({
      problem: { code: 'ambiguousDate', path: 'a/note.md', lineNumber: 3, value: '03/04/2021' },
    });
  });

  it.each([
    ['type: Idea', { type: 'idea' }],
    ['type: emotion\nmood: 4', { type: 'emotion', mood: 4 }],
    ['type: emotion', { type: 'memo' }],
    ['type: post', { type: 'memo' }],
  ])('reads the type of %j', async (frontMatter, expectedFields) => {
    const { records } = await importNote(`---\n${frontMatter}\n---\nText`);

    expect(records).toMatchObject([expectedFields]);
  });

  it('skips a capsule whose release is unreadable, rather than opening it', async () => {
    const { records } = await importNote('---\ntype: capsule\nrelease: some day\n---\nSecret');

    expect(records).toEqual([]);
  });

  it('names the front matter fields that it does not keep', async () => {
    const { preview } = await importNote('---\ntitle: Walk\nAuthor: Sam\nempty:\n---\nWet.');

    expect(getNoticeNames(preview, 'unusedField')).toEqual(['Author']);
  });

  it('keeps prose between two horizontal rules', async () => {
    const { records } = await importNote('---\nA quote\n---\nWet.');

    expect(records[0]?.body).toBe('---\nA quote\n---\nWet.');
  });

  it('keeps a field that is nested too deeply to parse as text', async () => {
    const field = `list: ${'['.repeat(50_000)}`;

    const { records } = await importNote(`---\ntitle: Walk\n${field}\n---\nWet.`);

    expect(records).toMatchObject([{ title: 'Walk', body: `${field}\nWet.` }]);
  });

  it('treats a text file as plain text', async () => {
    const { records } = await importNote('2*3*4', 'sums.txt');

    expect(records).toMatchObject([{ title: 'sums', body: '2\\*3\\*4' }]);
  });

  it.each([
    '![](../images/old%20town.jpg)',
    '![](<../images/old town.jpg> "Title")',
    '![[old town.jpg|300]]',
    '<img width="30" src="../images/old town.jpg">',
  ])('attaches the relative image %s', async (link) => {
    const { records } = await importFile(
      createZip({
        'notes/Walk.md': `Wet.\n\n${link}`,
        'images/old town.jpg': await createTestImage(30, 20),
      }),
    );

    expect(records).toMatchObject([{ body: 'Wet.', attachments: [{ kind: 'photo', width: 30 }] }]);
  });

  it('finds an image in another directory that is named like its note', async () => {
    const { records } = await importFile(
      createZip({ 'Walk.md': '![[Walk.jpg]]', 'images/Walk.jpg': await createTestImage(30, 20) }),
    );

    expect(records[0]?.attachments).toMatchObject([{ width: 30 }]);
  });

  it.each(['![](https://example.org/a.jpg)', '`![](a.jpg)`', '```\n![](a.jpg)\n```'])(
    'leaves %j in the text',
    async (body) => {
      const { records } = await importNote(body);

      expect(records).toMatchObject([{ body, attachments: [] }]);
    },
  );

  it('ignores the files that macOS and editors add', async () => {
    const { records, preview } = await importFile(
      createZip({
        '.NET 2021-06-15.md': 'Tips',
        '__MACOSX/._note.md': new Uint8Array([0, 5, 22, 7]),
        '.obsidian/app.json': '{"a": 1}',
        '.DS_Store': '',
      }),
    );

    expect(records).toMatchObject([{ body: 'Tips' }]);
    expect(preview.noticeGroups).toEqual([]);
  });

  it('names a file that no note uses', async () => {
    const preview = await previewFile(createZip({ 'note.md': 'Text', 'scan.pdf': '%PDF' }));

    expect(getNoticeNames(preview, 'unusedFile')).toEqual(['scan.pdf']);
  });
});
