import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type PostComment, useCreateComment, useEditComment } from "@/api/community";
import { AppTextInput } from "@/components/form/AppTextInput";
import { IconButton } from "@/components/IconButton";
import { Inline } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { SectionHeader } from "@/components/Section";
import { limits } from "@/constants/limits";
import { sizes, spacing } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useTheme } from "@/hooks/useTheme";
import { translateErrorCode } from "@/locales/errors";
import { getServices } from "@/services/registry";

const MAX_INPUT_HEIGHT = sizes.touchTarget * 3;

interface CommentComposerProps {
  postId: string;
  /** Read on mount. Without it, the composer writes new comments. */
  editedComment?: PostComment;
  onEditEnd?: () => void;
}

export function CommentComposer({ postId, editedComment, onEditEnd }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const createComment = useCreateComment(postId);
  const editComment = useEditComment();
  const [text, setText] = useState(editedComment?.text ?? "");
  // Kept until the server accepts the comment, so that a retry adds no second one.
  const [newId, setNewId] = useState(() => getServices().createId());
  const isTooLong = [...text.trim()].length > limits.messageLength;

  const send = useAction(async () => {
    if (editedComment) await editComment.mutateAsync({ id: editedComment.id, text });
    else await createComment.mutateAsync({ id: newId, text });
    getServices().system.playHaptic("tick");
    setText((current) => (current === text ? "" : current));
    setNewId(getServices().createId());
    onEditEnd?.();
  });

  const label = t(editedComment ? "community.editComment" : "community.addComment");
  return (
    <>
      {onEditEnd && (
        <SectionHeader title={label} action={{ label: t("common.cancel"), onPress: onEditEnd }} />
      )}
      {isTooLong && <Notice tone="error" message={translateErrorCode("too_long", limits.messageLength)} />}
      <Inline style={styles.row}>
        <Inline isFlexible style={[styles.field, { backgroundColor: colors.screen }]}>
          <AppTextInput
            multiline
            autoFocus={Boolean(editedComment)}
            aria-label={label}
            placeholder={label}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </Inline>
        <IconButton
          icon={editedComment ? "checkmark" : "arrow-up"}
          label={t(editedComment ? "common.save" : "community.send")}
          background="gold"
          color="ink"
          isDisabled={text.trim() === "" || isTooLong || send.isRunning}
          onPress={send.run}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  field: { paddingHorizontal: spacing.lg, borderRadius: sizes.touchTarget / 2 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
