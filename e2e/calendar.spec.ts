import { expect, test } from './support/app-test';
import { dragFromDay, getAgendaCards, getDay, getMonthTitle } from './support/calendar';

const preferences = { lastTab: 'Calendar' } as const;

test.describe('days', () => {
  test('labels a day with its date and record count, and gives it a dot per type', async ({
    app,
    page,
  }) => {
    const eventAt = '2027-03-04T09:00:00.000Z';
    const types = ['memo', 'memo', 'idea'] as const;
    await app.open({ preferences, records: types.map((type) => ({ type, title: 'A', eventAt })) });

    const day = getDay(page, '4 March 2027');
    await expect(day).toHaveAccessibleName(/^Thursday,? 4 March 2027, 3 records$/);
    await expect(day.getByTestId(/^dot-/)).toHaveCount(2);
  });

  test('lists the records of a tapped day', async ({ app, page }) => {
    await app.open({
      preferences,
      records: [{ title: 'Dentist', eventAt: '2027-03-04T09:00:00.000Z' }, { title: 'Lunch' }],
    });
    await expect(getAgendaCards(page)).toHaveText([/Lunch/]);

    await getDay(page, '4 March 2027').click();

    await expect(getAgendaCards(page)).toHaveText([/Dentist/]);
  });

  test('starts a new record on the selected day', async ({ app, page }) => {
    await app.open({ preferences });
    await getDay(page, '4 March 2027').click();

    await app.createRecord({ body: 'Written afterwards' });

    await expect(getDay(page, '4 March 2027')).toHaveAccessibleName(/1 record$/);
    await expect(getAgendaCards(page)).toHaveText([/Written afterwards/]);
  });

  test('moves the selection from today to the new day at midnight', async ({ app, page }) => {
    await app.open({ preferences, now: '2027-03-31T23:50:00+01:00' });
    await expect(getDay(page, '31 March 2027')).toBeChecked();

    await app.advanceClock(10 * 60_000);

    await expect(getDay(page, '1 April 2027, today')).toBeChecked();
  });

  test('keeps another selected day at midnight', async ({ app, page }) => {
    await app.open({ preferences, now: '2027-03-17T23:50:00Z' });
    await getDay(page, '4 March 2027').click();

    await app.advanceClock(10 * 60_000);

    await expect(getDay(page, '18 March 2027, today')).toBeVisible();
    await expect(getDay(page, '4 March 2027')).toBeChecked();
  });

  test('mounts fewer than 40 cards for a day with 2,000 records', async ({ app, page }) => {
    const records = Array.from({ length: 2000 }, (_, index) => ({
      title: `Entry ${index}`,
      eventAt: new Date(Date.parse('2027-03-17T09:00Z') - index * 1000).toISOString(),
    }));
    await app.open({ preferences, records });
    async function scrollToEnd(text: string): Promise<void> {
      await expect(async () => {
        await page.mouse.move(200, 600);
        await page.mouse.wheel(0, 1e6);
        await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
      }).toPass();
    }

    for (const hiddenCount of ['1,950', '1,800', '1,200']) {
      await scrollToEnd(`${hiddenCount} left`);
      await app.getButton(/^Show more/).click();
    }
    await scrollToEnd('Entry 1999');

    expect(await getAgendaCards(page).count()).toBeLessThan(40);
  });

  test('loads the dots and the list on Try again', async ({ app, page, allowConsoleError }) => {
    allowConsoleError(/injected failure/);
    const sqlFault = { mode: 'fail', pattern: 'day_start' } as const;
    await app.open({ preferences, records: [{ title: 'Lunch' }], sqlFault });
    await expect(page.getByText('Couldn’t load your records')).toBeVisible();

    await app.configure({ sqlFault: null });
    await app.getButton('Try again').click();

    await expect(getAgendaCards(page)).toHaveText([/Lunch/]);
    await expect(getDay(page, '17 March 2027')).toHaveAccessibleName(/1 record$/);
  });
});

