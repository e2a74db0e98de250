import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Agreement } from "@/api/agreements";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { IconName } from "@/constants/icons";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { brandColors, radii, sizes, spacing } from "@/constants/theme";
import { formatHistoryTime } from "@/utils/agreements/lines";

const EVENT_ICONS: Record<Agreement["history"][number]["kind"], IconName> = {
  created: "document-text",
  sent: "link",
  opened: "eye",
  revoked: "unlink",
  signed: "checkmark-circle",
  signed_in_person: "checkmark-circle",
};

export function SignatureCard({ agreement }: { agreement: Agreement }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {agreement.signature && (
        <View style={styles.paper}>
          <Image
            source={{ uri: agreement.signature }}
            accessibilityLabel={t("agreements.signature")}
            contentFit="contain"
            cachePolicy="none"
            style={styles.signature}
          />
        </View>
      )}
      <AppText variant="label">{t("agreements.signedBy", { name: agreement.signerName })}</AppText>
    </Card>
  );
}

export function AgreementHistory({ agreement }: { agreement: Agreement }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("agreements.history")}>
      <RowGroup>
        {agreement.history.map((event, index) => (
          <Row
            key={index}
            icon={EVENT_ICONS[event.kind]}
            title={t(`agreements.events.${event.kind}`)}
            subtitle={formatHistoryTime(event)}
          />
        ))}
        {agreement.bodySha256 && (
          <Row
            icon="finger-print"
            title={t("agreements.fingerprint")}
            subtitle={
              <AppText variant="secondary" color="secondary" isTabular selectable>
                {agreement.bodySha256.match(/.{16}/g)?.join(" ")}
              </AppText>
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.md, borderRadius: radii.input, backgroundColor: brandColors.white },
  signature: { height: sizes.control * 1.5 },
});
