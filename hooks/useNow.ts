import { useEffect, useState } from "react";

const TICK_MS = 60_000;

/** Returns the time in milliseconds since the epoch, and renders again each minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
