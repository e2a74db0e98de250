import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { Icon } from "@/components/Icon";
import { ClientField } from "@/components/khata/ClientField";
import type { QuotationFormProps } from "@/components/quotations/form/quotationForm";
import { useRecord, useRecords } from "@/sync/hooks";
import { readRecord } from "@/sync/records";
import { readCache } from "@/sync/session";
import { createEventRow } from "@/utils/quotations/formValues";

/** The client, project and title. The client of a sent quotation is fixed, because they hold its link. */
export function RecipientFields({ form, isSent }: QuotationFormProps & { isSent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { clientId, projectId, title, events } = form.values;
  const { data: client } = useRecord("client", clientId);
  const { data: allProjects = [] } = useRecords("project", { orderBy: "title" });
  const projects = allProjects.filter(
    (project) => project.id === projectId || project.clientId === null || project.clientId === clientId,
  );

  async function selectClient(selectedId: string): Promise<void> {
    if (selectedId === clientId) return;
    form.setValue("clientId", selectedId);
    if (clientId !== null) {
      form.setValue("projectId", null);
      form.setValue("bookingId", null);
    }
    const selected = await readCache((connection) => readRecord(connection, "client", selectedId));
    if (selected?.language) form.setValue("language", selected.language);
  }

  function selectProject(selectedId: string | null): void {
    form.setValue("projectId", selectedId);
    const project = projects.find(({ id }) => id === selectedId);
    if (!project) return;
    if (title === "") form.setValue("title", project.title);
    if (events.length === 0)
      form.setValue(
        "events",
        project.events.map(({ event }) => createEventRow(event)),
      );
  }

  return (
    <>
      {isSent ? (
        <TextField
          label={t("quotations.client")}
          readOnly
          trailing={<Icon name="lock-closed" color="secondary" />}
          {...form.bindField("clientId")}
          value={client?.name ?? ""}
        />
      ) : (
        <ClientField label={t("quotations.client")} {...form.bindField("clientId")} onChange={selectClient} />
      )}
      {projects.length > 0 && (
        <SelectField
          label={t("quotations.project")}
          isOptional
          options={[
            { value: null, label: t("quotations.form.noProject") },
            ...projects.map((project) => ({ value: project.id, label: project.title })),
          ]}
          value={projectId}
          onChange={selectProject}
        />
      )}
      <TextField
        label={t("quotations.form.title")}
        placeholder={t("quotations.form.titleExample")}
        autoCapitalize="words"
        isOptional
        {...form.bindField("title")}
      />
    </>
  );
}
