import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Row } from "@/components/Row";
import { StatusPill } from "@/components/StatusPill";
import { SyncStatusMark } from "@/components/sync/SyncStatusMark";
import type { RecordSyncStatus } from "@/sync/hooks";
import type { ClientSummary } from "@/sync/khataQueries";
import { formatRelativeDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";
import { type ClientKind, getBalanceStatus } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

interface ClientRowProps {
  client: ClientSummary;
  kind: ClientKind;
  today: IsoDate;
  syncStatus?: RecordSyncStatus;
}

export function ClientRow({ client, kind, today, syncStatus }: ClientRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastActivity = client.lastDate
    ? formatRelativeDate(client.lastDate, today)
    : t("khata.list.noEntries");
  const settledPill = client.lastDate && <StatusPill label={t(`khata.${kind}.settled`)} tone="success" />;

  return (
    <Row
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={syncStatus ? <SyncStatusMark status={syncStatus} /> : lastActivity}
      trailing={
        client.balances.length === 0
          ? settledPill
          : client.balances.map((balance) => <Balance key={balance.currency} kind={kind} {...balance} />)
      }
      hasChevron={false}
      onPress={() => navigation.navigate("KhataClient", { clientId: client.id })}
    />
  );
}

function Balance({
  kind,
  amount,
  currency,
}: {
  kind: ClientKind;
  amount: number;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="label" isTabular>
        {formatMoney(Math.abs(amount), currency)}
      </AppText>
      <AppText variant="pill" color={amount > 0 ? "warning" : "info"}>
        {t(`khata.${kind}.${getBalanceStatus(amount)}`)}
      </AppText>
    </>
  );
}
