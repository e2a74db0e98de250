import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/states/EmptyState";
import { ListSkeleton } from "@/components/states/Skeleton";
import type { BookingFilter } from "@/sync/bookingQueries";
import { useDownloadProgress } from "@/sync/hooks";

export function NoBookingsState({
  filter,
  onAdd,
}: {
  filter: BookingFilter;
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isDownloading = useDownloadProgress() !== null;
  if (isDownloading) return <ListSkeleton layout="rows" />;
  return (
    <EmptyState
      icon="calendar"
      title={t(`bookings.empty.${filter}`)}
      message={t("bookings.empty.message")}
      action={{ label: t("bookings.add"), onPress: onAdd }}
    />
  );
}
