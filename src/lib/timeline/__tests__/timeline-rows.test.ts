import { joinTimelineRows, toTimelineRows } from '../timeline-rows';

it.each([1, 2, 3, 4])('joins pages of %i cards into the rows of one page', (pageSize) => {
  const cards = [17, 17, 17, 16, 15, 15].map((day, index) => ({
    id: `record-${index}`,
    eventAt: new Date(2027, 2, day, 12).toISOString(),
  }));
  const pages = [];
  for (let start = 0; start < cards.length; start += pageSize) {
    pages.push(toTimelineRows(cards.slice(start, start + pageSize)));
  }
  expect(joinTimelineRows(pages)).toEqual(toTimelineRows(cards));
});
