import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { spacing } from "@/constants/theme";

const TOPICS = [
  { key: "offline", icon: "cloud-offline" },
  { key: "findWork", icon: "camera" },
  { key: "freeCrew", icon: "people" },
  { key: "payments", icon: "wallet" },
  { key: "correction", icon: "create" },
  { key: "quotation", icon: "document-text" },
  { key: "safety", icon: "shield-half" },
  { key: "newPhone", icon: "phone-portrait" },
] as const;

/** Short answers that are part of the app, so they open offline. */
export function HelpAnswers(): ReactElement {
  const { t } = useTranslation();
  const [openKey, setOpenKey] = useState<string | null>(null);
  return (
    <RowGroup>
      {TOPICS.map(({ key, icon }) => {
        const isOpen = key === openKey;
        return (
          <View key={key}>
            <Row
              icon={icon}
              title={t(`support.answers.${key}.question`)}
              aria-expanded={isOpen}
              trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} color="secondary" />}
              hasChevron={false}
              onPress={() => setOpenKey(isOpen ? null : key)}
            />
            {isOpen && (
              <View style={styles.answer}>
                <AppText color="secondary">{t(`support.answers.${key}.answer`)}</AppText>
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
