import { FakeClock } from '../fake-clock';

it('fires the due timers in order of time', () => {
  const clock = new FakeClock(0);
  const firedTimestamps: number[] = [];
  for (const timestamp of [30, 10, 31]) {
    clock.setTimer(timestamp, () => firedTimestamps.push(timestamp));
  }

  clock.advance(30);

  expect(firedTimestamps).toEqual([10, 30]);
});

it('does not fire a cancelled timer', () => {
  const clock = new FakeClock(0);
  const callback = jest.fn();
  clock.setTimer(10, callback)();

  clock.advance(10);

  expect(callback).not.toHaveBeenCalled();
});

it('fires a timer in real time while it is running', async () => {
  const clock = new FakeClock(0, true);

  await new Promise<void>((resolve) => clock.setTimer(20, resolve));

  expect(clock.now()).toBeGreaterThanOrEqual(20);
});
