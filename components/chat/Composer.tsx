import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/form/AppTextInput";
import { IconButton } from "@/components/IconButton";
import { Inline } from "@/components/layout/Stack";
import { limits } from "@/constants/limits";
import { sizes, spacing } from "@/constants/theme";
import { pickImages } from "@/hooks/devicePrompts";
import { useAction } from "@/hooks/useAction";
import { useTheme } from "@/hooks/useTheme";
import { translateErrorCode } from "@/locales/errors";
import { getServices } from "@/services/registry";
import { getThreadState, updateThreadState, useThreadState } from "@/stores/chat";
import { showToast } from "@/stores/toast";
import { queueMessage } from "@/sync/chat/pendingMessages";

const MAX_PHOTO_COUNT = 10;
const MAX_INPUT_HEIGHT = sizes.touchTarget * 3;

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const draftText = useThreadState(threadId, (thread) => thread.draftText);
  const setDraftText = (value: string): void => updateThreadState(threadId, { draftText: value });
  const isTooLong = [...draftText.trim()].length > limits.messageLength;

  function sendText(): void {
    const text = getThreadState(threadId).draftText.trim();
    if (!text) return;
    setDraftText("");
    getServices().system.playHaptic("tick");
    queueMessage(threadId, { text }).catch(() => {
      setDraftText(text);
      showToast(translateErrorCode("unknown"), { isError: true });
    });
  }

  const sendPhotos = useAction(async () => {
    for (const { uri } of await pickImages(MAX_PHOTO_COUNT)) await queueMessage(threadId, { localUri: uri });
  });

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="secondary" color="error">
          {translateErrorCode("too_long", limits.messageLength)}
        </AppText>
      )}
      <Inline style={styles.row}>
        <IconButton icon="image-outline" label={t("chat.sendPhoto")} isOutlined onPress={sendPhotos.run} />
        <View style={[styles.field, { backgroundColor: colors.screen }]}>
          <AppTextInput
            value={draftText}
            onChangeText={setDraftText}
            placeholder={t("chat.messagePlaceholder")}
            aria-label={t("chat.messagePlaceholder")}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t("chat.send")}
          color="ink"
          background="gold"
          isDisabled={draftText.trim() === "" || isTooLong}
          onPress={sendText}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  field: {
    flex: 1,
    flexDirection: "row",
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
