// Text is parsed in memory. Attachments are streamed, so a zip is bounded by free storage only.
export const MAX_TEXT_BYTES = 100_000_000;
export const MAX_IMPORT_RECORD_COUNT = 100_000;
export const MAX_ZIP_ENTRY_COUNT = 300_000;
// The user picks a face for each one.
export const MAX_CUSTOM_MOOD_COUNT = 200;
export const MAX_ATTACHMENT_BYTES = 200_000_000;