test.describe('months', () => {
  test.beforeEach(({ app }) => app.open({ preferences }));

  test('moves the grid with the finger', async ({ page }) => {
    const day = getDay(page, '19 March 2027');
    const startX = (await day.boundingBox())!.x;

    await dragFromDay(page, day, -120);

    await expect.poll(async () => (await day.boundingBox())!.x).toBeLessThan(startX - 80);
  });

  for (const [direction, startDate, distance, month] of [
    ['left', '20 March 2027', -200, 'April 2027'],
    ['right', '16 March 2027', 200, 'February 2027'],
  ] as const) {
    test(`shows ${month} after a swipe to the ${direction}`, async ({ app, page }) => {
      await dragFromDay(page, getDay(page, startDate), distance);
      await page.mouse.up();

      await expect(getDay(page, `17 ${month}`)).toBeInViewport({ ratio: 1 });
      await expect(getMonthTitle(app)).toContainText(month);
    });
  }

  test('returns to the month after a swipe that is taken back', async ({ app, page }) => {
    const day = getDay(page, '20 March 2027');
    const box = (await day.boundingBox())!;

    await dragFromDay(page, day, -200);
    await page.mouse.move(box.x - 30, box.y, { steps: 40 });
    await page.mouse.move(box.x, box.y, { steps: 30 });
    await page.mouse.up();

    await expect.poll(() => day.boundingBox()).toEqual(box);
    await expect(getMonthTitle(app)).toContainText('March 2027');
  });

  for (const [button, month] of [
    ['Previous month', 'February 2027'],
    ['Next month', 'April 2027'],
  ] as const) {
    test(`shows ${month} after ${button}`, async ({ app, page }) => {
      await app.getButton(button).click();

      await expect(getDay(page, `17 ${month}`)).toBeInViewport({ ratio: 1 });
    });
  }

  test('keeps the selected day while another month is in view', async ({ app, page }) => {
    await getDay(page, '4 March 2027').click();

    await app.getButton('Next month').click();
    await app.getButton('Previous month').click();

    await expect(getDay(page, '4 March 2027')).toBeChecked();
  });

  test('returns to the current day with Today', async ({ app, page }) => {
    await app.getButton('Next month').click();
    await getDay(page, '2 April 2027').click();

    await app.getButton('Today').click();

    await expect(getDay(page, '17 March 2027')).toBeChecked();
  });

  test('jumps from the title to a month in another century', async ({ app, page }) => {
    await getMonthTitle(app).click();
    await app.getButton('2027, choose year').click();
    await app.getButton('2020–2029, choose decade').click();
    await app.getButton('Previous century').click();
    for (const name of ['1980–1989', '1984', 'July 1984']) {
      await page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
    }

    await expect(getDay(page, '17 July 1984')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('On this day', () => {
  const earlierRecord = { title: 'First evening', eventAt: '2025-03-17T18:00:00.000Z' };
  const todayRecords = Array.from({ length: 30 }, (_, index) => ({ title: `Entry ${index}` }));

  test('has no Timeline row when today has no earlier records', async ({ app, page }) => {
    await app.open({ records: [earlierRecord], now: '2027-03-17T23:50:00Z' });
    await expect(app.getButton(/^On this day/)).toBeVisible();

    await app.advanceClock(10 * 60_000);

    await expect(page.getByText(/^On this day/)).toBeHidden();
  });

  test('leads from the Timeline to the records of earlier years', async ({ app, page }) => {
    await app.open({ records: [earlierRecord, ...todayRecords] });

    await app.getButton('On this day · 1 earlier record').click();

    await expect(page.getByText('On this day in 2025')).toBeInViewport();
    await expect(getAgendaCards(page).getByText('First evening')).toBeInViewport();
  });

  test('does not return to today when the Calendar tab is opened later', async ({ app, page }) => {
    await app.open({ records: [earlierRecord] });
    await app.getButton(/^On this day/).click();
    await app.getButton('Next month').click();

    await app.openTab('Timeline');
    await app.openTab('Calendar');

    await expect(getDay(page, '17 April 2027')).toBeVisible();
  });

  test('scrolls back to the grid when the month changes', async ({ app, page }) => {
    await app.open({ records: [earlierRecord, ...todayRecords] });
    await app.getButton(/^On this day/).click();
    await expect(getAgendaCards(page).getByText('First evening')).toBeInViewport({ ratio: 1 });

    await app.getButton('Next month').click();

    await expect(getDay(page, '17 April 2027')).toBeInViewport();
  });

  test('leads there again after the Calendar moved to another month', async ({ app, page }) => {
    await app.open({ records: [earlierRecord, ...todayRecords] });
    await app.getButton(/^On this day/).click();
    await app.getButton('Next month').click();
    await getDay(page, '2 April 2027').click();
    await app.openTab('Timeline');

    await app.getButton(/^On this day/).click();

    await expect(getAgendaCards(page).getByText('First evening')).toBeInViewport();
  });
});

test('runs no Calendar or Stats query on save while those tabs are hidden', async ({
  app,
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/injected failure/);
  const failures: string[] = [];
  page.on('console', (message) => {
    if (message.text().includes('injected failure')) failures.push(message.text());
  });
  await app.open({ preferences });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await app.openTab('Stats');
  await expect(page.getByText('Current streak')).toBeVisible();
  await app.openTab('Timeline');
  // Every load of either tab has one of these names, so it would fail and be logged.
  const pattern = 'records_long_schedules|FROM type_counts';
  await app.configure({ sqlFault: { mode: 'fail', pattern } });

  await app.createRecord({ body: 'Saved from the Timeline' });
  await expect(page.getByTestId('record-card')).toHaveCount(1);
  expect(failures).toEqual([]);

  await app.openTab('Stats');
  await expect.poll(() => failures).toHaveLength(1);
});
