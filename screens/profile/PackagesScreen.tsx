import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePackages } from "@/api/profile";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { PackageCard } from "@/components/profile/PackageCard";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import type { ScreenProps } from "@/navigation/types";

export default function PackagesScreen({ navigation }: ScreenProps<"Packages">): ReactElement {
  const { t } = useTranslation();
  const packages = usePackages();
  const addAction = { label: t("profile.packages.add"), onPress: () => navigation.navigate("PackageForm") };

  return (
    <Screen title={t("profile.packages.title")}>
      <QueryView query={packages} skeleton={<ListSkeleton />}>
        {(items) => (
          <List
            items={items}
            getKey={({ id }) => id}
            renderItem={(item) => (
              <PackageCard
                servicePackage={item}
                onPress={() => navigation.navigate("PackageForm", { packageId: item.id })}
              />
            )}
            onRefresh={packages.refetch}
            empty={
              <EmptyState
                icon="pricetags"
                title={t("profile.packages.emptyTitle")}
                message={t("profile.packages.emptyMessage")}
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
      {packages.data?.length ? <FloatingButton {...addAction} /> : null}
    </Screen>
  );
}
