import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { UserName } from "@/components/UserName";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { getCounterpartName } from "@/utils/bookings";
import type { Booking } from "@/utils/calendar";
import { isolateLeftToRight } from "@/utils/text";

interface BookingPeopleProps {
  booking: Booking;
  /** Everyone whom the user hired for the booking's event. */
  crewBookings: Booking[];
}

export function BookingPeople({ booking, crewBookings }: BookingPeopleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherCrewBookings = crewBookings.filter((other) => other.id !== booking.id);
  return (
    <>
      {booking.source !== "manual" && <CounterpartSection booking={booking} />}
      {otherCrewBookings.length > 0 && (
        <Section title={t("bookings.detail.otherCrew")}>
          <RowGroup>
            {otherCrewBookings.map((other) => (
              <CounterpartRow
                key={other.id}
                booking={other}
                onPress={() => navigation.navigate("Booking", { bookingId: other.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function CounterpartSection({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counterpart, phone, source, sourceId } = booking;
  const call = useAction(() => getServices().system.openUrl(`tel:${phone}`));
  // A deleted account has no name, and cannot be opened or messaged.
  const userId = counterpart?.name ? counterpart.id : undefined;
  const jobId = source === "job" && sourceId ? sourceId : undefined;
  const relation = source === "client" ? "client" : booking.isOwner ? "crew" : "hiredBy";

  return (
    <Section title={t(`bookings.detail.${relation}`)}>
      <RowGroup>
        <CounterpartRow
          booking={booking}
          onPress={userId ? () => navigation.navigate("PublicProfile", { userId }) : undefined}
        />
        {phone && (
          <Row icon="call" title={t("common.call")} subtitle={isolateLeftToRight(phone)} onPress={call.run} />
        )}
        {userId && (
          <Row
            icon="chatbubble"
            title={t("common.message")}
            onPress={() => navigation.navigate("Thread", { userId, jobId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function CounterpartRow({ booking, onPress }: { booking: Booking; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = getCounterpartName(booking);
  return (
    <Row
      leading={<Avatar name={name} logoId={booking.counterpart?.logoId} />}
      title={<UserName user={booking.counterpart ?? { name }} />}
      subtitle={booking.isOwner && booking.role ? t(`common.roles.${booking.role}`) : undefined}
      onPress={onPress}
    />
  );
}
