import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { QueryView } from "@/components/states/QueryView";
import { phoneFormats } from "@/constants/countries";
import { languageNames, languages } from "@/constants/languages";
import { limits } from "@/constants/limits";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { queueUpsert } from "@/sync/session";
import type { Client, ClientKind } from "@/utils/ledger";
import { optionalPhone, optionalText, requiredText } from "@/utils/validation";

export default function ClientFormScreen({ route, navigation }: ScreenProps<"ClientForm">): ReactElement {
  const { t } = useTranslation();
  const { clientId, kind = "client" } = route.params ?? {};
  const client = useRecord("client", clientId);

  if (!clientId)
    return <ClientForm kind={kind} onSaved={(id) => navigation.replace("KhataClient", { clientId: id })} />;
  if (client.data)
    return <ClientForm kind={client.data.kind} client={client.data} onSaved={() => navigation.goBack()} />;
  return (
    <Screen isModal title={t(`khata.${kind}.edit`)}>
      <QueryView query={client}>{() => null}</QueryView>
    </Screen>
  );
}

interface ClientFormProps {
  kind: ClientKind;
  client?: Client;
  onSaved: (clientId: string) => void;
}

function ClientForm({ kind, client, onSaved }: ClientFormProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount();
  const ownLanguage = useLanguage();
  const form = useAppForm({
    defaultValues: {
      id: client?.id ?? getServices().createId(),
      name: client?.name ?? "",
      phone: client?.phone ?? "",
      language: client?.language ?? ownLanguage,
      notes: client?.notes ?? "",
    },
    schema: z.object({
      id: z.string(),
      name: requiredText(),
      phone: optionalPhone(country),
      language: z.enum(languages),
      notes: optionalText(limits.descriptionLength),
    }),
    save: async ({ id, ...fields }) => {
      await queueUpsert("client", id, { ...fields, kind, isArchived: client?.isArchived ?? false });
      return id;
    },
    onSaved,
  });

  return (
    <FormScreen form={form} title={t(client ? `khata.${kind}.edit` : `khata.${kind}.create`)}>
      <TextField
        label={t("khata.form.name")}
        autoFocus={!client}
        autoCapitalize="words"
        {...form.bindField("name")}
      />
      <TextField
        label={t("khata.form.phone")}
        isOptional
        isLeftToRight
        inputMode="tel"
        placeholder={phoneFormats[country].example}
        {...form.bindField("phone")}
      />
      <ChoiceField
        label={t("khata.form.language")}
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
        {...form.bindField("language")}
      />
      <TextField label={t("khata.form.notes")} isOptional multiline {...form.bindField("notes")} />
    </FormScreen>
  );
}
