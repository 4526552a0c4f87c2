import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 250;

/** Returns this computer's time, updated often enough for a countdown in seconds. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return currentTime;
}
