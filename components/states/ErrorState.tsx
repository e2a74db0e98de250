import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError, hasErrorCode } from "@/api/errors";
import { EmptyState, NotFoundState } from "@/components/states/EmptyState";
import { useAction } from "@/hooks/useAction";
import { useConnection } from "@/stores/connection";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** Shows a failed load as not found, offline, or its cause with a retry button. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useConnection((state) => state.isOnline);
  const retry = useAction(onRetry);
  if (hasErrorCode(error, "not_found")) return <NotFoundState />;
  return (
    <EmptyState
      icon={isOnline ? "alert" : "cloud-offline"}
      title={t(isOnline ? "common.states.errorTitle" : "common.states.offlineTitle")}
      message={isOnline ? describeError(error) : t("common.states.offlineMessage")}
      action={{ label: t("common.retry"), onPress: retry.run, isBusy: retry.isRunning, variant: "secondary" }}
    />
  );
}
