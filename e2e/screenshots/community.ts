import { readData } from "../support";
import type { ScreenshotDefinition } from "./runner/definitions";

export const screenshots: ScreenshotDefinition[] = [
  {
    name: "feed",
    route: "Home",
    account: "lahore-studio",
    height: 1300,
    steps: ({ page }) => page.getByRole("tab").nth(1).click(),
  },
  {
    name: "post",
    route: "Post",
    account: "lahore-studio",
    height: 1100,
    params: async ({ api }) => ({ postId: (await readData(api.GET("/posts"))).items[0]?.id ?? "" }),
  },
  { name: "form", route: "PostForm", account: "lahore-studio" },
];
