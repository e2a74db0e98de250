import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ExportEntity, shareCsv } from "@/api/exports";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import type { IconName } from "@/constants/icons";
import { useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";

export function ExportRow({ entity, icon }: { entity: ExportEntity; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const share = useAction(() => shareCsv(entity, today));
  return (
    <Row
      icon={icon}
      title={t(`reports.entities.${entity}`)}
      subtitle={share.isRunning ? t("reports.preparing") : undefined}
      trailing={<Icon name="share-outline" color="secondary" />}
      hasChevron={false}
      onPress={() => share.run()}
    />
  );
}
