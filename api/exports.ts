import { createNetworkError } from "@/api/errors";
import { downloadFile } from "@/api/media";
import type { paths } from "@/api/schema";
import { getServices } from "@/services/registry";
import { syncNow } from "@/sync/session";
import type { IsoDate } from "@/utils/dates";

export type ExportEntity = paths["/exports/{entity}"]["get"]["parameters"]["path"]["entity"];

/** Opens the share sheet with a CSV file. Rejects if the sync fails, as the file would lack offline entries. */
export async function shareCsv(entity: ExportEntity, today: IsoDate): Promise<void> {
  if (!(await syncNow())) throw createNetworkError(new Error("The sync before the export failed"));
  const fileUri = await downloadFile(`/exports/${entity}`, `lamha-${entity}-${today}.csv`);
  await getServices().share.shareFile(fileUri, "text/csv");
}
