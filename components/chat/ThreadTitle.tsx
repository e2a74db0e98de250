import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Thread } from "@/api/chat";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Inline, Stack } from "@/components/layout/Stack";
import { Touchable } from "@/components/Touchable";
import { UserName } from "@/components/UserName";
import { sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";
import { joinParts } from "@/utils/text";

/** The peer in the header. It opens their profile, which exists for the user only while the thread is open. */
export function ThreadTitle({ thread: { peer, status } }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const content = (
    <Inline gap="md" style={styles.title}>
      <Avatar name={peer.name} logoId={peer.logoId} size={sizes.tile} />
      <Stack gap="none" isFlexible>
        <UserName user={peer} variant="heading" />
        {peer.name && peer.role !== "client" ? (
          <AppText variant="secondary" color="secondary" numberOfLines={1}>
            {joinParts(t(`chat.peerRoles.${peer.role}`), peer.cityId && getCityName(peer.cityId, language))}
          </AppText>
        ) : null}
      </Stack>
    </Inline>
  );
  if (status !== "open") return content;
  return (
    <Touchable onPress={() => navigation.navigate("PublicProfile", { userId: peer.id })}>{content}</Touchable>
  );
}

const styles = StyleSheet.create({ title: { minHeight: sizes.row, paddingVertical: spacing.xs } });
