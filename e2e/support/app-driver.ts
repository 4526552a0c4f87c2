import { expect, type Locator, type Page } from '@playwright/test';

import type { TabName } from '@/constants/routes';
import type { FontStep } from '@/constants/theme';
import type { Preferences } from '@/store/preferences-slice';

import type { PhoneSettings } from '../../dev/browser/phone-settings';
// Declares `window.preview`.
import type {} from '../../dev/browser/start-preview';
import type { FakeNotification } from '../../dev/fake-notifier';
import type { SeedRecord } from '../../dev/sample-data/seed-records';

/** A Wednesday. London is on UTC until 28 March, so local times read as they are written. */
export const TEST_TIME = '2027-03-17T10:00:00.000Z';

type TypeName = 'Memo' | 'To-do' | 'Idea' | 'Schedule' | 'Emotion' | 'Time capsule';

interface OpenOptions extends PhoneSettings {
  sample?: 'demo';
  recordCount?: number;
  /** Stored before the app starts. See `completeRecord` for the defaults. */
  records?: Partial<SeedRecord>[];
  preferences?: Partial<Preferences>;
}

interface RecordFields {
  type?: TypeName;
  title?: string;
  body?: string;
}

/** Operates the preview's phone, and the app through its accessible names. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly defaultFontStep: FontStep | null,
  ) {}

  /** Sets up the phone, at `TEST_TIME` unless `now` is given, then starts the app. */
  async open({ sample, recordCount, records, preferences, ...settings }: OpenOptions = {}) {
    const query = new URLSearchParams({ closed: '' });
    if (sample) query.set('sample', sample);
    if (recordCount) query.set('recordCount', String(recordCount));
    await this.loadPhone(`/?${query}`);

    await this.configure({ now: TEST_TIME, shouldOpenTabs: false, ...settings });
    if (records) await this.addRecords(records);
    if (preferences || this.defaultFontStep) {
      const json = JSON.stringify({ fontStep: this.defaultFontStep ?? undefined, ...preferences });
      await this.page.evaluate((value) => localStorage.setItem('preferences', value), json);
    }
    await this.launch();
  }

  /** Ends the app's process without warning. The clock and the notifications go on. */
  async close(): Promise<void> {
    const url = new URL(this.page.url());
    url.searchParams.set('closed', '');
    await this.loadPhone(url.href);
  }

  async launch(): Promise<void> {
    await this.page.evaluate(() => window.preview.launch());
  }

  async restart(): Promise<void> {
    await this.close();
    await this.launch();
  }

  /** Changes the clock, permissions, network, lifecycle or SQL fault, with the app open or not. */
  async configure(settings: PhoneSettings): Promise<void> {
    await this.page.evaluate((changes) => window.preview.configure(changes), settings);
  }

  async advanceClock(durationMs: number): Promise<void> {
    const now = await this.page.evaluate(() => window.preview.services.clock.now());
    await this.configure({ now: now + durationMs });
  }

  listPendingNotifications(): Promise<FakeNotification[]> {
    return this.page.evaluate(() => [...window.preview.services.notifier.pending.values()]);
  }

  /** Clicking the banner opens the app if it is closed. */
  getNotification(text: string | RegExp): Locator {
    const banners = this.page.getByRole('region', { name: 'Notifications', exact: true });
    return banners.getByRole('button', { name: text });
  }

  /** A string `name` must match exactly. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A button of the open sheet, whose name the screen behind it may also have. */
  getSheetButton(name: string): Locator {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  }

  /** A row or chip, whose accessible name is `label`, then a comma and its value. */
  getRow(label: string): Locator {
    return this.getButton(new RegExp(`^${label}(,|$)`));
  }

  /** Stores records without telling the app, as another writer would between two of its reads. */
  async addRecords(records: Partial<SeedRecord>[]): Promise<void> {
    await this.page.evaluate((items) => window.preview.addRecords(items), records);
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Goes from any tab to the screen behind a row of Settings. */
  async openFromSettings(
    label: 'PC Link' | 'Backup' | 'Restore' | 'Import' | 'Export',
  ): Promise<void> {
    await this.openTab('Settings');
    await this.getRow(label).click();
  }

  /** Starts from the Timeline or the Calendar, and leaves the Editor open. */
  async startRecord({ type = 'Memo', title, body }: RecordFields = {}): Promise<void> {
    await this.getButton('New record').click();
    await this.page.getByRole('dialog').getByRole('button', { name: type }).click();
    await expect(this.getButton('Save')).toBeVisible();
    if (title !== undefined) await this.getField('Title').fill(title);
    if (body !== undefined) await this.getField('Body').fill(body);
  }

  /** Saves, and waits until the Editor has closed. */
  async saveRecord(): Promise<void> {
    await this.getButton('Save').click();
    await expect(this.getField('Body')).toBeHidden();
  }

  async createRecord(fields: RecordFields): Promise<void> {
    await this.startRecord(fields);
    await this.saveRecord();
  }

  private async loadPhone(url: string): Promise<void> {
    await this.page.goto(url);
    await this.getButton('Open Daystrand').waitFor();
  }
}
