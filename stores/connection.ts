import { create } from "zustand";

import { getServices } from "@/services/registry";
import type { Unsubscribe } from "@/services/types";

interface ConnectionState {
  isOnline: boolean;
  /** The number of operations in the outbox. */
  pendingChangeCount: number;
}

export const useConnection = create<ConnectionState>(() => ({ isOnline: true, pendingChangeCount: 0 }));

export function watchConnectivity(): Unsubscribe {
  return getServices().system.subscribeToConnectivity((isOnline) => useConnection.setState({ isOnline }));
}
