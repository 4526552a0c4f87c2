import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { AttachmentContent } from '@/lib/records/types';

import { TEST_TIME } from './app-driver';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const UNREADABLE_PHOTO: ChosenFile = {
  name: 'damaged.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

const HUES = [205, 150, 275, 25, 185, 330, 95, 230, 45, 5];

/** Returns a landscape whose colors depend on `index`. */
export async function createPhotoFile(index = 0, width = 1200, height = 900): Promise<ChosenFile> {
  const getColor = (lightness: number) => `hsl(${HUES[index % HUES.length]}, 32%, ${lightness}%)`;
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 40 30" preserveAspectRatio="xMidYMid slice">
    <path fill="${getColor(80)}" d="M0 0h40v30H0z"/>
    <circle fill="${getColor(96)}" cx="${26 - ((index * 5) % 14)}" cy="10" r="2.6"/>
    <path fill="${getColor(52)}" d="M0 20 10 12l9 7 7-4 14 6v9H0z"/>
    <path fill="${getColor(28)}" d="M0 23q10-4 20 0t20-1v8H0z"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: `photo-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
}

export function createPhotoFiles(count: number): Promise<ChosenFile[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => createPhotoFile(index)));
}

/** An attachment for `app.open({ records })` whose file does not exist. */
export function createMissingAttachment(kind: AttachmentContent['kind']): AttachmentContent {
  const isPhoto = kind === 'photo';
  return {
    id: `missing-${kind}`,
    kind,
    filePath: `attachments/missing.${isPhoto ? 'jpg' : 'm4a'}`,
    thumbnailPath: null,
    mimeType: isPhoto ? 'image/jpeg' : 'audio/mp4',
    bytes: 1000,
    durationSec: isPhoto ? null : 42,
    width: isPhoto ? 1200 : null,
    height: isPhoto ? 900 : null,
    createdAt: TEST_TIME,
  };
}

/** Answers the picker that `buttonName` opens, without waiting for the photos. */
export async function choosePhotos(
  page: Page,
  files: ChosenFile[],
  buttonName: 'Add photos' | 'Take photo' = 'Add photos',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(files);
}

export async function addPhotos(page: Page, files: ChosenFile[]): Promise<void> {
  await choosePhotos(page, files);
  await expect(page.getByRole('button', { name: 'Add photos' })).toBeEnabled();
}

/** Lets `allowedCount` photos decode. The rest wait until the returned function is called. */
export async function stallPhotoDecoding(page: Page, allowedCount: number) {
  const control = await page.evaluateHandle((count) => {
    const { photos } = window.preview.services;
    const decodeImage = photos.decodeImage.bind(photos);
    let resume!: () => void;
    const resumption = new Promise<void>((resolve) => (resume = resolve));
    photos.decodeImage = async (path) => {
      if (count-- <= 0) await resumption;
      return decodeImage(path);
    };
    return { resume };
  }, allowedCount);
  return () => control.evaluate(({ resume }) => resume());
}

export async function waitForRecordedSeconds(page: Page, durationSec: number): Promise<void> {
  await expect(page.getByRole('timer')).toHaveText(new RegExp(`0:(0[${durationSec}-9]|[1-5]\\d)`));
}

/** Starts a hands-free recording and waits until it is `durationSec` long, from 1 to 9. */
export async function startRecording(page: Page, durationSec = 1): Promise<void> {
  await page.getByRole('button', { name: 'Record voice' }).click();
  await waitForRecordedSeconds(page, durationSec);
}

export async function recordVoice(page: Page, durationSec = 1): Promise<void> {
  await startRecording(page, durationSec);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByRole('timer')).toBeHidden();
}

export function getPhotoTiles(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo \d+ of \d+/ });
}

export function getVoicePlayers(page: Page): Locator {
  return page.getByRole('group', { name: 'Voice recording' });
}

/** Returns the paths of the attachment files and the temporary files. */
export function listStoredFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { files } = window.preview.services;
    return [...(await files.list('attachments')), ...(await files.list('temporary'))];
  });
}
