import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type BookingRequest, useAcceptBookingRequest } from "@/api/bookingRequests";
import { Button } from "@/components/Button";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import { useRecords } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import type { BookingRequestStage } from "@/utils/bookingRequests";

interface BookingRequestFooterProps {
  request: BookingRequest;
  stage: BookingRequestStage;
}

/** The next step: answer a new request, then quote for the accepted one. */
export function BookingRequestFooter({ request, stage }: BookingRequestFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, bookingId, clientId, event } = request;
  const { data: quotations = [] } = useRecords("quotation");
  const acceptRequest = useAcceptBookingRequest(id);
  const accept = useAction(async () => {
    await saveWithClashWarning(acceptRequest.mutateAsync);
    getServices().system.playHaptic("success");
    showToast(t("clientBookings.acceptedToast"));
    await syncNow();
  });

  if (stage === "new" || stage === "missed") {
    return (
      <Footer>
        <Columns>
          <Button
            variant="secondary"
            label={t("clientBookings.decline.label")}
            onPress={() => navigation.navigate("DeclineBookingRequest", { clientBookingId: id })}
          />
          <Button
            label={t("clientBookings.accept")}
            onPress={accept.run}
            isBusy={accept.isRunning}
            isDisabled={stage === "missed"}
          />
        </Columns>
      </Footer>
    );
  }
  if (stage !== "accepted" || !bookingId || !clientId) return null;
  const quotationId = quotations.find((quotation) => quotation.bookingId === bookingId)?.id;
  return (
    <Footer>
      {quotationId ? (
        <Button
          label={t("clientBookings.viewQuotation")}
          onPress={() => navigation.navigate("Quotation", { quotationId })}
        />
      ) : (
        <Button
          label={t("clientBookings.makeQuotation")}
          onPress={() => navigation.navigate("QuotationForm", { clientId, bookingId, event })}
        />
      )}
    </Footer>
  );
}
