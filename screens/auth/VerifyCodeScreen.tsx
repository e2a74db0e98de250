import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { requestSignInCode, signInWithCode } from "@/api/auth";
import { AppText } from "@/components/AppText";
import { CodeField, codeSchema } from "@/components/auth/CodeField";
import { Button } from "@/components/Button";
import { FormScreen } from "@/components/form/FormScreen";
import { Stack } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { useAction } from "@/hooks/useAction";
import { useAppForm } from "@/hooks/useAppForm";
import { useCountdown } from "@/hooks/useCountdown";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";
import { isolateLeftToRight } from "@/utils/text";

const schema = z.object({ code: codeSchema });

export default function VerifyCodeScreen({ route }: ScreenProps<"VerifyCode">): ReactElement {
  const { t } = useTranslation();
  const { identifier, country, resendAfterSeconds } = route.params;
  const { secondsLeft, restart } = useCountdown(resendAfterSeconds);
  const form = useAppForm({
    defaultValues: { code: "" },
    schema,
    save: ({ code }) => signInWithCode(identifier, code),
  });
  const resend = useAction(async () => {
    restart((await requestSignInCode(identifier, country)).resendAfterSeconds);
    form.setValue("code", "");
    showToast(t("auth.codeResent"));
  });

  // A half-typed code is not worth a question before going back.
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t("auth.signIn")}
      submitLabel={t("common.continue")}
      isModal={false}
    >
      <Stack gap="sm">
        <AppText role="heading" variant="tabTitle">
          {t("auth.enterCode")}
        </AppText>
        <AppText color="secondary">
          {t("auth.codeSentTo", { identifier: isolateLeftToRight(identifier) })}
        </AppText>
      </Stack>
      <CodeField {...form.bindField("code")} onComplete={form.submit} />
      {secondsLeft > 0 ? (
        <AppText color="secondary" align="center">
          {t("auth.resendIn", { seconds: secondsLeft })}
        </AppText>
      ) : (
        <Button variant="link" label={t("auth.resend")} isBusy={resend.isRunning} onPress={resend.run} />
      )}
      <Notice tone="warning" icon="shield-half" message={t("auth.neverShare")} />
    </FormScreen>
  );
}
