import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePackages, usePortfolio } from "@/api/profile";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { ProfileCard } from "@/components/profile/ProfileCard";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { StatusPill } from "@/components/StatusPill";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/types";
import { getApiUrl, getServices } from "@/services/registry";

const VERIFICATION_TONES = { pending: "warning", verified: "success", rejected: "error" } as const;

export default function MyProfileScreen({
  navigation: { navigate },
}: ScreenProps<"MyProfile">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const portfolio = usePortfolio();
  const packages = usePackages();
  const status = account.hasStudioBadge ? "verified" : account.idStatus;
  const shareProfile = useAction(() =>
    getServices().share.shareText(
      t("profile.shareText", { name: account.name, url: `${getApiUrl()}/p/${account.id}` }),
    ),
  );

  return (
    <Screen
      title={t("common.myProfile")}
      action={{ icon: "settings-outline", label: t("settings.title"), onPress: () => navigate("Settings") }}
    >
      <Body onRefresh={() => Promise.all([portfolio.refetch(), packages.refetch()])}>
        <ProfileCard coverMediaId={portfolio.data?.[0]?.mediaId} />
        <RowGroup>
          <Row
            icon="share-social"
            title={t("profile.share")}
            subtitle={t("profile.shareHint")}
            onPress={shareProfile.run}
          />
        </RowGroup>
        <Section title={t("profile.sections.work")}>
          <RowGroup>
            {account.role === "studio" ? (
              <Row icon="briefcase" title={t("profile.links.myJobs")} onPress={() => navigate("MyJobs")} />
            ) : (
              [
                <Row
                  key="availability"
                  icon="calendar-number"
                  title={t("profile.links.availability")}
                  onPress={() => navigate("Availability")}
                />,
                <Row
                  key="applications"
                  icon="paper-plane"
                  title={t("profile.links.myApplications")}
                  onPress={() => navigate("MyApplications")}
                />,
              ]
            )}
            <Row
              icon="people"
              title={t("profile.links.hireRequests")}
              onPress={() => navigate("HireRequests")}
            />
            <Row icon="calendar" title={t("profile.links.bookings")} onPress={() => navigate("Bookings")} />
            <Row
              icon="storefront"
              title={t("profile.links.myListings")}
              onPress={() => navigate("MyListings")}
            />
          </RowGroup>
        </Section>
        <Section title={t("profile.sections.profile")}>
          <RowGroup>
            <Row
              icon="images"
              title={t("profile.portfolio.title")}
              trailing={portfolio.data?.length.toString()}
              onPress={() => navigate("Portfolio")}
            />
            <Row
              icon="pricetags"
              title={t("profile.packages.title")}
              trailing={packages.data?.length.toString()}
              onPress={() => navigate("Packages")}
            />
            <Row
              icon="shield-checkmark"
              title={t("profile.links.verification")}
              trailing={
                status !== "none" && (
                  <StatusPill label={t(`profile.verification.${status}`)} tone={VERIFICATION_TONES[status]} />
                )
              }
              onPress={() => navigate("Verification")}
            />
            <Row icon="card" title={t("profile.payment.title")} onPress={() => navigate("PaymentDetails")} />
          </RowGroup>
        </Section>
      </Body>
    </Screen>
  );
}
