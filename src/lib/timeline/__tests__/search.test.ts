import * as fc from 'fast-check';

import { createItems, createRecord, listTitles } from '@/lib/records/__tests__/record-helpers';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

it.each([
  ['北京', '明天去北京开会'],
  ['北京 开会', '明天去北京开会'],
  ['京', '明天去北京开会'],
  ['会', '明天去北京开会'],
  ['우유', '우유를 샀다'],
  ['コーヒー', '朝のコーヒーを飲む'],
  ['บ้าน', 'อยู่ที่บ้านวันนี้'],
  ['iphone', '新iPhone手机'],
  ['हिन्दी', 'मुझे हिन्दी पसंद है'],
  ['москва', 'Москва'],
  ['cafe', 'Café'],
  ['caf', 'Cafe\u0301'],
  ['CAFÉ', 'cafe'],
  ['🎂', 'party🎂time'],
  ['"half', 'half past'],
  ['a AND', 'apples and pears'],
  ['col:', 'colour'],
  ['include', '```\n#include <stdio.h>\n```'],
])('finds %j in %j', async (query, body) => {
  await createRecord(context, { title: '1', body });
  await createRecord(context, { title: '2', body: 'xyz' });
  expect(await listTitles(context, { query })).toEqual(['1']);
});

it.each([
  ['afe', 'Café'],
  ['memo', 'Buy milk'],
  [':memo', 'Buy milk'],
  ['milk eggs', 'Buy milk'],
  ['milk OR eggs', 'Buy milk'],
  ['北开', '明天去北京开会'],
  ['北京开', '北京，京开'],
  ['हिन्दी', 'हिना दीदी'],
])('does not find %j in %j', async (query, body) => {
  await createRecord(context, { body });
  expect(await listTitles(context, { query })).toEqual([]);
});

it.each(['*', '(', '"', '-', '^', '\0'])(
  'takes %j, which has no word, as no filter',
  async (query) => {
    await createRecord(context, { title: 'Plans' });
    expect(await listTitles(context, { query })).toEqual(['Plans']);
  },
);

it('matches words across the title, the body and the rows', async () => {
  await createRecord(context, {
    title: 'Trip',
    body: 'north',
    checklistItems: createItems('tent'),
  });
  expect(await listTitles(context, { query: 'tent trip nor' })).toEqual(['Trip']);
});

it('finds any saved text by that same text', async () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(anyText, anyText, async (text, body) => {
      context.services.clock.advance(1);
      const { title } = await createRecord(context, { title: `${text} x`, body });
      expect(await listTitles(context, { query: title })).toContain(title);
    }),
    { seed: 20270110, numRuns: 300 },
  );
});
