// The structure of record data that comes from outside. `validation.ts` checks limits and rules.
import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from './limits';
import { MOODS, RECORD_TYPES, REMINDER_OFFSETS_MIN } from './types';

/** The app writes UUIDs. The pattern also keeps an id safe inside a path or URL. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Accepts any UTC offset and returns the time as `Date.toISOString` writes it. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((date) => date.getUTCFullYear() >= MIN_YEAR && date.getUTCFullYear() <= MAX_YEAR, {
    error: `year must be from ${MIN_YEAR} to ${MAX_YEAR}`,
  })
  .transform((date) => date.toISOString());

/** The scalar fields of `RecordContent`. */
export const recordFieldsSchema = z.object({
  type: z.enum(RECORD_TYPES),
  title: z.string(),
  body: z.string(),
  eventAt: timestampSchema,
  endAt: timestampSchema.nullable(),
  mood: z.literal(MOODS).nullable(),
  releaseAt: timestampSchema.nullable(),
  reminderOffsetMin: z.literal(REMINDER_OFFSETS_MIN).nullable(),
});

export const checklistItemSchema = z.object({ id: idSchema, text: z.string(), done: z.boolean() });
