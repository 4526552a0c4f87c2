import { moveEventTime } from '../record-content';

it('keeps the duration of a schedule whose start moves', () => {
  const schedule = { eventAt: '2027-03-01T09:00:00.000Z', endAt: '2027-03-01T10:30:00.000Z' };
  const { endAt } = moveEventTime(schedule, Date.parse('2027-03-02T12:00Z'));
  expect(endAt).toBe('2027-03-02T13:30:00.000Z');
});

it('keeps a moved end within the years that a backup accepts', () => {
  const schedule = { eventAt: '2027-03-01T09:00:00.000Z', endAt: '9999-12-31T09:00:00.000Z' };
  const { endAt } = moveEventTime(schedule, Date.parse('2027-04-01T09:00Z'));
  expect(endAt).toBe('9999-12-31T23:59:00.000Z');
});
