import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type PublicProfile, useSetCrewSaved } from "@/api/crew";
import { IconButton } from "@/components/IconButton";
import { Inline } from "@/components/layout/Stack";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useBlockUser } from "@/hooks/useBlockUser";
import { getApiUrl, getServices } from "@/services/registry";
import { chooseAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

/** The buttons on a public profile's cover: save, share, and the menu to report or block. */
export function ProfileActions({ profile: { user, isSaved } }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blockUser } = useBlockUser();
  const setSaved = useSetCrewSaved(user.id);
  const isOwn = useAccount().id === user.id;

  const toggleSaved = useAction(async () => {
    getServices().system.playHaptic("tick");
    await setSaved.mutateAsync(!isSaved);
    showToast(t(isSaved ? "hire.profile.unsavedToast" : "hire.profile.savedToast"));
  });
  const shareProfile = useAction(() =>
    getServices().share.shareText(
      t("profile.shareText", { name: user.name, url: `${getApiUrl()}/p/${user.id}` }),
    ),
  );
  const showMenu = useAction(async () => {
    const action = await chooseAction({
      title: user.name,
      actions: [
        { value: "report", label: t("moderation.report"), icon: "flag" },
        { value: "block", label: t("moderation.block"), icon: "ban", isDestructive: true },
      ],
    });
    if (action === "report") navigation.navigate("Report", { targetType: "profile", targetId: user.id });
    if (action === "block" && (await blockUser(user))) navigation.goBack();
  });

  return (
    <Inline>
      {!isOwn && user.role === "freelancer" && (
        <IconButton
          icon={isSaved ? "heart" : "heart-outline"}
          color={isSaved ? "error" : "text"}
          background="card"
          label={t(isSaved ? "hire.profile.unsave" : "hire.profile.save")}
          onPress={toggleSaved.run}
        />
      )}
      <IconButton
        icon="share-outline"
        background="card"
        label={t("common.share")}
        onPress={shareProfile.run}
      />
      {!isOwn && (
        <IconButton
          icon="ellipsis-horizontal"
          background="card"
          label={t("common.more")}
          onPress={showMenu.run}
        />
      )}
    </Inline>
  );
}
