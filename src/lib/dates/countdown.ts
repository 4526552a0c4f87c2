export interface Countdown {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds up to whole seconds, so that it reads zero only once the time has come. */
export function getCountdown(remainingMs: number): Countdown {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return {
    days: Math.floor(totalSeconds / 86_400),
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}
