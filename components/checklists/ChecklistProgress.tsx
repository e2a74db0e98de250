import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { useChecklistItems } from "@/components/checklists/hooks";
import { Inline } from "@/components/layout/Stack";
import { ProgressBar } from "@/components/ProgressBar";
import type { ChecklistItem } from "@/utils/checklists";

function countItems(items: ChecklistItem[]): { total: number; done: number; mustHavesLeft: number } {
  return {
    total: items.length,
    done: items.filter((item) => item.isDone).length,
    mustHavesLeft: items.filter((item) => item.isMustHave && !item.isDone).length,
  };
}

export function ChecklistProgress({ checklistId }: { checklistId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: counts } = useChecklistItems(checklistId, countItems);
  if (!counts) return null;
  const label = t("checklists.progress", { done: counts.done, total: counts.total });
  return (
    <Card>
      <Inline isSpread isWrapping>
        <AppText variant="heading">{label}</AppText>
        {counts.mustHavesLeft > 0 && (
          <AppText variant="secondary" color="secondary">
            {t("checklists.mustHavesLeft", { count: counts.mustHavesLeft })}
          </AppText>
        )}
      </Inline>
      <ProgressBar fraction={counts.done / counts.total} label={label} />
    </Card>
  );
}
