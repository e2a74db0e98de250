import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePublicProfile } from "@/api/crew";
import { Avatar } from "@/components/Avatar";
import { ProfileActions } from "@/components/hire/ProfileActions";
import { ProfileFooter } from "@/components/hire/ProfileFooter";
import { ProfileIntro } from "@/components/hire/ProfileIntro";
import { ProfileSections } from "@/components/hire/ProfileSections";
import { IconButton } from "@/components/IconButton";
import { Body } from "@/components/layout/Body";
import { ScreenFrame } from "@/components/layout/Screen";
import { Inline, Stack } from "@/components/layout/Stack";
import { Cover } from "@/components/PhotoCard";
import { QueryView } from "@/components/states/QueryView";
import { Skeleton, SkeletonBlock } from "@/components/states/Skeleton";
import { sizes, spacing } from "@/constants/theme";
import type { ScreenProps } from "@/navigation/types";

const COVER_HEIGHT = 220;
const AVATAR_SIZE = 92;

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="100%" height={COVER_HEIGHT} />
      <SkeletonBlock width="55%" height={spacing.xl} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock width="100%" height={sizes.row} />
      <SkeletonBlock width="100%" height={COVER_HEIGHT} />
    </Skeleton>
  );
}

export default function PublicProfileScreen({
  route,
  navigation,
}: ScreenProps<"PublicProfile">): ReactElement {
  const { t } = useTranslation();
  const { userId, section, role, event, distanceKm } = route.params;
  const query = usePublicProfile(userId);
  return (
    <ScreenFrame>
      <Stack gap="none" isFlexible>
        <Inline isSpread style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            background="card"
            label={t("common.back")}
            onPress={navigation.goBack}
          />
          {query.data && <ProfileActions profile={query.data} />}
        </Inline>
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {(profile) => (
            <>
              <Body onRefresh={query.refetch}>
                <View>
                  <Cover
                    mediaId={profile.portfolio[0]?.mediaId}
                    size="full"
                    name={profile.user.name}
                    icon="aperture"
                    style={styles.cover}
                  />
                  <View style={styles.avatar}>
                    <Avatar
                      name={profile.user.name}
                      logoId={profile.user.logoId}
                      size={AVATAR_SIZE}
                      ringColor="screen"
                    />
                  </View>
                </View>
                <ProfileIntro profile={profile} distanceKm={distanceKm} />
                <ProfileSections key={section} profile={profile} initialSection={section} />
              </Body>
              <ProfileFooter
                profile={profile}
                onHire={() => navigation.navigate("HireRequestForm", { userId, role, event })}
              />
            </>
          )}
        </QueryView>
      </Stack>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: "absolute",
    top: spacing.md,
    start: spacing.gutter,
    end: spacing.gutter,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  cover: { height: COVER_HEIGHT, marginTop: -spacing.xs, marginHorizontal: -spacing.gutter },
  avatar: { marginTop: -AVATAR_SIZE / 2 },
});
