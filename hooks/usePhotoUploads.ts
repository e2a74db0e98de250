import { useEffect, useState } from "react";

import { describeError } from "@/api/errors";
import { type MediaPurpose, uploadImage } from "@/api/media";
import { useLatest } from "@/hooks/useLatest";
import { getServices } from "@/services/registry";
import type { FormPhoto } from "@/utils/photos";

export type UploadState = { status: "uploading"; fraction: number } | { status: "failed"; message: string };

interface PhotoUploads {
  /** Undefined for a photo that is uploaded. */
  getUploadState: (photo: FormPhoto) => UploadState | undefined;
  retryUpload: (photo: FormPhoto) => void;
}

/** Uploads each photo that has no media id yet, one at a time, and reports its id through `onChange`. */
export function usePhotoUploads(
  photos: FormPhoto[],
  onChange: (photos: FormPhoto[]) => void,
  purpose: MediaPurpose,
): PhotoUploads {
  const [failures, setFailures] = useState<Record<string, string | undefined>>({});
  const [progress, setProgress] = useState({ localUri: "", fraction: 0 });

  const latest = useLatest({ photos, onChange });

  const nextUri = photos.find(
    ({ mediaId, localUri }) => !mediaId && localUri && !failures[localUri],
  )?.localUri;
  useEffect(() => {
    if (!nextUri) return;
    let isCurrent = true;
    uploadImage(nextUri, purpose, (fraction) => setProgress({ localUri: nextUri, fraction })).then(
      ({ id }) => {
        if (!isCurrent) return;
        const uploaded = { localUri: null, mediaId: id };
        latest.current.onChange(
          latest.current.photos.map((photo) => (photo.localUri === nextUri ? uploaded : photo)),
        );
        void getServices().files.remove(nextUri);
      },
      (error: unknown) =>
        isCurrent && setFailures((current) => ({ ...current, [nextUri]: describeError(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [nextUri, purpose, latest]);

  return {
    getUploadState({ mediaId, localUri }) {
      if (mediaId || !localUri) return undefined;
      const message = failures[localUri];
      if (message) return { status: "failed", message };
      return { status: "uploading", fraction: progress.localUri === localUri ? progress.fraction : 0 };
    },
    retryUpload: ({ localUri }) => setFailures((current) => ({ ...current, [localUri ?? ""]: undefined })),
  };
}
