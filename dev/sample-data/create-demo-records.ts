import dayjs, { type Dayjs } from 'dayjs';

import type { AppContext } from '@/lib/app-context';
import { createAttachmentPath } from '@/lib/attachments/attachment-files';
import { createId } from '@/lib/create-id';
import type { AttachmentContent } from '@/lib/records/types';

import type { BrowserFileStore } from '../browser/browser-file-store';
import {
  ANNIVERSARY_ENTRY,
  DEMO_ENTRIES,
  ROUTINE_ENTRIES,
  type DemoEntry,
  type RelativeTime,
} from './demo-entries';
import { createVoiceClip, drawLandscape } from './demo-media';
import { Random } from './random';
import { completeRecord, type SeedRecord } from './seed-records';

const HISTORY_DAY_COUNT = 100;
const PHOTO_SIZE = { width: 960, height: 720 };
const THUMBNAIL_SIZE = { width: 320, height: 240 };

export type DemoContext = AppContext & { services: { files: BrowserFileStore } };
type AttachmentFile = Omit<AttachmentContent, 'id' | 'createdAt'>;

function resolveTime(today: Dayjs, [dayOffset, time]: RelativeTime): Dayjs {
  return dayjs(`${today.add(dayOffset, 'day').format('YYYY-MM-DD')}T${time}`);
}

function createRoutineEntries(): DemoEntry[] {
  const random = new Random(48_611);
  const times: RelativeTime[] = [];
  for (let dayOffset = -4; dayOffset > -HISTORY_DAY_COUNT; dayOffset -= 1) {
    for (let count = random.pickUniform([0, 0, 0, 1, 1, 1, 1, 2, 2, 4]); count > 0; count -= 1) {
      times.push([dayOffset, `${random.nextInteger(10, 22)}:${random.nextInteger(10, 59)}`]);
    }
  }
  return times.map((at, index) => ({ ...ROUTINE_ENTRIES[index % ROUTINE_ENTRIES.length]!, at }));
}

async function storeFile(context: DemoContext, extension: string, blob: Blob): Promise<string> {
  const path = createAttachmentPath(context.services.crypto, extension);
  await context.services.files.writeBlob(path, blob);
  return path;
}

async function createPhoto(context: DemoContext, seed: number): Promise<AttachmentFile> {
  const photo = await drawLandscape(seed, PHOTO_SIZE);
  return {
    kind: 'photo',
    filePath: await storeFile(context, 'jpg', photo),
    thumbnailPath: await storeFile(context, 'jpg', await drawLandscape(seed, THUMBNAIL_SIZE)),
    mimeType: photo.type,
    bytes: photo.size,
    durationSec: null,
    ...PHOTO_SIZE,
  };
}

async function createVoice(context: DemoContext, durationSec: number): Promise<AttachmentFile> {
  const clip = createVoiceClip(durationSec);
  return {
    kind: 'audio',
    filePath: await storeFile(context, 'wav', clip),
    thumbnailPath: null,
    mimeType: clip.type,
    bytes: clip.size,
    durationSec,
    width: null,
    height: null,
  };
}

async function createRecord(
  context: DemoContext,
  { at, end, release, rows = [], photoCount = 0, voiceDurationSec, ...fields }: DemoEntry,
  today: Dayjs,
): Promise<SeedRecord> {
  const { clock, crypto } = context.services;
  const now = dayjs(clock.now());
  const time = resolveTime(today, at);
  const isFuture = time.isAfter(now);
  // Only schedules lie ahead, whatever the time of day is.
  const eventAt = (isFuture && fields.type !== 'schedule' ? now : time).toISOString();
  const createdAt = at[0] > 0 ? now.subtract(at[0], 'day').toISOString() : eventAt;
  const files = await Promise.all([
    ...Array.from({ length: photoCount }, (_, index) => createPhoto(context, index - at[0])),
    ...(voiceDurationSec ? [createVoice(context, voiceDurationSec)] : []),
  ]);
  return completeRecord(context, {
    ...fields,
    eventAt,
    createdAt,
    endAt: end ? resolveTime(today, end).toISOString() : null,
    releaseAt: release ? resolveTime(today, release).toISOString() : null,
    checklistItems: rows.map((row) => ({
      id: createId(crypto),
      text: row.replace(/^x /, ''),
      done: row.startsWith('x '),
    })),
    attachments: files.map((file) => ({ ...file, id: createId(crypto), createdAt })),
  });
}

/** Returns a few months of records up to the clock's time, and writes their attachment files. */
export function createDemoRecords(context: DemoContext): Promise<SeedRecord[]> {
  const today = dayjs(context.services.clock.now());
  const entries = [...DEMO_ENTRIES, ...createRoutineEntries()];
  return Promise.all([
    ...entries.map((entry) => createRecord(context, entry, today)),
    createRecord(context, ANNIVERSARY_ENTRY, today.subtract(1, 'year')),
  ]);
}
