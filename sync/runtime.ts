import { AppState } from "react-native";
import { checkSocket, startSocket, subscribeToEvent } from "@/api/socket";
import type { Unsubscribe } from "@/services/types";
import { useConnection } from "@/stores/connection";
import { getSyncEngine } from "@/sync/session";

/** Opens the socket, and syncs now, on the server's signal, on reconnection and in the foreground. */
export function startSync(token: string): Unsubscribe {
  const engine = getSyncEngine();

  function resume(): void {
    checkSocket();
    void engine.sync();
  }

  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") resume();
  });
  const unsubscribers = [
    useConnection.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) resume();
    }),
    subscribeToEvent("ready", () => void engine.sync()),
    subscribeToEvent("sync:changed", () => void engine.sync()),
    startSocket(token),
  ];
  engine.start();

  return () => {
    engine.stop();
    appState.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
