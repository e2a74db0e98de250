import { useEffect, useState } from "react";

/** Counts whole seconds down to 0 by the clock, so time spent in another app counts too. */
export function useCountdown(initialSeconds: number): {
  secondsLeft: number;
  restart: (seconds: number) => void;
} {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const secondsLeft = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function restart(seconds: number): void {
    const restartedAt = Date.now();
    setNow(restartedAt);
    setDeadline(restartedAt + seconds * 1000);
  }

  return { secondsLeft, restart };
}
