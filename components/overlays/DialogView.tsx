import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SheetSurface } from "@/components/overlays/SheetSurface";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { answerDialog, CONFIRMED, type Dialog } from "@/stores/dialog";

function dismissDialog(): boolean {
  answerDialog(null);
  return true;
}

/** Not a native modal: iOS cannot present the camera or the share sheet while one is being dismissed. */
export function DialogView({ dialog }: { dialog: Dialog }): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", dismissDialog);
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={dialog.title ?? t("common.more")}
      style={StyleSheet.absoluteFill}
    >
      <SheetSurface title={dialog.title} onClose={dismissDialog}>
        {dialog.kind === "actions" ? (
          <RowGroup>
            {dialog.actions.map(({ value, label, icon, isDestructive }) => (
              <Row
                key={value}
                title={label}
                icon={icon}
                isDestructive={isDestructive}
                hasChevron={false}
                onPress={() => answerDialog(value)}
              />
            ))}
          </RowGroup>
        ) : (
          <>
            {dialog.message ? <AppText color="secondary">{dialog.message}</AppText> : null}
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? "danger" : "primary"}
              onPress={() => answerDialog(CONFIRMED)}
            />
            <Button
              label={dialog.cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={dismissDialog}
            />
          </>
        )}
      </SheetSurface>
    </View>
  );
}
