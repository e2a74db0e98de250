import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { confirmAction } from "@/stores/dialog";
import { getPreviewHost } from "@/utils/previewUrl";
import { isolateLeftToRight } from "@/utils/text";

/** Shows a digital product's preview host, and asks before leaving the app for it. */
export function PreviewLinkRow({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const host = isolateLeftToRight(getPreviewHost(url) ?? url);
  const openPreview = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("market.preview.question", { host }),
      message: t("market.preview.warning"),
      confirmLabel: t("market.preview.open"),
    });
    if (isConfirmed) await getServices().system.openUrl(url);
  });
  return (
    <RowGroup>
      <Row icon="open" title={t("market.preview.title")} subtitle={host} onPress={openPreview.run} />
    </RowGroup>
  );
}
