import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Stack } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/overlays/Sheet";
import { Segments } from "@/components/Segments";
import { type Language, languageNames, languages } from "@/constants/languages";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { getServices } from "@/services/registry";
import type { Client, LedgerEntry } from "@/utils/ledger";
import { buildPaymentReminder, listPaymentDetails } from "@/utils/paymentRequest";

interface PaymentReminderSheetProps {
  client: Client;
  entries: readonly LedgerEntry[];
  onClose: () => void;
}

/** Shows the prepared message, in the client's language at first, and hands it to the share sheet. */
export function PaymentReminderSheet({ client, entries, onClose }: PaymentReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const ownLanguage = useLanguage();
  const [language, setLanguage] = useState<Language>(client.language ?? ownLanguage);
  const message = buildPaymentReminder(account, client, entries, language);

  const shareMessage = useAction(async () => {
    await getServices().share.shareText(message);
    onClose();
  });

  function openPaymentDetails(): void {
    onClose();
    navigation.navigate("PaymentDetails");
  }

  return (
    <Sheet isOpen title={t("khata.reminder.title")} onClose={onClose}>
      <Stack>
        <Segments
          options={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={setLanguage}
        />
        <Card>
          {message.split("\n\n").map((paragraph, index) => (
            <AppText key={index} align="script">
              {paragraph}
            </AppText>
          ))}
        </Card>
        {listPaymentDetails(account.paymentDetails, language).length === 0 && (
          <Notice
            message={t("khata.reminder.missingDetails")}
            action={{ label: t("khata.reminder.addDetails"), onPress: openPaymentDetails }}
          />
        )}
        <Button
          icon="paper-plane"
          label={t("common.share")}
          onPress={shareMessage.run}
          isBusy={shareMessage.isRunning}
        />
      </Stack>
    </Sheet>
  );
}
