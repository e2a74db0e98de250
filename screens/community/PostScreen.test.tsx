import { screen, userEvent } from "@testing-library/react-native";

import type { Post } from "@/api/community";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

const post: Post = {
  id: "post-1",
  author: {
    id: "author-1",
    name: "Sana Malik",
    role: "freelancer",
    logoId: null,
    cityId: "pk-lahore",
    isIdVerified: false,
    hasStudioBadge: false,
  },
  text: "Walima",
  photoIds: [],
  likeCount: 2,
  commentCount: 0,
  isLiked: false,
  createdAt: "2027-03-01T06:00:00Z",
  editedAt: null,
};

function createApi(): TestApi {
  return new TestApi()
    .handle("get", "/posts/{id}", () => post)
    .handle("get", "/posts/{id}/comments", () => ({ items: [], nextCursor: null }));
}

test("takes a like back when its request fails", async () => {
  await renderScreen("Post", { postId: post.id }, { api: createApi().fail("put", "/posts/{id}/like", 503) });

  await userEvent.press(await screen.findByText("2 likes"));

  expect(await screen.findByText(/Lamha is having trouble/)).toBeVisible();
  expect(await screen.findByText("2 likes")).toBeVisible();
});

test("keeps a comment that could not be sent", async () => {
  await renderScreen(
    "Post",
    { postId: post.id },
    { api: createApi().fail("post", "/posts/{id}/comments", 503) },
  );

  await userEvent.paste(await screen.findByLabelText("Add a comment"), "Lovely");
  await userEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(await screen.findByText(/Lamha is having trouble/)).toBeVisible();
  expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("Lovely");
});
