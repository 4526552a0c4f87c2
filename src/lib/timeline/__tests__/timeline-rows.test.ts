import type { RecordCardData } from '@/lib/records/types';
import { splitIntoChunks } from '@/lib/split';

import { joinTimelineRows, toTimelineRows } from '../timeline-rows';

it.each([1, 2, 3, 4])('joins pages of %i cards into the rows of one page', (pageSize) => {
  const cards = [17, 17, 17, 16, 15, 15].map((day, index) => ({
    id: `record-${index}`,
    eventAt: new Date(2027, 2, day, 12).toISOString(),
  })) as RecordCardData[];
  const pages = splitIntoChunks(cards, pageSize).map(toTimelineRows);
  expect(joinTimelineRows(pages)).toEqual(toTimelineRows(cards));
});
