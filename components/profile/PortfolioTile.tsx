import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type PortfolioItem, useDeletePortfolioItem } from "@/api/profile";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Inline } from "@/components/layout/Stack";
import { MediaImage } from "@/components/MediaImage";
import { Touchable } from "@/components/Touchable";
import { spacing } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { chooseAction, confirmAction } from "@/stores/dialog";

interface PortfolioTileProps {
  item: PortfolioItem;
  /** Read by screen readers. */
  label: string;
  onOpen: () => void;
}

/** One of the user's own photos, with its caption and a menu to edit or delete it. */
export function PortfolioTile({ item, label, onOpen }: PortfolioTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteItem = useDeletePortfolioItem();
  const showMenu = useAction(async () => {
    const action = await chooseAction({
      actions: [
        { value: "edit", label: t("profile.portfolio.editCaption"), icon: "create" },
        { value: "delete", label: t("common.delete"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === "edit") navigation.navigate("PortfolioCaption", { itemId: item.id });
    if (action !== "delete") return;
    const question = { title: t("profile.portfolio.deleteQuestion"), confirmLabel: t("common.delete") };
    if (await confirmAction({ ...question, isDestructive: true })) await deleteItem.mutateAsync(item.id);
  });

  return (
    <Card style={styles.card}>
      <Touchable aria-label={label} onPress={onOpen}>
        <MediaImage mediaId={item.mediaId} style={styles.photo} />
      </Touchable>
      <Inline gap="none" style={styles.footer}>
        <View style={styles.caption}>
          <AppText variant="secondary" color={item.caption ? "text" : "secondary"} numberOfLines={2}>
            {item.caption || t("profile.portfolio.noCaption")}
          </AppText>
        </View>
        <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showMenu.run} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
  photo: { width: "100%", aspectRatio: 1 },
  footer: { paddingStart: spacing.md },
  caption: { flex: 1 },
});
