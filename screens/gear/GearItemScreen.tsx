import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type Gear, useDeleteGear, useGearItem } from "@/api/gear";
import type { ListingKind } from "@/api/market";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailLine, Divider } from "@/components/DetailLine";
import { Body } from "@/components/layout/Body";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Cover } from "@/components/PhotoCard";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { QueryView } from "@/components/states/QueryView";
import { CATEGORY_ICONS } from "@/constants/market";
import { radii } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useConfirmDelete } from "@/hooks/useConfirmDelete";
import type { ScreenProps } from "@/navigation/types";
import { formatDate } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { isolateLeftToRight } from "@/utils/text";

function GearDetails({ gear }: { gear: Gear }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const deleteGear = useDeleteGear(gear.id);
  const removeItem = useAction(async () => {
    if (!(await confirmDelete(t("gear.deleteTitle"), t("gear.deleteMessage")))) return;
    await deleteGear.mutateAsync();
    navigation.goBack();
  });
  const createListing = (kind: ListingKind): void =>
    navigation.navigate("ListingForm", { gearId: gear.id, kind });

  return (
    <>
      <Body>
        <Cover
          mediaId={gear.photoId}
          size="full"
          isPrivate
          name={gear.name}
          icon={CATEGORY_ICONS[gear.category]}
          style={styles.cover}
        />
        <AppText role="heading" variant="cardTitle">
          {gear.name}
        </AppText>
        <Card>
          <DetailLine label={t("market.fields.category")} value={t(`market.categories.${gear.category}`)} />
          {gear.serial && <DetailLine label={t("gear.serial")} value={isolateLeftToRight(gear.serial)} />}
          {gear.purchaseDate && (
            <DetailLine label={t("gear.purchaseDate")} value={formatDate(gear.purchaseDate, "long")} />
          )}
          <Divider />
          <DetailLine label={t("gear.value")} value={formatMoney(gear.value, gear.currency)} isTotal />
        </Card>
        <AppText variant="secondary" color="secondary">
          {t("gear.listingPrivacy")}
        </AppText>
        <RowGroup>
          <Row
            icon="trash"
            title={t("common.delete")}
            isDestructive
            hasChevron={false}
            onPress={removeItem.run}
          />
        </RowGroup>
      </Body>
      <Footer>
        <Columns>
          <Button
            variant="secondary"
            label={t("market.create.rental")}
            onPress={() => createListing("rental")}
          />
          <Button label={t("market.create.sale")} onPress={() => createListing("sale")} />
        </Columns>
      </Footer>
    </>
  );
}

export default function GearItemScreen({ route, navigation }: ScreenProps<"GearItem">): ReactElement {
  const { t } = useTranslation();
  const query = useGearItem(route.params.gearId);
  const openForm = (): void => navigation.navigate("GearForm", route.params);
  return (
    <Screen
      title={t("gear.title")}
      action={query.data ? { icon: "create-outline", label: t("common.edit"), onPress: openForm } : undefined}
    >
      <QueryView query={query}>{(gear) => <GearDetails gear={gear} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 1.4, borderRadius: radii.card } });
