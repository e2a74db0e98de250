import { apiClient } from "@/api/client";
import { type Action, useAction } from "@/hooks/useAction";
import { endSession } from "@/stores/auth";

export function useSignOut(): Action<[]> {
  return useAction(async () => {
    // Signing out must work offline too. The token is then forgotten without being revoked.
    await apiClient.POST("/auth/sign-out").catch(() => undefined);
    await endSession();
  });
}
