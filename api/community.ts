import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, apiClient, pagingOptions } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import type { Page, Schemas } from "@/api/types";

export type Post = Schemas["Post"];
export type PostComment = Schemas["PostComment"];

type Feed = InfiniteData<Page<Post>>;
type Mutation<Input> = UseMutationResult<unknown, Error, Input>;

const FEED_KEY = ["get", "/posts"];
const POST_KEY = ["get", "/posts/{id}"];

export function usePosts(): UseInfiniteQueryResult<Feed, unknown> {
  return api.useInfiniteQuery("get", "/posts", {}, pagingOptions);
}

export function usePost(id: string): UseQueryResult<Post, unknown> {
  return api.useQuery("get", "/posts/{id}", { params: { path: { id } } });
}

export function useSavePost(): Mutation<Schemas["PostInput"] & { id: string }> {
  return useMutation({
    mutationFn: ({ id, ...body }) => apiClient.PUT("/posts/{id}", { params: { path: { id } }, body }),
  });
}

export function useDeletePost(): Mutation<string> {
  return useMutation({ mutationFn: (id) => apiClient.DELETE("/posts/{id}", { params: { path: { id } } }) });
}

function setCachedLike(id: string, isLiked: boolean): void {
  const updatePost = (post: Post): Post =>
    post.id === id && post.isLiked !== isLiked
      ? { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) }
      : post;
  queryClient.setQueriesData<Post>({ queryKey: POST_KEY }, (post) => post && updatePost(post));
  queryClient.setQueriesData<Feed>(
    { queryKey: FEED_KEY },
    (feed) =>
      feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(updatePost) })) },
  );
}

/** Shows the change at once, and takes it back if the request fails. */
export function useSetPostLike(): Mutation<{ id: string; isLiked: boolean }> {
  return useMutation({
    mutationFn: ({ id, ...body }) => apiClient.PUT("/posts/{id}/like", { params: { path: { id } }, body }),
    onMutate: ({ id, isLiked }) => setCachedLike(id, isLiked),
    onError: (_error, { id, isLiked }) => setCachedLike(id, !isLiked),
    // Mutations of one scope are sent in order.
    scope: { id: "postLikes" },
    meta: { skipsRefresh: true },
  });
}

export function useComments(id: string): UseInfiniteQueryResult<InfiniteData<Page<PostComment>>, unknown> {
  return api.useInfiniteQuery("get", "/posts/{id}/comments", { params: { path: { id } } }, pagingOptions);
}

export function useCreateComment(id: string): Mutation<Schemas["NewPostComment"]> {
  return useMutation({
    mutationFn: (body) => apiClient.POST("/posts/{id}/comments", { params: { path: { id } }, body }),
  });
}

export function useEditComment(): Mutation<{ id: string; text: string }> {
  return useMutation({
    mutationFn: ({ id, ...body }) => apiClient.PUT("/comments/{id}", { params: { path: { id } }, body }),
  });
}

export function useDeleteComment(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => apiClient.DELETE("/comments/{id}", { params: { path: { id } } }),
  });
}
