import { downloadFile } from "@/api/media";
import { getServices } from "@/services/registry";
import { readDraft, saveDraft } from "@/sync/session";

const DRAFT_SCOPE = "logo";
const DRAFT_ID = "current";
const PNG_BASE64_PREFIX = "iVBOR";

/** Returns the logo as a data URI, kept on the device for offline PDFs. Null if it cannot be fetched. */
export async function loadLogoDataUri(logoId: string): Promise<string | null> {
  try {
    const stored = await readDraft<{ logoId: string; dataUri: string }>(DRAFT_SCOPE, DRAFT_ID);
    if (stored?.logoId === logoId) return stored.dataUri;

    const fileUri = await downloadFile(`/media/${logoId}/thumbnail`, `logo-${logoId}`);
    const base64 = await getServices().files.readBase64(fileUri);
    const dataUri = `data:image/${base64.startsWith(PNG_BASE64_PREFIX) ? "png" : "jpeg"};base64,${base64}`;
    await saveDraft(DRAFT_SCOPE, DRAFT_ID, { logoId, dataUri });
    return dataUri;
  } catch {
    return null;
  }
}
