import { useQuery } from "@tanstack/react-query";

import { explainDeniedPermission } from "@/hooks/devicePrompts";
import { getServices } from "@/services/registry";
import type { PermissionStatus } from "@/services/types";

interface NotificationPermission {
  /** Undefined until the system has answered. */
  status?: PermissionStatus;
  /** Shows the system's prompt, or after a denial offers the system settings. */
  request: () => Promise<void>;
}

/** The status is read again on each return to the foreground, as from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { data: status, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => getServices().notifications.getPermission(),
    staleTime: 0,
  });

  async function request(): Promise<void> {
    if (status === "denied") await explainDeniedPermission("notifications");
    else await getServices().notifications.requestPermission();
    await refetch();
  }

  return { status, request };
}
