import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePortfolio } from "@/api/profile";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { PhotoViewer } from "@/components/overlays/PhotoViewer";
import { PortfolioTile } from "@/components/profile/PortfolioTile";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import type { ScreenProps } from "@/navigation/types";

export default function PortfolioScreen({ navigation }: ScreenProps<"Portfolio">): ReactElement {
  const { t } = useTranslation();
  const portfolio = usePortfolio();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const addAction = {
    label: t("profile.portfolio.add"),
    onPress: () => navigation.navigate("AddPortfolioPhotos"),
  };

  return (
    <Screen title={t("profile.portfolio.title")}>
      <QueryView query={portfolio} skeleton={<ListSkeleton layout="grid" />}>
        {(items) => (
          <List
            layout="grid"
            items={items}
            getKey={({ id }) => id}
            renderItem={(item, index) => (
              <PortfolioTile
                item={item}
                label={t("common.photos.numbered", { number: index + 1, total: items.length })}
                onOpen={() => setOpenIndex(index)}
              />
            )}
            onRefresh={portfolio.refetch}
            empty={
              <EmptyState
                icon="images"
                title={t("profile.portfolio.emptyTitle")}
                message={t("profile.portfolio.emptyMessage")}
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
      {portfolio.data?.length ? <FloatingButton {...addAction} /> : null}
      <PhotoViewer photos={portfolio.data ?? []} openIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </Screen>
  );
}
