import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";

import type { CodeRequest } from "@/api/auth";
import { apiClient, readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import type { Country } from "@/constants/countries";
import { type Account, storeAccount, useAuth } from "@/stores/auth";
import { useConnection } from "@/stores/connection";
import { usePreferences } from "@/stores/preferences";

/** Saves run one after another, so the last change wins. */
export function useSavePreferences(): UseMutationResult<Account, Error, Schemas["PreferencesInput"]> {
  return useMutation({
    scope: { id: "preferences" },
    mutationFn: (body) => readData(apiClient.PATCH("/me/preferences", { body })),
    onSuccess: storeAccount,
  });
}

/** Sends this device's language and theme to the server, which writes notifications in that language. */
export function usePreferenceSync(): void {
  const { language, theme } = usePreferences();
  const isOnline = useConnection((state) => state.isOnline);
  const { mutate: savePreferences } = useSavePreferences();

  useEffect(() => {
    const account = useAuth.getState().session?.user;
    const isOutdated = account && (account.language !== language || account.theme !== theme);
    if (isOnline && isOutdated) savePreferences({ language, theme });
  }, [language, theme, isOnline, savePreferences]);
}

export function requestContactCode(identifier: string, country: Country): Promise<CodeRequest> {
  return readData(apiClient.POST("/me/contacts/request", { body: { identifier, country } }));
}

export function useConfirmContact(): UseMutationResult<Account, Error, Schemas["CodeVerification"]> {
  return useMutation({
    mutationFn: (body) => readData(apiClient.POST("/me/contacts/verify", { body })),
    onSuccess: storeAccount,
  });
}

export async function signOutOtherDevices(): Promise<void> {
  await apiClient.POST("/auth/sign-out-others");
}
