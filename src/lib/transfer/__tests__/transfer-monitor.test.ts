import { FakeClock } from '../../../../dev/fake-clock';
import { TransferCancelledError, TransferMonitor } from '../transfer-monitor';

describe('TransferMonitor', () => {
  it('reports each whole percent once', async () => {
    const onProgress = jest.fn();
    const monitor = new TransferMonitor(new FakeClock(0), { onProgress });

    monitor.startStage('commit', 1000);
    for (let count = 0; count < 1000; count += 1) await monitor.advance();

    expect(onProgress).toHaveBeenCalledTimes(101);
  });

  it.each([
    { elapsedMs: 49, timerCount: 0 },
    { elapsedMs: 50, timerCount: 1 },
    { elapsedMs: -60_000, timerCount: 1 },
  ])('yields $timerCount times after $elapsedMs ms of work', async ({ elapsedMs, timerCount }) => {
    const clock = new FakeClock(0);
    const setTimer = jest.spyOn(clock, 'setTimer');
    const monitor = new TransferMonitor(clock);

    clock.advance(elapsedMs);
    await monitor.advance();
    await monitor.advance();

    expect(setTimer).toHaveBeenCalledTimes(timerCount);
  });

  it('notices a cancellation that arrives while it yields', async () => {
    const clock = new FakeClock(0);
    const controller = new AbortController();
    const monitor = new TransferMonitor(clock, { signal: controller.signal });
    clock.advance(50);

    const advancing = monitor.advance();
    controller.abort();

    await expect(advancing).rejects.toThrow(TransferCancelledError);
  });
});
