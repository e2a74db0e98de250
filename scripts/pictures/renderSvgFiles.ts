import { chromium, type Page } from "@playwright/test";
import { findChromium } from "../lib/chromium";
import { writeFileSync } from "node:fs";

/** A square image. The extension of `outputPath` selects PNG or JPEG. */
export type RenderTask = { markup: string; outputPath: string; size: number };

const MAX_JPEG_BYTES = 60_000;

/** Returns the highest-quality JPEG that fits in `MAX_JPEG_BYTES`. */
async function captureJpeg(page: Page, outputPath: string): Promise<Buffer> {
  for (let quality = 85; quality >= 25; quality -= 4) {
    const image = await page.screenshot({ type: "jpeg", quality });
    if (image.length <= MAX_JPEG_BYTES) return image;
  }
  throw new Error(`${outputPath} exceeds ${MAX_JPEG_BYTES} bytes at the lowest quality`);
}

export async function renderSvgFiles(tasks: RenderTask[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { markup, outputPath, size } of tasks) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${markup}`);
      const image = outputPath.endsWith(".png")
        ? await page.screenshot({ omitBackground: true })
        : await captureJpeg(page, outputPath);
      writeFileSync(outputPath, image);
    }
  } finally {
    await browser.close();
  }
}
