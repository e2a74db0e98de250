import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuotationRow } from "@/components/quotations/QuotationRow";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useQuotationSummaries } from "@/hooks/useQuotationSummaries";
import { useSyncStatuses } from "@/sync/hooks";

interface ProjectQuotationsProps {
  projectId: string;
  clientId: string | null;
}

/** A project's quotations, and a row that starts another from its client and events. */
export function ProjectQuotations({ projectId, clientId }: ProjectQuotationsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: quotations } = useQuotationSummaries(projectId);
  const syncStatuses = useSyncStatuses("quotation");
  return (
    <RowGroup>
      {quotations?.map((quotation) => (
        <QuotationRow key={quotation.id} quotation={quotation} syncStatus={syncStatuses[quotation.id]} />
      ))}
      <Row
        icon="add"
        title={t("quotations.create")}
        subtitle={quotations?.length === 0 && t("quotations.list.emptyProject")}
        onPress={() => navigation.navigate("QuotationForm", { projectId, clientId: clientId ?? undefined })}
      />
    </RowGroup>
  );
}
