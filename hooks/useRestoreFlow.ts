import { useState } from "react";

import { fetchRestorePreview, type RestorePreview, uploadBackup } from "@/api/backups";
import { getServices } from "@/services/registry";

export type RestoreStep =
  | { name: "idle" }
  | { name: "uploading"; fileName: string; fraction: number }
  | { name: "failed"; error: unknown }
  | { name: "previewing"; preview: RestorePreview; isUndo: boolean }
  | { name: "restored"; isUndo: boolean };

interface RestoreFlow {
  step: RestoreStep;
  setStep: (step: RestoreStep) => void;
  previewFile: () => Promise<void>;
  previewUndo: (fileId: string) => Promise<void>;
}

/** Leads from a picked file, or from the undo snapshot, to its preview. */
export function useRestoreFlow(): RestoreFlow {
  const [step, setStep] = useState<RestoreStep>({ name: "idle" });

  async function previewFile(): Promise<void> {
    const { files } = getServices();
    const document = await files.pickDocument();
    if (!document) return;
    const fileName = document.name;
    setStep({ name: "uploading", fileName, fraction: 0 });
    try {
      const preview = await uploadBackup(document, (fraction) =>
        setStep((current) => (current.name === "uploading" ? { ...current, fraction } : current)),
      );
      setStep({ name: "previewing", preview, isUndo: false });
    } catch (error) {
      setStep({ name: "failed", error });
    }
    // The picker hands over a copy in the cache.
    await files.remove(document.uri);
  }

  async function previewUndo(fileId: string): Promise<void> {
    setStep({ name: "previewing", preview: await fetchRestorePreview(fileId), isUndo: true });
  }

  return { step, setStep, previewFile, previewUndo };
}
