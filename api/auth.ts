import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { api, apiClient, readData } from "@/api/client";
import type { Country } from "@/constants/countries";
import { startSession, storeAccount } from "@/stores/auth";
import { usePreferences } from "@/stores/preferences";

export interface CodeRequest {
  identifier: string;
  resendAfterSeconds: number;
}

/** True until the server says otherwise, so the sign-in screen does not wait for the network. */
export function useIsSmsAvailable(): boolean {
  return api.useQuery("get", "/auth/methods").data?.isSmsAvailable ?? true;
}

export function requestSignInCode(identifier: string, country: Country): Promise<CodeRequest> {
  const { language } = usePreferences.getState();
  return readData(apiClient.POST("/auth/request", { body: { identifier, country, language } }));
}

export async function signInWithCode(identifier: string, code: string): Promise<void> {
  const { language } = usePreferences.getState();
  await startSession(
    await readData(apiClient.POST("/auth/verify", { body: { identifier, code, language } })),
  );
}

/** Keeps the stored account equal to the server's. */
export function useAccountRefresh(): void {
  const { data: account } = useQuery(api.queryOptions("get", "/me"));
  useEffect(() => {
    if (account) void storeAccount(account);
  }, [account]);
}
