import type { Locator, Page } from "@playwright/test";

import { createAccount, expect, openRoute, readData, test } from "./support";
import { applyToJob, postJob } from "./support/bookings";

function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

function findText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test("a studio posts a job, a freelancer applies, the studio accepts, and both see the booking", async ({
  openPhone,
}) => {
  const cityId = "pk-sargodha";
  const title = `Wedding ${test.info().retry}-${test.info().repeatEachIndex}`;
  const { page: studio } = await openPhone({
    account: await createAccount({ role: "studio", name: "Roshan Films", cityId }),
  });
  const { page: freelancer } = await openPhone({
    account: await createAccount({ role: "freelancer", name: "Zoya Iqbal", cityId }),
  });

  await findButton(studio, "Post a job").click();
  await studio.getByRole("textbox", { name: "Title" }).fill(title);
  await studio.getByRole("radio", { name: "Mehndi" }).click();
  await findButton(studio, /^Date/).click();
  await findButton(studio, "Next month").click();
  await findButton(studio, /^15 /).click();
  await studio.getByRole("checkbox", { name: "Photographer" }).click();
  await studio.getByRole("textbox", { name: "Pay per person, per event" }).fill("18k");
  await findButton(studio, "Publish job").click();
  await expect(findButton(studio, "Applicants")).toBeVisible();

  await freelancer.reload();
  await findButton(freelancer, new RegExp(title)).click();
  await findButton(freelancer, "Apply").click();
  await freelancer.getByRole("textbox", { name: "Note to the studio" }).fill("Two bodies and a flash.");
  await findButton(freelancer, "Send application").click();
  await expect(findText(freelancer, "Applied")).toBeVisible();

  await findButton(studio, "Applicants (1 waiting)").click();
  await expect(findText(studio, "Two bodies and a flash.")).toBeVisible();
  await findButton(studio, "Accept").click();
  await expect(findText(studio, "1 of 1 booked")).toBeVisible();

  await openRoute(studio, "Bookings");
  await expect(findButton(studio, /Mehndi.*Zoya Iqbal/)).toBeVisible();
  await findButton(freelancer, "View bookings").click();
  await findButton(freelancer, /Mehndi.*Roshan Films/).click();
  await expect(findText(freelancer, "Confirmed")).toBeVisible();
  await expect(findText(freelancer, "Rs 18,000")).toBeVisible();
});

test("a freelancer withdraws an application", async ({ openPhone }) => {
  const account = await createAccount({ role: "freelancer" });
  await applyToJob(account, await postJob(await createAccount({ role: "studio" }), "Walima in Cantt"));
  const { page } = await openPhone({ account });
  await openRoute(page, "MyApplications");
  await findButton(page, /Walima in Cantt/).click();

  await findButton(page, "Withdraw application").click();
  await findButton(page, "Withdraw").click();

  await expect(findText(page, "Withdrawn")).toBeVisible();
});

test("a crew member's cancellation opens the studio's job again", async ({ openPhone }) => {
  const [studio, crew] = [
    await createAccount({ role: "studio" }),
    await createAccount({ role: "freelancer" }),
  ];
  const jobId = await postJob(studio, "Rooftop dinner");
  const path = { id: await applyToJob(crew, jobId) };
  await readData(
    studio.api.POST("/applications/{id}/accept", { params: { path }, body: { saveAnyway: false } }),
  );
  const { page } = await openPhone({ account: crew });
  await openRoute(page, "Bookings");
  await findButton(page, /Rooftop dinner: Walima/).click();

  await findButton(page, "Cancel booking").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("I am unwell");
  await findButton(page, "Cancel booking").last().click();

  await expect(findText(page, "You cancelled this booking.")).toBeVisible();
  const { job } = await readData(studio.api.GET("/jobs/{id}", { params: { path: { id: jobId } } }));
  expect(job.status).toBe("open");
});

test("a studio edits its job", async ({ openPhone }) => {
  const account = await createAccount({ role: "studio" });
  const jobId = await postJob(account, "Small reception");
  const { page } = await openPhone({ account });
  await openRoute(page, "Job", { jobId });
  await findButton(page, "More options").click();
  await findButton(page, "Edit job").click();

  await findButton(page, "Increase Photographer").click();
  await findButton(page, "Save").click();

  await expect(findText(page, "0 of 2 booked")).toBeVisible();
});
