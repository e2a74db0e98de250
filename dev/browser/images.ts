import { chooseFiles } from "@/dev/browser/files";
import { browserShare } from "@/dev/browser/share";
import type { ImageService, LocalImage } from "@/services/types";

const MAX_EDGE_PIXELS = 2048;

/** The result is a data URI, which survives a reload as a file on the phone survives a restart. */
async function encodeAsJpeg(file: File): Promise<LocalImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const size = { width: Math.round(bitmap.width * scale), height: Math.round(bitmap.height * scale) };
  const canvas = Object.assign(document.createElement("canvas"), size);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL("image/jpeg", 0.82), ...size };
}

export const browserImages: ImageService = {
  async pick(_source, maxCount) {
    const files = await chooseFiles("image/*", maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(encodeAsJpeg));
  },
  async saveToGallery(fileUri) {
    await browserShare.shareFile(fileUri, "image/jpeg");
    return "saved";
  },
};
