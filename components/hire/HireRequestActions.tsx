import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type HireRequest, useAcceptHireRequest, useCloseHireRequest } from "@/api/hireRequests";
import { Button } from "@/components/Button";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import { syncNow } from "@/sync/session";

interface HireRequestActionsProps {
  request: HireRequest;
  isSender: boolean;
}

function AcceptButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const acceptRequest = useAcceptHireRequest(requestId);
  const accept = useAction(async () => {
    await saveWithClashWarning(acceptRequest.mutateAsync);
    getServices().system.playHaptic("success");
    showToast(t("hire.requests.acceptedToast"));
    await syncNow();
  });
  return <Button label={t("hire.requests.accept")} onPress={accept.run} isBusy={accept.isRunning} />;
}

function CloseButton({
  requestId,
  action,
}: {
  requestId: string;
  action: "decline" | "cancel";
}): ReactElement {
  const { t } = useTranslation();
  const closeRequest = useCloseHireRequest(requestId);
  const label = t(`hire.requests.${action}.label`);
  const close = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t(`hire.requests.${action}.question`),
      message: t("hire.requests.otherSideIsTold"),
      confirmLabel: label,
      cancelLabel: t("common.notNow"),
      isDestructive: true,
    });
    if (isConfirmed) await closeRequest.mutateAsync(action);
  });
  return <Button variant="secondary" label={label} onPress={close.run} isBusy={closeRequest.isPending} />;
}

/** The footer with the next step for this side of the request, if it has one. */
export function HireRequestActions({ request, isSender }: HireRequestActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id, status, bookingId, role, event } = request;

  function renderAction(): ReactElement | null {
    if (status === "sent" && isSender) return <CloseButton requestId={id} action="cancel" />;
    if (status === "sent") {
      return (
        <Columns>
          <CloseButton requestId={id} action="decline" />
          <AcceptButton requestId={id} />
        </Columns>
      );
    }
    if (bookingId) {
      return (
        <Button
          label={t("hire.requests.viewBooking")}
          onPress={() => navigation.navigate("Booking", { bookingId })}
        />
      );
    }
    if (!isSender || status !== "declined" || event.date < today) return null;
    const prefill = { ...event, projectEventId: request.projectEventId ?? undefined };
    return (
      <Button
        label={t("hire.requests.findSomeoneElse")}
        onPress={() => navigation.navigate("FreeCrew", { role, event: prefill })}
      />
    );
  }

  const action = renderAction();
  return action && <Footer>{action}</Footer>;
}
