import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/AppText";
import { MediaImage } from "@/components/MediaImage";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { radii, sizes } from "@/constants/theme";
import { formatMoney } from "@/utils/money";

const ICONS = { job: "briefcase", listing: "pricetag" } as const;

/** The job or listing that a thread is about. */
export function SubjectCard({ subject }: { subject: Schemas["ThreadSubject"] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatMoney(subject.amount, subject.currency);
  const isJob = subject.kind === "job";
  return (
    <RowGroup>
      <Row
        icon={subject.photoId ? undefined : ICONS[subject.kind]}
        leading={subject.photoId && <MediaImage mediaId={subject.photoId} style={styles.photo} />}
        title={
          <AppText variant="label" numberOfLines={1}>
            {subject.title}
          </AppText>
        }
        subtitle={isJob ? t("chat.payPerEvent", { amount }) : amount}
        onPress={() =>
          isJob
            ? navigation.navigate("Job", { jobId: subject.id })
            : navigation.navigate("Listing", { listingId: subject.id })
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
});
