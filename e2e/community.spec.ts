import { randomUUID } from "node:crypto";

import { createAccount, expect, openRoute, readData, test } from "./support";

test("a new post appears in the feed", async ({ openPhone }) => {
  const text = `Which lens for a baraat? ${randomUUID()}`;
  const { page } = await openPhone({ account: await createAccount({ role: "freelancer" }) });
  await page.getByRole("tab", { name: "Community" }).click();

  await page.getByRole("button", { name: "New post" }).click();
  await page.getByRole("textbox", { name: "What would you like to share?" }).fill(text);
  await page.getByRole("button", { name: "Post", exact: true }).click();

  await expect(page.getByRole("button", { name: text })).toBeVisible();
});

test("the author sees a reader's like and edited comment", async ({ openPhone }) => {
  const author = await createAccount({ role: "studio" });
  const postId = randomUUID();
  await readData(
    author.api.PUT("/posts/{id}", {
      params: { path: { id: postId } },
      body: { text: "Walima", photoIds: [] },
    }),
  );
  const { page: reader } = await openPhone({
    account: await createAccount({ role: "freelancer", name: "Sana Malik" }),
  });
  await openRoute(reader, "Post", { postId });

  await reader.getByRole("checkbox", { name: "Like" }).click();
  await reader.getByRole("textbox", { name: "Add a comment" }).fill("Lovely");
  await reader.getByRole("button", { name: "Send" }).click();
  await reader.getByRole("button", { name: "Comment options" }).click();
  await reader.getByRole("button", { name: "Edit", exact: true }).click();
  await reader.getByRole("textbox", { name: "Edit your comment" }).fill("Lovely light");
  await reader.getByRole("button", { name: "Save" }).click();
  await expect(reader.getByText(/Edited/)).toBeVisible();

  const { page } = await openPhone({ account: author });
  await openRoute(page, "Notifications");
  await page.getByRole("button", { name: /Sana Malik commented/ }).click();
  await expect(page.getByText("Lovely light")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "1 like" })).toBeVisible();
});
