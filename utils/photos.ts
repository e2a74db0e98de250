import { z } from "zod";

import { withErrorCode } from "@/utils/validation";

/** A photo in a form. It is plain data, so a draft can store it. `mediaId` is null until it is uploaded. */
export interface FormPhoto {
  localUri: string | null;
  mediaId: string | null;
}

export function toFormPhotos(mediaIds: readonly (string | null | undefined)[]): FormPhoto[] {
  return mediaIds.flatMap((mediaId) => (mediaId ? { localUri: null, mediaId } : []));
}

/** Parses the value of a `PhotosField` to media ids. It fails while a photo is not uploaded. */
export function uploadedPhotos(minCount = 0): z.ZodType<string[], FormPhoto[]> {
  return z
    .array(z.custom<FormPhoto>())
    .min(minCount)
    .refine((photos) => photos.every((photo) => photo.mediaId !== null), withErrorCode("photos_not_uploaded"))
    .transform((photos) => photos.flatMap((photo) => photo.mediaId ?? []));
}
