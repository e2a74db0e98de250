import { downloadFile } from "@/api/media";
import { getServices } from "@/services/registry";
import { useAuth } from "@/stores/auth";
import { syncNow } from "@/sync/session";
import { getToday } from "@/utils/dates";

const BACKUP_MIME_TYPE = "application/gzip";

/** Sends the device's unsynced changes, downloads a backup and opens the share sheet. */
export async function shareBackup(): Promise<void> {
  await syncNow();
  const today = getToday(useAuth.getState().session?.user.timeZone ?? "UTC");
  const fileUri = await downloadFile("/backup", `lamha-backup-${today}.jsonl.gz`);
  await getServices().share.shareFile(fileUri, BACKUP_MIME_TYPE);
}
