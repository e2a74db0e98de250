import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Thread } from "@/api/chat";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useAction } from "@/hooks/useAction";
import { useBlockUser } from "@/hooks/useBlockUser";

/** Replaces the composer when the user cannot write. */
export function ClosedThreadNotice({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const unblock = useAction(useBlockUser().unblockUser);
  const isBlocked = thread.status === "blocked";
  return (
    <>
      <AppText color="secondary" align="center">
        {isBlocked ? t("chat.youBlocked") : t("chat.errors.thread_closed")}
      </AppText>
      {isBlocked && (
        <Button
          label={t("moderation.unblock")}
          variant="secondary"
          isBusy={unblock.isRunning}
          onPress={() => unblock.run(thread.peer)}
        />
      )}
    </>
  );
}
