import { useRef, useState } from "react";

import { describeError, UserCancelledError } from "@/api/errors";
import { showToast } from "@/stores/toast";

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/** Runs what a button does: ignores a second press while it runs, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runOnce(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...args);
    } catch (error) {
      if (!(error instanceof UserCancelledError)) showToast(describeError(error), { isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runOnce(args), isRunning };
}
