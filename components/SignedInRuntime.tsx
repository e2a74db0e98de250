import type { ReactNode } from "react";

import { useAccountRefresh } from "@/api/auth";

/** Runs what must run for as long as a user with a complete profile is signed in. */
export function SignedInRuntime({ children }: { children: ReactNode }): ReactNode {
  useAccountRefresh();
  return children;
}
