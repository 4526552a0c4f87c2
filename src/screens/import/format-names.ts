import type { ImportFormat } from '@/lib/import/types';

export const FORMAT_NAMES: Record<ImportFormat, string> = {
  dayOne: 'Day One',
  daylio: 'Daylio',
  googleKeep: 'Google Keep',
  markdown: 'Markdown or text',
};
