import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { deleteNamedCrew, saveNamedCrew } from "@/api/projects";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { FormLoader } from "@/components/form/FormLoader";
import { useDeleteAction } from "@/components/projects/useDeleteAction";
import { phoneFormats } from "@/constants/countries";
import type { CrewRole } from "@/constants/crewRoles";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import type { ProjectRoutes } from "@/navigation/routes/projects";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import type { Project } from "@/utils/projects";
import { optionalAmount, optionalPhone, requiredChoice, requiredText } from "@/utils/validation";

export default function NamedCrewFormScreen({ route }: ScreenProps<"NamedCrewForm">): ReactElement {
  const { t } = useTranslation();
  const title = t(route.params.memberId ? "projects.crew.edit" : "projects.crew.sources.name");
  return (
    <FormLoader title={title} query={useRecord("project", route.params.projectId)}>
      {(project) => <NamedCrewForm title={title} project={project} {...route.params} />}
    </FormLoader>
  );
}

type NamedCrewFormProps = ProjectRoutes["NamedCrewForm"] & { title: string; project: Project };

function NamedCrewForm({ title, project, eventId, memberId, role }: NamedCrewFormProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount();
  const roleOptions = useRoleOptions();
  const member = project.events.flatMap((event) => event.crew).find(({ id }) => id === memberId);
  const form = useAppForm({
    defaultValues: {
      id: memberId ?? getServices().createId(),
      name: member?.name ?? "",
      role: member?.role ?? role ?? null,
      phone: member?.phone ?? "",
      fee: String(member?.fee ?? ""),
    },
    schema: z.object({
      id: z.string(),
      name: requiredText(),
      role: requiredChoice<CrewRole>(),
      phone: optionalPhone(country),
      fee: optionalAmount(),
    }),
    save: ({ id, ...input }) => saveNamedCrew(eventId, id, input),
    onSaved: useCloseAfterSave(),
  });
  const deleteAction = useDeleteAction(t("projects.crew.removeTitle", { name: member?.name }), () =>
    deleteNamedCrew(eventId, form.values.id),
  );

  return (
    <FormScreen form={form} title={title} action={member && deleteAction}>
      <TextField
        label={t("projects.form.name")}
        autoFocus={!memberId}
        autoCapitalize="words"
        {...form.bindField("name")}
      />
      <ChoiceField label={t("projects.crew.role")} options={roleOptions} {...form.bindField("role")} />
      <TextField
        label={t("projects.form.phone")}
        isOptional
        isLeftToRight
        inputMode="tel"
        placeholder={phoneFormats[country].example}
        {...form.bindField("phone")}
      />
      <AmountField
        label={t("projects.crew.fee")}
        hint={t("projects.crew.feeHint")}
        isOptional
        currency={project.currency}
        {...form.bindField("fee")}
      />
    </FormScreen>
  );
}
