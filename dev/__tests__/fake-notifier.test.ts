import { FakeClock } from '../fake-clock';
import { FakeNotifier } from '../fake-notifier';

it('fires only the latest request of a record', async () => {
  const clock = new FakeClock(0);
  const notifier = new FakeNotifier(clock);
  await notifier.schedule('a', new Date(10), 'First', '');
  await notifier.schedule('a', new Date(20), 'Second', '');

  clock.advance(20);

  expect(notifier.fired).toEqual([{ id: 'a', fireAt: 20, title: 'Second', body: '' }]);
});

it('returns null from schedule without permission', async () => {
  const notifier = new FakeNotifier(new FakeClock(0));
  notifier.permissions.notifications = 'denied';

  expect(await notifier.schedule('a', new Date(10), 'Title', '')).toBeNull();
});

it('reports a cold-start tap to the first listener only', () => {
  const notifier = new FakeNotifier(new FakeClock(0));
  const responses: string[] = [];
  notifier.tap('a');

  notifier.addResponseListener((recordId) => responses.push(`first ${recordId}`));
  notifier.addResponseListener((recordId) => responses.push(`second ${recordId}`));

  expect(responses).toEqual(['first a']);
});
