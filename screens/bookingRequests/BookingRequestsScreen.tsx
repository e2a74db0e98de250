import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type BookingRequest, type BookingRequestStatus, useBookingRequests } from "@/api/bookingRequests";
import { EventRow } from "@/components/bookings/EventRow";
import { FilterChips } from "@/components/ChipRow";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { StatusPill, type Tone } from "@/components/StatusPill";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { getApiUrl, getServices } from "@/services/registry";
import { type BookingRequestStage, getRequestStage } from "@/utils/bookingRequests";
import { joinParts } from "@/utils/text";

const STATUSES: BookingRequestStatus[] = ["new", "accepted", "declined"];
const STAGE_TONES: Record<BookingRequestStage, Tone> = {
  new: "warning",
  accepted: "success",
  declined: "neutral",
  missed: "neutral",
  cancelled: "error",
};

function RequestRow({ request }: { request: BookingRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = getRequestStage(request, useToday());
  return (
    <EventRow
      event={request.event}
      title={request.clientName}
      subtitle={joinParts(request.event.name, request.event.venue)}
      trailing={<StatusPill tone={STAGE_TONES[stage]} label={t(`clientBookings.stages.${stage}`)} />}
      onPress={() => navigation.navigate("BookingRequest", { clientBookingId: request.id })}
    />
  );
}

export default function BookingRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useAccount();
  const [status, setStatus] = useState<BookingRequestStatus | null>(null);
  const requests = useBookingRequests(status);
  const hasRequests = status !== null || Boolean(requests.data?.pages[0]?.items.length);
  const shareProfile = useAction(() =>
    getServices().share.shareText(t("profile.shareText", { name, url: `${getApiUrl()}/p/${id}` })),
  );
  const shareAction = { label: t("clientBookings.shareProfile"), onPress: shareProfile.run };
  const statusOptions = STATUSES.map((value) => ({ value, label: t(`clientBookings.stages.${value}`) }));

  return (
    <Screen
      title={t("clientBookings.title")}
      action={hasRequests ? { icon: "share-outline", ...shareAction } : undefined}
    >
      {hasRequests && (
        <Toolbar>
          <FilterChips
            options={[{ value: null, label: t("common.all") }, ...statusOptions]}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <PagedList
        layout="rows"
        query={requests}
        getKey={(request) => request.id}
        renderItem={(request) => <RequestRow request={request} />}
        empty={
          status ? (
            <NoMatchesState onClear={() => setStatus(null)} />
          ) : (
            <EmptyState
              icon="mail-open"
              title={t("clientBookings.emptyTitle")}
              message={t("clientBookings.emptyMessage")}
              action={shareAction}
            />
          )
        }
      />
    </Screen>
  );
}
