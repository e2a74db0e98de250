import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsSmsAvailable } from "@/api/auth";
import { signOutOtherDevices } from "@/api/settings";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import { isolateLeftToRight } from "@/utils/text";

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { phone, email } = useAccount();
  const isSmsAvailable = useIsSmsAvailable();
  const signOutOthers = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("settings.signOutOthers.question"),
      message: t("settings.signOutOthers.message"),
      confirmLabel: t("settings.signOutOthers.confirm"),
    });
    if (!isConfirmed) return;
    await signOutOtherDevices();
    showToast(t("settings.signOutOthers.done"));
  });

  return (
    <RowGroup>
      {(isSmsAvailable || phone !== null) && (
        <Row
          icon="call"
          title={t("auth.phone")}
          subtitle={phone ? isolateLeftToRight(phone) : t("settings.contact.notAdded")}
          onPress={isSmsAvailable ? () => navigate("ChangeContact", { kind: "phone" }) : undefined}
        />
      )}
      <Row
        icon="mail"
        title={t("auth.email")}
        subtitle={email ?? t("settings.contact.notAdded")}
        onPress={() => navigate("ChangeContact", { kind: "email" })}
      />
      <Row icon="ban" title={t("settings.blockedUsers")} onPress={() => navigate("BlockedUsers")} />
      <Row
        icon="phone-portrait"
        title={t("settings.signOutOthers.title")}
        hasChevron={false}
        onPress={signOutOthers.run}
      />
    </RowGroup>
  );
}
