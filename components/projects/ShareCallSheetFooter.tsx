import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Footer } from "@/components/layout/Footer";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { chooseAction } from "@/stores/dialog";
import { readRecord } from "@/sync/records";
import { readCache } from "@/sync/session";
import { buildCallSheetText } from "@/utils/callSheet";
import { formatDate } from "@/utils/dateFormat";
import type { ProjectEvent } from "@/utils/projects";
import { joinParts } from "@/utils/text";

/** Shares a call sheet as text. With several `events`, it first asks which. */
export function ShareCallSheetFooter({
  events,
}: {
  events: Pick<ProjectEvent, "id" | "event">[];
}): ReactElement {
  const { t } = useTranslation();
  const share = useAction(async () => {
    const actions = events.map(({ id, event }) => ({
      value: id,
      label: joinParts(event.name, formatDate(event.date)),
      icon: "calendar" as const,
    }));
    const eventId =
      events.length === 1
        ? events[0]?.id
        : await chooseAction({ title: t("projects.callSheet.share"), actions });
    const sheet = eventId && (await readCache((connection) => readRecord(connection, "callSheet", eventId)));
    if (sheet) await getServices().share.shareText(buildCallSheetText(sheet));
  });

  return (
    <Footer>
      <Button label={t("projects.callSheet.share")} onPress={share.run} />
    </Footer>
  );
}
