import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBlockedUsers } from "@/api/moderation";
import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { EmptyState } from "@/components/states/EmptyState";
import { UserName } from "@/components/UserName";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useBlockUser } from "@/hooks/useBlockUser";
import { formatTimeAgo } from "@/utils/dateFormat";

function BlockedUserRow({ user, blockedAt }: Schemas["BlockedUser"]): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const unblock = useAction(useBlockUser().unblockUser);
  return (
    <Row
      leading={<Avatar name={user.name} logoId={user.logoId} />}
      title={<UserName user={user} numberOfLines={2} />}
      subtitle={formatTimeAgo(blockedAt, timeZone)}
      trailing={
        <Button
          label={t("moderation.unblock")}
          variant="secondary"
          isCompact
          isBusy={unblock.isRunning}
          onPress={() => unblock.run(user)}
        />
      }
    />
  );
}

export default function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const hasBlockedUsers = Boolean(blockedUsers.data?.pages[0]?.items.length);
  return (
    <Screen title={t("moderation.blockedUsers")}>
      <PagedList
        query={blockedUsers}
        layout="rows"
        header={hasBlockedUsers && <Notice message={t("moderation.blockEffect")} />}
        getKey={({ user }) => user.id}
        renderItem={(blockedUser) => <BlockedUserRow {...blockedUser} />}
        empty={
          <EmptyState
            icon="ban"
            title={t("moderation.noBlockedUsersTitle")}
            message={t("moderation.noBlockedUsersMessage")}
          />
        }
      />
    </Screen>
  );
}
