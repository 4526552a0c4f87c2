import type { Mood, RecordType, ReminderOffsetMin } from '@/lib/records/types';

/** Days from today, and the local time. */
export type RelativeTime = [dayOffset: number, time: `${string}:${string}`];

export interface DemoEntry {
  type: RecordType;
  at: RelativeTime;
  title?: string;
  body?: string;
  end?: RelativeTime;
  release?: RelativeTime;
  mood?: Mood;
  reminderOffsetMin?: ReminderOffsetMin;
  /** A row that starts with `x ` is done. */
  rows?: string[];
  photoCount?: number;
  voiceDurationSec?: number;
}

const ALLOTMENT_NOTES = `The allotment committee finally met, and the plot by the gate is ours. The soil is heavy clay, so the first season is mostly about feeding the soil rather than ourselves. @ana thinks raised beds would save us a year of digging.

## What we agreed

We will build **three raised beds** on the sunny side and leave the rest under cardboard and compost. Beans and courgettes go in first, because they forgive poor soil. The old apple tree stays, although it needs pruning before the buds open. Water is the real problem: the nearest tap is forty metres away, and the shed roof has no gutter.

- [x] Measure the beds
- [ ] Ask @leo about spare timber
- [ ] Find a second-hand water butt

> Start smaller than you think you should.

Sowing dates: https://example.org/garden/sowing-calendar #garden`;

export const DEMO_ENTRIES: DemoEntry[] = [
  {
    type: 'schedule',
    at: [33, '19:30'],
    title: 'String quartet',
    body: 'Row F, with @noor #music',
  },
  {
    type: 'schedule',
    at: [16, '07:45'],
    end: [19, '21:10'],
    title: 'Lisbon',
    body: 'Flat in Alfama, keys from the café downstairs. #travel @sam',
    reminderOffsetMin: 1440,
  },
  { type: 'schedule', at: [6, '18:30'], end: [6, '21:00'], title: 'Dinner at @mum’s' },
  { type: 'schedule', at: [3, '14:00'], end: [3, '15:00'], title: 'Design review', body: '#work' },
  {
    type: 'schedule',
    at: [1, '09:30'],
    end: [1, '10:15'],
    title: 'Dentist',
    reminderOffsetMin: 60,
  },
  {
    type: 'todo',
    at: [0, '09:05'],
    title: 'Pack for Lisbon',
    body: '#travel',
    rows: ['x Passport', 'Charger and adapter', 'Walking shoes'],
  },
  {
    type: 'memo',
    at: [0, '08:12'],
    title: 'River path, early',
    body: 'Fog on the water and two herons. We settled the spring plan on the way back. #walks @sam',
    photoCount: 3,
    voiceDurationSec: 42,
  },
  {
    type: 'capsule',
    at: [-1, '22:40'],
    release: [364, '09:00'],
    title: 'One year from now',
    body: 'Did the beans come up? I hope that you still walk by the river. #future',
  },
  { type: 'emotion', at: [-1, '21:15'], mood: 4, body: 'Long day, but the talk went well. #work' },
  {
    type: 'idea',
    at: [-2, '13:20'],
    title: 'A map of every bench with a view',
    body: 'One photo and one sentence each. Print it for @dad’s birthday. #walks',
  },
  { type: 'memo', at: [-3, '19:50'], title: 'Allotment plans', body: ALLOTMENT_NOTES },
  {
    type: 'todo',
    at: [-4, '10:30'],
    title: 'Market',
    body: '#home',
    rows: ['x Sourdough', 'x Lemons', 'x Coffee beans', 'x Tulips for @ana'],
  },
  {
    type: 'memo',
    at: [-6, '20:05'],
    title: '读书笔记',
    body: '今天读完了第三章，明天去北京开会的路上接着读。＃读书 @小王',
  },
  {
    type: 'memo',
    at: [-9, '17:40'],
    title: 'Weekend in the hills',
    body: 'Nineteen kilometres, one wrong turn and the best soup of the year. #walks #travel @sam @leo',
    photoCount: 10,
  },
  { type: 'schedule', at: [-11, '16:00'], end: [-9, '18:00'], title: 'Cabin with @sam and @leo' },
  {
    type: 'memo',
    at: [-13, '18:25'],
    title: 'Lentil soup',
    body: '1. Soften an onion with **cumin**\n2. Add red lentils and stock\n3. Finish with *lots* of lemon\n\nFrom https://example.com/recipes/lentil-soup #cooking',
  },
  {
    type: 'capsule',
    at: [-95, '23:10'],
    release: [-5, '09:00'],
    title: 'After the first three months',
    body: 'You were nervous about the new job tonight. I bet that it turned out fine. #work',
  },
  { type: 'idea', at: [-17, '07:55'], body: 'Swap the weekly status meeting for a walk. #work' },
  {
    type: 'todo',
    at: [-22, '11:00'],
    title: 'Bike service',
    rows: ['x Brake pads', 'x New chain', 'Fix the rear light'],
  },
  {
    type: 'memo',
    at: [-27, '15:30'],
    body: '우유를 샀다. 집에 오는 길에 눈이 왔다.',
    photoCount: 1,
  },
  { type: 'schedule', at: [-34, '19:00'], title: 'Book club', body: 'At @ana’s. #reading' },
  {
    type: 'idea',
    at: [-41, '22:15'],
    title: 'Record @mum’s recipes in her own voice',
    body: '#cooking #family',
  },
  { type: 'memo', at: [-55, '16:10'], title: 'Last light from the ridge', photoCount: 2 },
  {
    type: 'todo',
    at: [-68, '09:15'],
    title: 'Paperwork',
    body: '#money',
    rows: ['x Renew the insurance', 'x Send the meter reading'],
  },
];

/** Written on today's date, a year ago. */
export const ANNIVERSARY_ENTRY: DemoEntry = {
  type: 'memo',
  at: [0, '18:20'],
  title: 'First evening in the new flat',
  body: 'No chairs yet, so we ate on the floor and watched the sun go down. #home @sam',
  photoCount: 1,
};

/** Spread over the months between the entries above. */
export const ROUTINE_ENTRIES: Omit<DemoEntry, 'at'>[] = [
  { type: 'emotion', mood: 5, body: 'Swam outdoors for the first time in ages. #health' },
  { type: 'memo', body: 'Two chapters before bed. The narrator is clearly lying. #reading' },
  { type: 'emotion', mood: 3 },
  { type: 'idea', body: 'Keep a shelf by the door for books to give away. #home' },
  { type: 'emotion', mood: 2, body: 'Slept badly and it showed.' },
  { type: 'memo', body: 'Called @dad. He has opinions about tomatoes. #family' },
  { type: 'emotion', mood: 4, body: 'A quiet, useful day.' },
  { type: 'schedule', title: 'Run with @leo', body: '#health' },
  { type: 'memo', body: 'Took the long way home along the canal. #walks' },
  { type: 'emotion', mood: 4 },
  { type: 'todo', title: 'Groceries', rows: ['x Oats', 'x Spinach', 'x Olive oil'] },
  { type: 'emotion', mood: 1, body: 'A cold, and the boiler broke. #home' },
  { type: 'memo', body: 'Sketched the new onboarding with @noor. Fewer steps. #work' },
];
