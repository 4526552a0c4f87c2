import { createClock } from '../clock';
import { createLifecycleService } from '../lifecycle';
import { countAppStateListeners, setAppState } from './mocks/react-native';

jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const clock = createClock(createLifecycleService());

function startTimer(delayMs: number) {
  const callback = jest.fn();
  const cancel = clock.setTimer(clock.now() + delayMs, callback);
  return { callback, cancel };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-17T10:00:00Z') });
});
afterEach(() => {
  jest.useRealTimers();
});

describe('clock', () => {
  it('fires at the timestamp and not before', () => {
    const { callback } = startTimer(90_000);
    jest.advanceTimersByTime(89_999);
    expect(callback).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not fire early for a timestamp beyond the range of setTimeout', () => {
    const { callback } = startTimer(5 * 365 * DAY_MS);
    jest.advanceTimersByTime(DAY_MS);
    expect(callback).not.toHaveBeenCalled();
  });

  it('fires asynchronously for a past timestamp', () => {
    const { callback } = startTimer(-DAY_MS);
    expect(callback).not.toHaveBeenCalled();
    jest.advanceTimersByTime(0);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('fires on resume if the timestamp passed while timers were paused', () => {
    const { callback } = startTimer(DAY_MS);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    setAppState('active');
    jest.advanceTimersByTime(0);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('fires within a minute after the system clock jumps past the timestamp', () => {
    const { callback } = startTimer(365 * DAY_MS);
    jest.setSystemTime(Date.now() + 366 * DAY_MS);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('waits longer when the system clock moves back', () => {
    const { callback } = startTimer(1000);
    jest.setSystemTime(Date.now() - DAY_MS);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(callback).not.toHaveBeenCalled();
  });

  it('does not fire again on a later resume', () => {
    const { callback } = startTimer(1000);
    jest.advanceTimersByTime(1000);
    setAppState('active');
    jest.advanceTimersByTime(MINUTE_MS);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer or listener after cancel', () => {
    startTimer(1000).cancel();
    expect([jest.getTimerCount(), countAppStateListeners()]).toEqual([0, 0]);
  });
});
