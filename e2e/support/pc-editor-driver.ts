import { expect, type Locator, type Page } from '@playwright/test';

import { deleteRecord } from '@/lib/records/delete-record';
import { getRecord } from '@/lib/records/read-records';
import { pickContent } from '@/lib/records/record-content';
import { saveRecord } from '@/lib/records/save-record';
import type { OpenRecord, RecordContent } from '@/lib/records/types';
import { listTimeline } from '@/lib/timeline/list-timeline';

import type { TestContext } from '../../dev/node/create-test-context';
import { getWrongPin } from '../../dev/pc-link/create-test-pc-link';
import type { NodePcLink } from '../../dev/pc-link/start-node-pc-link';
import { seedPartialRecords, type SeedRecord } from '../../dev/sample-data/seed-records';

/** Drives the PC page in the browser, and the phone that serves it on Node. */
export class PcEditorDriver {
  readonly titleField: Locator;
  readonly bodyField: Locator;
  readonly searchField: Locator;
  readonly typeFilter: Locator;
  readonly preview: Locator;
  readonly saveStatus: Locator;
  readonly cards: Locator;

  constructor(
    private readonly page: Page,
    readonly phone: TestContext,
    readonly link: NodePcLink,
  ) {
    this.titleField = page.getByRole('textbox', { name: 'Title' });
    this.bodyField = page.getByRole('textbox', { name: 'Body' });
    this.searchField = page.getByRole('searchbox', { name: 'Search' });
    this.preview = page.getByRole('region', { name: 'Preview' });
    this.saveStatus = page.getByRole('main').getByRole('status');
    this.typeFilter = page.getByRole('combobox', { name: 'Type' });
    this.cards = page
      .getByRole('navigation')
      .getByRole('button')
      .filter({ has: page.locator('time') });
  }

  /** Looks in the open dialog if there is one. */
  getButton(name: string): Locator {
    const scope = this.page.locator('dialog[open], body:not(:has(dialog[open]))');
    return scope.getByRole('button', { name, exact: true });
  }

  getCard(text: string): Locator {
    return this.cards.filter({ hasText: text });
  }

  getRow(rowNumber: number): Locator {
    return this.page.getByRole('textbox', { name: `Row ${rowNumber}`, exact: true });
  }

  getPin(): string {
    const state = this.link.controller.getState();
    if (state.status !== 'on') throw new Error(`PC Link status is ${state.status}, expected on`);
    return state.pin;
  }

  async submitPin(pin = this.getPin()): Promise<void> {
    await this.page.getByRole('textbox', { name: 'PIN' }).fill(pin);
    await this.getButton('Connect').click();
  }

  /** Returns once the page has cleared the refused PIN. */
  async submitWrongPins(attemptCount: number): Promise<void> {
    for (let count = 0; count < attemptCount; count += 1) {
      await this.submitPin(getWrongPin(this.getPin()));
      await expect(this.page.getByRole('textbox', { name: 'PIN' })).toBeEmpty();
    }
  }

  /** Stores `records` on the phone, then loads the page and signs in. */
  async connect(records: Partial<SeedRecord>[] = []): Promise<void> {
    await seedPartialRecords(this.phone, records);
    // Seeding emits no change, and the timer for the next capsule release starts from one.
    this.phone.changes.emit({ cause: 'time' });
    await this.page.goto(this.link.url);
    await this.submitPin();
    await expect(this.searchField).toBeVisible();
    // A test that advances the phone's clock would time out a request that is still running.
    await expect(this.page.getByRole('progressbar', { name: 'Loading records' })).toBeHidden();
  }

  /** Signs in to a phone with this one record, and opens it. */
  async openRecord(fields: Partial<SeedRecord>): Promise<void> {
    await this.connect([fields]);
    await this.cards.click();
    await expect(this.getButton('Delete')).toBeVisible();
  }

  async createRecord(typeName: string): Promise<void> {
    await this.getButton('New').click();
    await this.getButton(typeName).click();
    await expect(this.titleField).toBeEmpty();
  }

  /** `localTime` is `YYYY-MM-DDTHH:mm` in the browser's time zone. */
  async setDateTime(label: string, localTime: string): Promise<void> {
    await this.page.getByRole('button', { name: `${label}: ` }).click();
    await this.page.getByRole('textbox', { name: label }).fill(localTime);
    await this.page.keyboard.press('Enter');
  }

  async save(): Promise<void> {
    await this.getButton('Save').click();
    await expect(this.saveStatus).toHaveText('Saved');
  }

  async listStoredTitles(): Promise<string[]> {
    const { records } = await listTimeline(this.phone);
    return records.map(({ title }) => title);
  }

  /** Returns the record with `title`, or the first in the timeline. */
  async getStoredRecord(title?: string): Promise<OpenRecord> {
    const { records } = await listTimeline(this.phone);
    const card = records.find((candidate) => title === undefined || candidate.title === title);
    const record = card && (await getRecord(this.phone, card.id));
    if (!record || record.sealed) throw new Error(`no open record has title ${title}`);
    return record;
  }

  async editOnPhone(fields: Partial<RecordContent>, title?: string): Promise<void> {
    const record = await this.getStoredRecord(title);
    const content = { ...pickContent(record), ...fields };
    await saveRecord(this.phone, { recordId: record.id, baseUpdatedAt: record.updatedAt, content });
  }

  async deleteOnPhone(title?: string): Promise<void> {
    await deleteRecord(this.phone, (await this.getStoredRecord(title)).id);
  }
}
