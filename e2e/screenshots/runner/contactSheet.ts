import type { Browser } from "@playwright/test";

export interface Capture {
  label: string;
  image: Buffer;
}

/** Writes one picture to `outputPath` with the captures side by side, each `width` points wide. */
export async function writeContactSheet(
  browser: Browser,
  captures: Capture[],
  width: number,
  outputPath: string,
): Promise<void> {
  const figures = captures.map(
    ({ label, image }) =>
      `<div>${label}<img width="${width}" style="display: block" src="data:image/png;base64,${image.toString("base64")}"></div>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  try {
    await page.setContent(
      `<main style="display: flex; gap: 12px; width: max-content; padding: 8px 12px 12px; background: gray; color: white; font: 13px/22px sans-serif">${figures.join("")}</main>`,
    );
    await page.locator("main").screenshot({ path: outputPath });
  } finally {
    await page.close();
  }
}
