import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  startCountdown(): void;
}

/** Counts down to a deadline, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [deadline, setDeadline] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
        ),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  return {
    remainingSeconds,
    startCountdown() {
      setDeadline(Date.now() + durationSeconds * 1000);
      setRemainingSeconds(durationSeconds);
    },
  };
}
