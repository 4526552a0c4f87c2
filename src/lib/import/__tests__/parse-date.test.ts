import { detectDateOrder, inferDateOrder, parseDate } from '@/lib/import/parse-date';

describe('parseDate', () => {
  it.each([
    ['2024-03-09', '2024-03-09T00:00:00.000'],
    ['2024/3/9 8:05', '2024-03-09T08:05:00.000'],
    ['20240309', '2024-03-09T00:00:00.000'],
    ['2024-03-09T08:05:06.789123Z', '2024-03-09T08:05:06.789Z'],
    ['2024-03-09 08:05-0700', '2024-03-09T08:05:00.000-07:00'],
    ['09.03.2024 08:05', '2024-03-09T08:05:00.000'],
    ['3/19/2024, 12:05 AM', '2024-03-19T00:05:00.000'],
    ['Saturday, March 9th, 2024 at 12:05 p.m.', '2024-03-09T12:05:00.000'],
    ['09-Mar-2024', '2024-03-09T00:00:00.000'],
  ])('reads %s', (text, expectedText) => {
    expect(parseDate(text, null)?.canonicalText).toBe(expectedText);
  });

  it.each(['10:00 pm', '10:00PM', '10:00 p. m.', '22.00', '오후 10:00', '下午10:00'])(
    'reads the separate time %s',
    (timeText) => {
      expect(parseDate('2024-03-09', null, timeText)?.canonicalText).toBe(
        '2024-03-09T22:00:00.000',
      );
    },
  );

  it.each([
    '',
    'soon',
    '2023-02-29',
    '2024-03-09 25:00',
    '2024-03-09 13:00 pm',
    '3/19/24',
    '0024-03-09',
  ])('rejects %j', (text) => {
    expect(parseDate(text, null)).toBeNull();
  });
});

describe('detectDateOrder', () => {
  it.each([
    ['01/02/2024', 'ambiguous'],
    ['01-02-2024 01:23 AM', 'ambiguous'],
    ['13/02/2024', 'dayFirst'],
    ['02/13/2024', 'monthFirst'],
    ['02/02/2024', null],
    ['2024-01-02', null],
  ])('gives %s the order %s', (text, expectedOrder) => {
    expect(detectDateOrder(text)).toBe(expectedOrder);
  });
});

describe('inferDateOrder', () => {
  it('gives no order for dates that disagree', () => {
    expect(inferDateOrder(['13/02/2024', '02/13/2024'])).toBeNull();
  });
});
