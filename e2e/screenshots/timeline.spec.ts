import { expect, test } from '../support/scene-test';

const LONG_TITLE =
  'Quarterly planning with the whole neighbourhood garden committee, the landlord and anyone else who turns up';

test('Timeline with records', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await expect(page.getByTestId('record-card').first()).toBeVisible();
  await captureScene('timeline');

  await page.getByTestId('record-card').first().hover();
  await page.mouse.wheel(0, 332);
  await captureScene('timeline-scrolled');

  await app.getButton('New record').click();
  await captureScene('type-picker');
});

test('Timeline filters', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.getButton('Tags').click();
  await expect(app.getRow('#travel')).toBeVisible();
  await captureScene('timeline-tag-sheet');

  await app.getRow('#travel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScene('timeline-filtered');

  await app.getField('Search').fill('xylophone');
  await expect(page.getByText('No matching records')).toBeVisible();
  await captureScene('timeline-no-results');
});

test('Timeline with long and CJK text', async ({ app, page, captureScene }) => {
  await app.open({
    records: [
      {
        type: 'schedule',
        title: LONG_TITLE,
        endAt: '2027-03-19T16:00:00.000Z',
        body: '#a_very_long_tag_that_goes_on_and_on_without_a_break #garden @everyone',
      },
      { body: '明天去北京开会，见了@小王。\n우유를 샀다. 今日はいい天気ですね。＃读书' },
      { body: 'Donaudampfschifffahrtsgesellschaftskapitänswitwenrentenversicherung' },
    ],
  });
  await expect(page.getByTestId('record-card')).toHaveCount(3);
  await captureScene('timeline-long-text');
});

test('Timeline without records', async ({ app, page, captureScene }) => {
  await app.open();
  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScene('timeline-empty');
});

test('Timeline while loading', async ({ app, page, captureScene }) => {
  await app.open({ sqlFault: { mode: 'stall', pattern: 'AS count' } });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScene('timeline-loading');
});

test('Timeline after a failed load', async ({ app, page, captureScene, allowConsoleError }) => {
  allowConsoleError(/query listTimeline failed/);
  await app.open({ sqlFault: { mode: 'fail', pattern: 'AS count' } });
  await expect(page.getByText('Couldn’t load your records')).toBeVisible();
  await captureScene('timeline-error');
});

test('Timeline with notices', async ({ app, page, captureScene }) => {
  await app.open({
    notifications: 'denied',
    records: [{ title: 'Dentist', eventAt: '2027-03-18T09:30:00.000Z', reminderOffsetMin: 60 }],
  });
  await app.startRecord({ type: 'Idea', title: 'Tool library' });
  await app.configure({ lifecycle: 'background' });
  await app.restart();
  await expect(page.getByText('You have an unsaved idea')).toBeVisible();
  await captureScene('timeline-notices');
});

test('Tags & People', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.getButton('Tags & People').click();
  await expect(page.getByRole('heading', { name: /^Tags · / })).toBeVisible();
  await captureScene('tags-and-people');

  await app.getField('Search').fill('xylophone');
  await captureScene('tags-and-people-no-results');
});

test('Tags & People without any', async ({ app, page, captureScene }) => {
  await app.open();
  await app.getButton('Tags & People').click();
  await expect(page.getByText('No tags or people yet')).toBeVisible();
  await captureScene('tags-and-people-empty');
});
