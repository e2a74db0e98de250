import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CodeRequest } from "@/api/auth";
import { Button } from "@/components/Button";
import { useAction } from "@/hooks/useAction";
import { useCountdown } from "@/hooks/useCountdown";
import { showToast } from "@/stores/toast";

interface ResendCodeButtonProps {
  initialDelaySeconds: number;
  requestCode: () => Promise<CodeRequest>;
}

export function ResendCodeButton({ initialDelaySeconds, requestCode }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { secondsLeft, restart } = useCountdown(initialDelaySeconds);
  const resendCode = useAction(async () => {
    restart((await requestCode()).resendAfterSeconds);
    showToast(t("auth.codeResent"));
  });
  return (
    <Button
      variant="link"
      label={secondsLeft > 0 ? t("auth.resendIn", { seconds: secondsLeft }) : t("auth.resend")}
      isDisabled={secondsLeft > 0}
      isBusy={resendCode.isRunning}
      onPress={resendCode.run}
    />
  );
}
