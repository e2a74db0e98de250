import { type ReactNode, useEffect } from "react";

import { useAccountRefresh } from "@/api/auth";
import { queryClient } from "@/api/queryClient";
import { usePreferenceSync } from "@/api/settings";
import { subscribeToEvent } from "@/api/socket";
import { LocalReminderScheduler } from "@/components/projects/LocalReminderScheduler";
import { useAccount } from "@/hooks/useAccount";
import { useAuth } from "@/stores/auth";
import { useConnection } from "@/stores/connection";
import { startChat } from "@/sync/chat/runtime";
import { useOutboxCounts } from "@/sync/hooks";
import { loadLogoDataUri } from "@/sync/logo";
import { startSync } from "@/sync/runtime";

/** A notification means that something changed, and no event says which query shows it. */
function refreshServerQueries(): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.tables === undefined });
}

/** Runs what must run for as long as a user with a complete profile is signed in. */
export function SignedInRuntime({ children }: { children: ReactNode }): ReactNode {
  const token = useAuth((state) => state.session?.token);
  const isOnline = useConnection((state) => state.isOnline);
  const { id: userId, logoId } = useAccount();
  const { pendingCount } = useOutboxCounts();

  useAccountRefresh();
  usePreferenceSync();
  useEffect(() => (token ? startSync(token) : undefined), [token]);
  useEffect(() => startChat(userId), [userId]);
  useEffect(() => subscribeToEvent("notification:new", refreshServerQueries), []);
  useEffect(() => {
    let connectionCount = 0;
    return subscribeToEvent("ready", () => {
      // Notifications sent while the socket was closed are not repeated.
      if (connectionCount++ > 0) refreshServerQueries();
    });
  }, []);
  useEffect(() => {
    useConnection.setState({ pendingChangeCount: pendingCount });
    return () => useConnection.setState({ pendingChangeCount: 0 });
  }, [pendingCount]);
  useEffect(() => {
    if (logoId && isOnline) void loadLogoDataUri(logoId);
  }, [logoId, isOnline]);

  return (
    <>
      <LocalReminderScheduler />
      {children}
    </>
  );
}
