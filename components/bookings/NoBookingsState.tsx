import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/states/EmptyState";
import type { BookingFilter } from "@/sync/bookingQueries";

export function NoBookingsState({
  filter,
  onAdd,
}: {
  filter: BookingFilter;
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar"
      title={t(`bookings.empty.${filter}`)}
      message={t("bookings.empty.message")}
      action={{ label: t("bookings.add"), onPress: onAdd }}
    />
  );
}
