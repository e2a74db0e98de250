import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Post, useDeletePost, useSetPostLike } from "@/api/community";
import { describeError } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ContentHeader } from "@/components/community/ContentHeader";
import { PhotoMosaic } from "@/components/community/PhotoMosaic";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";

const FEED_LINE_COUNT = 5;

interface PostCardProps {
  post: Post;
  /** In the feed, long text is cut, and the text and the comment count open the post. */
  isInFeed?: boolean;
  onDeleted?: () => void;
}

export function PostCard({ post, isInFeed, onDeleted }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePost = useDeletePost();
  const setLike = useSetPostLike();
  const { id, isLiked } = post;
  const openPost = (): void => navigation.navigate("Post", { postId: id });

  function toggleLike(): void {
    getServices().system.playHaptic("tick");
    setLike.mutate(
      { id, isLiked: !isLiked },
      { onError: (error) => showToast(describeError(error), { isError: true }) },
    );
  }

  const TextFrame = isInFeed ? Touchable : View;
  const onPress = isInFeed ? openPost : undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ContentHeader
          type="post"
          content={post}
          onEdit={() => navigation.navigate("PostForm", { postId: id })}
          onDelete={() => deletePost.mutateAsync(id).then(onDeleted)}
        />
      </View>
      {post.text !== "" && (
        <TextFrame onPress={onPress} style={styles.text}>
          <AppText align="script" numberOfLines={isInFeed ? FEED_LINE_COUNT : undefined}>
            {post.text}
          </AppText>
        </TextFrame>
      )}
      {post.photoIds.length > 0 && <PhotoMosaic photoIds={post.photoIds} />}
      <Inline gap="xl" isWrapping style={styles.actions}>
        <Touchable role="checkbox" aria-checked={isLiked} onPress={toggleLike} style={styles.action}>
          <Icon
            name={isLiked ? "heart" : "heart-outline"}
            color={isLiked ? "error" : "text"}
            size={sizes.iconLarge}
          />
          <AppText variant="caption">
            {post.likeCount > 0 ? t("community.likeCount", { count: post.likeCount }) : t("community.like")}
          </AppText>
        </Touchable>
        <TextFrame onPress={onPress} style={styles.action}>
          <Icon name="chatbubble-outline" />
          <AppText variant="caption">
            {post.commentCount > 0
              ? t("community.commentCount", { count: post.commentCount })
              : t("community.comment")}
          </AppText>
        </TextFrame>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  header: { paddingVertical: spacing.md, paddingStart: spacing.lg, paddingEnd: spacing.xs },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  action: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
