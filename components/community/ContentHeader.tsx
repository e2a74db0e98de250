import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Post, PostComment } from "@/api/community";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { IconButton } from "@/components/IconButton";
import { Inline, Stack } from "@/components/layout/Stack";
import { Touchable } from "@/components/Touchable";
import { UserName } from "@/components/UserName";
import { sizes, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useBlockUser } from "@/hooks/useBlockUser";
import { useConfirmDelete } from "@/hooks/useConfirmDelete";
import { useLanguage } from "@/hooks/useLanguage";
import { chooseAction, type DialogAction } from "@/stores/dialog";
import { getCityName } from "@/utils/cities";
import { formatTimeAgo } from "@/utils/dateFormat";
import { joinParts } from "@/utils/text";

interface ContentHeaderProps {
  type: "post" | "comment";
  content: Post | PostComment;
  /** Offers deletion of another user's content, as a post's author has for its comments. */
  canModerate?: boolean;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
}

/** The author, age and menu of a post or a comment. */
export function ContentHeader({
  type,
  content,
  canModerate,
  onEdit,
  onDelete,
}: ContentHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const account = useAccount();
  const confirmDelete = useConfirmDelete();
  const { blockUser } = useBlockUser();
  const { author } = content;
  const isOwn = author.id === account.id;

  const openMenu = useAction(async () => {
    const actions: DialogAction<"edit" | "report" | "block" | "delete">[] = isOwn
      ? [{ value: "edit", label: t("common.edit"), icon: "create" }]
      : [
          { value: "report", label: t("common.report"), icon: "flag" },
          { value: "block", label: t("moderation.block"), icon: "ban" },
        ];
    if (isOwn || canModerate)
      actions.push({ value: "delete", label: t("common.delete"), icon: "trash", isDestructive: true });
    const action = await chooseAction({ actions });
    if (action === "edit") onEdit();
    if (action === "report") navigation.navigate("Report", { targetType: type, targetId: content.id });
    if (action === "block") await blockUser(author);
    if (action === "delete" && (await confirmDelete(t(`community.deleteQuestions.${type}`))))
      await onDelete();
  });

  return (
    <Inline>
      <Touchable
        style={styles.author}
        onPress={() => navigation.navigate("PublicProfile", { userId: author.id })}
      >
        <Avatar
          name={author.name}
          logoId={author.logoId}
          size={type === "comment" ? sizes.tile : undefined}
        />
        <Stack gap="xs" isFlexible>
          <UserName user={author} />
          <AppText variant="secondary" color="secondary">
            {joinParts(
              type === "post" && author.cityId && getCityName(author.cityId, language),
              formatTimeAgo(content.createdAt, account.timeZone),
              content.editedAt && t("community.edited"),
            )}
          </AppText>
        </Stack>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="secondary"
        label={t(`community.menus.${type}`)}
        onPress={openMenu.run}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
});
