import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type HireDirection, useHireRequests } from "@/api/hireRequests";
import { HireRequestCard } from "@/components/hire/HireRequestCard";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { Segments } from "@/components/Segments";
import { EmptyState } from "@/components/states/EmptyState";
import { useAccount } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";

const DIRECTIONS: HireDirection[] = ["received", "sent"];

export default function HireRequestsScreen({ route, navigation }: ScreenProps<"HireRequests">): ReactElement {
  const { t } = useTranslation();
  const isFreelancer = useAccount().role === "freelancer";
  const [direction, setDirection] = useState(route.params?.direction ?? (isFreelancer ? "received" : "sent"));
  const requests = useHireRequests(direction);
  const emptyAction =
    isFreelancer && direction === "received"
      ? { label: t("hire.availability.promptTitle"), onPress: () => navigation.navigate("Availability") }
      : { label: t("hire.requests.findCrew"), onPress: () => navigation.popTo("Tabs", { screen: "Hire" }) };

  return (
    <Screen title={t("hire.requests.title")}>
      <Toolbar>
        <Segments
          options={DIRECTIONS.map((value) => ({ value, label: t(`hire.requests.${value}.label`) }))}
          value={direction}
          onChange={setDirection}
        />
      </Toolbar>
      <PagedList
        query={requests}
        getKey={(request) => request.id}
        renderItem={(request) => <HireRequestCard request={request} isSender={direction === "sent"} />}
        empty={
          <EmptyState
            icon="mail-open"
            title={t(`hire.requests.${direction}.emptyTitle`)}
            message={t(`hire.requests.${direction}.emptyMessage`)}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
