import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Post, type PostComment, useComments, useDeleteComment, usePost } from "@/api/community";
import { AppText } from "@/components/AppText";
import { CommentComposer } from "@/components/community/CommentComposer";
import { ContentHeader } from "@/components/community/ContentHeader";
import { PostCard } from "@/components/community/PostCard";
import { Footer } from "@/components/layout/Footer";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Stack } from "@/components/layout/Stack";
import { QueryView } from "@/components/states/QueryView";
import { sizes, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";

function PostDiscussion({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOwnPost = post.author.id === useAccount().id;
  const comments = useComments(post.id);
  const deleteComment = useDeleteComment();
  const [editedComment, setEditedComment] = useState<PostComment>();

  const renderComment = (comment: PostComment): ReactElement => (
    <View style={styles.comment}>
      <ContentHeader
        type="comment"
        content={comment}
        canModerate={isOwnPost}
        onEdit={() => setEditedComment(comment)}
        onDelete={() => deleteComment.mutateAsync(comment.id)}
      />
      <AppText align="script" selectable style={styles.commentText}>
        {comment.text}
      </AppText>
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.discussion}
    >
      <PagedList
        query={comments}
        layout="rows"
        getKey={(comment) => comment.id}
        getSectionTitle={() => t("community.comments")}
        renderItem={renderComment}
        header={<PostCard post={post} onDeleted={navigation.goBack} />}
        empty={
          <AppText color="secondary" align="center">
            {t("community.noComments")}
          </AppText>
        }
      />
      <Footer>
        {editedComment && (
          <CommentComposer
            key={editedComment.id}
            postId={post.id}
            editedComment={editedComment}
            onEditEnd={() => setEditedComment(undefined)}
          />
        )}
        {/* Hidden, not unmounted, so that an unsent comment survives editing another. */}
        <Stack gap="sm" style={editedComment && styles.hidden}>
          <CommentComposer postId={post.id} />
        </Stack>
      </Footer>
    </KeyboardAvoidingView>
  );
}

export default function PostScreen({ route }: ScreenProps<"Post">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("community.post")}>
      <QueryView query={usePost(route.params.postId)}>{(post) => <PostDiscussion post={post} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  discussion: { flex: 1 },
  comment: { gap: spacing.xs, paddingVertical: spacing.md, paddingStart: spacing.lg, paddingEnd: spacing.xs },
  commentText: { marginStart: sizes.tile + spacing.md, marginEnd: spacing.md },
  hidden: { display: "none" },
});
