import { createDateFormatter } from '@/lib/dates/date-formatter';

import { createTestContext } from '../../../../dev/node/create-test-context';
import { toAgendaRows, type AgendaRow } from '../agenda-rows';
import { getDayAgenda } from '../day-agenda';
import { writeDatedRecords, type DatedRecord } from './dated-records';

const TODAY = '2027-03-17';
const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };

async function listTodayRows(records: DatedRecord[], limit = 50): Promise<AgendaRow[]> {
  const context = await createTestContext({ now: `${TODAY}T10:00` });
  await writeDatedRecords(context, records);
  const limits = { selectedDay: limit, onThisDay: limit };
  const agenda = await getDayAgenda(context, { day: TODAY, limits });
  return toAgendaRows(agenda, createDateFormatter(LOCALE, TODAY));
}

it('puts each earlier year under its own header, below the selected day', async () => {
  const rows = await listTodayRows([
    { eventAt: '2026-03-17T09:00' },
    { eventAt: '2026-03-17T10:00' },
    { eventAt: '2020-03-17T09:00' },
  ]);

  expect(rows).toMatchObject([
    { title: 'Today', detail: '0 records' },
    { kind: 'empty' },
    { title: 'On this day in 2026', detail: '1 year earlier' },
    { kind: 'record' },
    { kind: 'record' },
    { title: 'On this day in 2020', detail: '7 years earlier' },
    { kind: 'record' },
  ]);
});

it('counts the records beyond the limit of each section', async () => {
  const todayRecord = { eventAt: '2027-03-17T09:00' };
  const earlierRecord = { eventAt: '2026-03-17T09:00' };

  const rows = await listTodayRows(
    [todayRecord, todayRecord, todayRecord, earlierRecord, earlierRecord],
    1,
  );

  expect(rows.filter(({ kind }) => kind === 'more')).toMatchObject([
    { sectionName: 'selectedDay', hiddenCount: 2 },
    { sectionName: 'onThisDay', hiddenCount: 1 },
  ]);
});

it.each<[string, Omit<DatedRecord, 'eventAt'>]>([
  ['Mon 15 Mar–Fri 19 Mar', { type: 'schedule', endAt: '2027-03-19T11:30' }],
  ['Mon 15 Mar–11:30', { type: 'schedule', endAt: '2027-03-17T11:30' }],
  ['Opens 18:00', { type: 'capsule', releaseAt: '2027-03-17T18:00' }],
  ['Opened 08:00', { type: 'capsule', releaseAt: '2027-03-17T08:00' }],
])('shows %s as the time of a record from another day', async (timeText, record) => {
  const [, row] = await listTodayRows([{ ...record, eventAt: '2027-03-15T09:00' }]);

  expect(row).toMatchObject({ timeText });
});

it('gives distinct keys to a schedule that is in both sections', async () => {
  const rows = await listTodayRows([
    { type: 'schedule', eventAt: '2026-03-17T09:00', endAt: '2028-01-01T09:00' },
  ]);

  expect(new Set(rows.map(({ key }) => key)).size).toBe(4);
});
