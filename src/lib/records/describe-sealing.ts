import type { DateFormatter } from '@/lib/dates/date-formatter';

/** The question that the Editor and the PC page ask before they seal a capsule. */
export function describeSealing(
  releaseAt: string,
  formatter: DateFormatter,
): { title: string; message: string } {
  return {
    title: `Seal until ${formatter.formatLongDate(releaseAt)}?`,
    message: `It opens that day at ${formatter.formatTime(releaseAt)}. Until then you can’t read or edit it, only delete it.`,
  };
}
