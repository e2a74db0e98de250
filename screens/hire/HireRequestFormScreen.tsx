import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type PublicProfile, usePublicProfile } from "@/api/crew";
import { useSendHireRequest } from "@/api/hireRequests";
import { EventFields } from "@/components/bookings/EventFields";
import { EventRow } from "@/components/bookings/EventRow";
import { AmountField } from "@/components/form/AmountField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { PersonRow } from "@/components/hire/PersonRow";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/RowGroup";
import { QueryView } from "@/components/states/QueryView";
import type { CrewRole } from "@/constants/crewRoles";
import { limits } from "@/constants/limits";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import { createEventValues, eventSchema } from "@/utils/events";
import { formatMoney } from "@/utils/money";
import { optionalText, requiredAmount, requiredChoice } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  event: eventSchema,
  role: requiredChoice<CrewRole>(),
  fee: requiredAmount(0),
  message: optionalText(limits.messageLength),
});

function HireRequestForm({
  profile,
  route,
  navigation,
}: ScreenProps<"HireRequestForm"> & { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useAccount();
  const today = useToday();
  const sendRequest = useSendHireRequest();
  const { role, event } = route.params;
  const { user, roles, dayRate } = profile;
  const roleOptions = useRoleOptions().filter(
    ({ value }) => roles.length === 0 || roles.includes(value) || value === role,
  );
  const eventValues = createEventValues({ ...event, name: event?.name ?? t("hire.form.defaultEventName") });

  const form = useAppForm({
    defaultValues: {
      id: getServices().createId(),
      event: eventValues,
      role: role ?? roles[0] ?? null,
      fee: dayRate !== null && profile.currency === currency ? String(dayRate) : "",
      message: "",
    },
    schema,
    save: (values) =>
      sendRequest.mutateAsync({ ...values, recipientId: user.id, projectEventId: event?.projectEventId }),
    onSaved: (request) => {
      getServices().system.playHaptic("success");
      showToast(t("hire.form.sentToast", { name: user.name }));
      navigation.replace("HireRequest", { hireRequestId: request.id });
    },
  });

  return (
    <FormScreen form={form} title={t("hire.requests.one")} submitLabel={t("hire.form.send")}>
      <RowGroup>
        <PersonRow
          user={user}
          subtitle={
            dayRate === null
              ? undefined
              : t("hire.form.dayRate", { amount: formatMoney(dayRate, profile.currency) })
          }
        />
        {event?.projectEventId && <EventRow event={{ ...eventValues, date: event.date }} />}
      </RowGroup>
      <ChoiceField label={t("hire.form.role")} options={roleOptions} {...form.bindField("role")} />
      <AmountField label={t("hire.form.fee")} currency={currency} {...form.bindField("fee")} />
      {!event?.projectEventId && <EventFields form={form} name="event" minDate={today} />}
      <TextField
        label={t("hire.form.message")}
        placeholder={t("hire.form.messagePlaceholder")}
        isOptional
        multiline
        {...form.bindField("message")}
      />
    </FormScreen>
  );
}

export default function HireRequestFormScreen(props: ScreenProps<"HireRequestForm">): ReactElement {
  const { t } = useTranslation();
  const profile = usePublicProfile(props.route.params.userId);
  if (profile.data) return <HireRequestForm {...props} profile={profile.data} />;
  return (
    <Screen title={t("hire.requests.one")} isModal>
      <QueryView query={profile}>{() => null}</QueryView>
    </Screen>
  );
}
