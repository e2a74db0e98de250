import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Columns } from "@/components/layout/Columns";
import type { Client, LedgerEntry } from "@/utils/ledger";

interface AddEntryButtonsProps {
  client: Client;
  projectId?: string;
}

/** On a project's screen, which has its own gold button, both are secondary. */
export function AddEntryButtons({ client, projectId }: AddEntryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (type: LedgerEntry["type"]): void =>
    navigation.navigate("LedgerEntryForm", { clientId: client.id, type, projectId });

  return (
    <Columns>
      <Button
        variant="secondary"
        label={t(`khata.${client.kind}.add.charge`)}
        onPress={() => openForm("charge")}
      />
      <Button
        variant={projectId ? "secondary" : "primary"}
        label={t(`khata.${client.kind}.add.received`)}
        onPress={() => openForm("received")}
      />
    </Columns>
  );
}
