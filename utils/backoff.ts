const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 20_000;

/** The delay before retry number `attemptIndex`: exponential, capped, and jittered by up to half. */
export function computeBackoffMs(attemptIndex: number, random: number = Math.random()): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** attemptIndex);
  return Math.round(delayMs * (1 - random / 2));
}
