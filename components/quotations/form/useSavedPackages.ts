import { useEffect } from "react";

import { api } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useDraft } from "@/sync/hooks";
import { saveDraft } from "@/sync/session";

const DRAFT_SCOPE = "packages";
const DRAFT_ID = "current";

/** Returns the user's packages, or without a connection those that this device saw last. */
export function useSavedPackages(): Schemas["Package"][] {
  const { data: fetchedPackages } = api.useQuery("get", "/me/packages");
  const { data: storedPackages } = useDraft<Schemas["Package"][]>(DRAFT_SCOPE, DRAFT_ID);
  useEffect(() => {
    if (fetchedPackages) void saveDraft(DRAFT_SCOPE, DRAFT_ID, fetchedPackages);
  }, [fetchedPackages]);
  return fetchedPackages ?? storedPackages ?? [];
}
