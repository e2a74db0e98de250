import { expect, getSharedItems, openRoute, test } from "./support";
import { createWedding } from "./support/projects";
import { createQuotation } from "./support/quotations";

test("acceptance check 10: exporting quotations shares a CSV file with one row for each", async ({
  openPhone,
}) => {
  const { studio } = await createWedding();
  await createQuotation(studio.api, { title: "Mehndi" });
  await createQuotation(studio.api, { title: "Walima" });
  const { page } = await openPhone({ account: studio });
  await openRoute(page, "Reports");

  await page.getByRole("button", { name: "Quotations", exact: true }).click();

  await expect.poll(() => getSharedItems(page)).toMatchObject([{ kind: "file", mimeType: "text/csv" }]);
  const [item] = await getSharedItems(page);
  const text = await page.evaluate(
    async (uri) => (await fetch(uri)).text(),
    item?.kind === "file" ? item.uri : "",
  );
  expect(text.trim().split("\r\n")).toEqual([
    expect.stringMatching(/^Number,/),
    expect.stringMatching(/^Q-0001,.*Mehndi/),
    expect.stringMatching(/^Q-0002,.*Walima/),
  ]);
});
