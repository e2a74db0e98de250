import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type Gear, useGear } from "@/api/gear";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Cover } from "@/components/PhotoCard";
import { Row } from "@/components/Row";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SummaryCard } from "@/components/SummaryCard";
import { CATEGORY_ICONS, GEAR_CATEGORIES } from "@/constants/market";
import { radii, sizes } from "@/constants/theme";
import type { ScreenProps } from "@/navigation/types";
import { sumGearValues } from "@/utils/gear";
import { formatMoney } from "@/utils/money";

function GearTotal({ items }: { items: Gear[] }): ReactElement {
  const { t } = useTranslation();
  const totals = sumGearValues(items).map(([currency, total]) => formatMoney(total, currency));
  return (
    <SummaryCard
      status={t("gear.totalValue")}
      amount={totals.join("\n")}
      footer={[t("gear.itemCount", { count: items.length }), t("gear.private")]}
    />
  );
}

function GearRow({ gear }: { gear: Gear }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      leading={
        <Cover
          mediaId={gear.photoId}
          isPrivate
          name={gear.name}
          icon={CATEGORY_ICONS[gear.category]}
          style={styles.cover}
        />
      }
      title={gear.name}
      subtitle={formatMoney(gear.value, gear.currency)}
      onPress={() => navigation.navigate("GearItem", { gearId: gear.id })}
    />
  );
}

export default function MyGearScreen({ navigation }: ScreenProps<"MyGear">): ReactElement {
  const { t } = useTranslation();
  const query = useGear();
  const addAction = { label: t("gear.add"), onPress: () => navigation.navigate("GearForm") };
  return (
    <Screen title={t("gear.title")}>
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {(items) => (
          <>
            <List
              layout="rows"
              items={GEAR_CATEGORIES.flatMap((category) =>
                items.filter((gear) => gear.category === category),
              )}
              getKey={(gear) => gear.id}
              getSectionTitle={(gear) => t(`market.categories.${gear.category}`)}
              renderItem={(gear) => <GearRow gear={gear} />}
              header={items.length > 0 && <GearTotal items={items} />}
              empty={
                <EmptyState
                  icon="camera"
                  title={t("gear.emptyTitle")}
                  message={t("gear.emptyMessage")}
                  action={addAction}
                />
              }
              onRefresh={query.refetch}
            />
            {items.length > 0 && <FloatingButton {...addAction} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: sizes.control, height: sizes.control, borderRadius: radii.tile },
});
