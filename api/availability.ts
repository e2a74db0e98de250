import {
  useMutation,
  useMutationState,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient } from "@/api/client";
import { describeError } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import { showToast } from "@/stores/toast";
import { applyMarks, type Availability, type DayMarks } from "@/utils/availability";

const MARK_DAYS_KEY = "markDays";

/** The user's marks, including those that are still being saved. A failed one drops out again. */
export function useAvailability(): Pick<UseQueryResult<Availability, unknown>, "data" | "error" | "refetch"> {
  const { data, error, refetch } = api.useQuery("get", "/me/availability");
  const pendingMarks = useMutationState({
    filters: { mutationKey: [MARK_DAYS_KEY], status: "pending" },
    select: (mutation) => mutation.state.variables as DayMarks,
  });
  return { data: data && pendingMarks.reduce(applyMarks, data), error, refetch };
}

export function useMarkDays(): UseMutationResult<unknown, Error, DayMarks> {
  return useMutation({
    mutationKey: [MARK_DAYS_KEY],
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: MARK_DAYS_KEY },
    mutationFn: (body: DayMarks) => apiClient.PATCH("/me/availability", { body }),
    onSuccess: (_result, marks) => {
      const { queryKey } = api.queryOptions("get", "/me/availability");
      queryClient.setQueryData<Availability>(queryKey, (stored) => stored && applyMarks(stored, marks));
    },
    onError: (error) => showToast(describeError(error), { isError: true }),
  });
}
