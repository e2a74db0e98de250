import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Inline } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { useConnection } from "@/stores/connection";
import { useDownloadProgress, useOutboxCounts } from "@/sync/hooks";

/** The first download's progress and a link to rejected changes. Usually renders nothing. */
export function SyncNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useDownloadProgress();
  const { rejectedCount } = useOutboxCounts();
  const isOnline = useConnection((state) => state.isOnline);

  return (
    <>
      {progress !== null && (
        <Card>
          <Inline isSpread>
            <AppText variant="label">{t("sync.download.title")}</AppText>
            <AppText color="secondary" isTabular>{`${Math.floor(progress * 100)}%`}</AppText>
          </Inline>
          <ProgressBar fraction={progress} label={t("sync.download.title")} />
          <AppText variant="secondary" color="secondary">
            {t(isOnline ? "sync.download.message" : "sync.download.paused")}
          </AppText>
        </Card>
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          message={t("sync.issues.notice", { count: rejectedCount })}
          action={{ label: t("sync.issues.review"), onPress: () => navigation.navigate("SyncIssues") }}
        />
      )}
    </>
  );
}
