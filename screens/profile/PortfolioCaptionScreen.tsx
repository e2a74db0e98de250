import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { type PortfolioItem, usePortfolio, useSavePortfolioItem } from "@/api/profile";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { MediaImage } from "@/components/MediaImage";
import { NotFoundState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { radii } from "@/constants/theme";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { optionalText } from "@/utils/validation";

const schema = z.object({ id: z.string(), mediaId: z.string(), caption: optionalText() });

function CaptionForm({ item }: { item: PortfolioItem }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: item,
    schema,
    save: useSavePortfolioItem().mutateAsync,
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t("profile.portfolio.editCaption")}>
      <MediaImage mediaId={item.mediaId} size="full" style={styles.photo} />
      <TextField label={t("profile.portfolio.caption")} isOptional {...form.bindField("caption")} />
    </FormScreen>
  );
}

export default function PortfolioCaptionScreen({ route }: ScreenProps<"PortfolioCaption">): ReactElement {
  const { t } = useTranslation();
  const portfolio = usePortfolio();
  const item = portfolio.data?.find(({ id }) => id === route.params.itemId);

  if (item) return <CaptionForm item={item} />;
  return (
    <Screen title={t("profile.portfolio.editCaption")} isModal>
      <QueryView query={portfolio}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: "100%", aspectRatio: 3 / 2, borderRadius: radii.card } });
