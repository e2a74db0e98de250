import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePosts } from "@/api/community";
import { PostCard } from "@/components/community/PostCard";
import { FloatingButton } from "@/components/FloatingButton";
import { PagedList } from "@/components/layout/PagedList";
import { EmptyState } from "@/components/states/EmptyState";

/** Home's Community segment. The feed is the same in every city. */
export function CommunityFeed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = usePosts();
  const createAction = { label: t("community.newPost"), onPress: () => navigation.navigate("PostForm") };
  return (
    <>
      <PagedList
        query={posts}
        getKey={(post) => post.id}
        renderItem={(post) => <PostCard post={post} isInFeed />}
        empty={
          <EmptyState
            icon="images"
            title={t("community.emptyTitle")}
            message={t("community.emptyMessage")}
            action={createAction}
          />
        }
      />
      {posts.data?.pages[0]?.items.length !== 0 && <FloatingButton {...createAction} />}
    </>
  );
}
