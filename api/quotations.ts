// Status changes, which need a connection. Edits go through the outbox instead.
import { apiClient, readData } from "@/api/client";
import { getApiUrl } from "@/services/registry";

function buildParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

/** Resolves to the link's URL. A draft becomes sent. */
export async function sendQuotation(id: string): Promise<string> {
  return (await readData(apiClient.POST("/quotations/{id}/link", buildParams(id)))).url;
}

export async function revokeQuotationLink(id: string): Promise<void> {
  await apiClient.DELETE("/quotations/{id}/link", buildParams(id));
}

export async function recordQuotationAcceptance(id: string, revision: number): Promise<void> {
  await apiClient.POST("/quotations/{id}/acceptance", { ...buildParams(id), body: { revision } });
}

/** Resolves to the project's id. */
export async function setUpQuotationProject(id: string, saveAnyway: boolean): Promise<string> {
  const request = { ...buildParams(id), body: { saveAnyway } };
  return (await readData(apiClient.POST("/quotations/{id}/project", request))).projectId;
}

/** The link page for its owner, whose visit does not mark it as opened. */
export function getQuotationPreviewUrl(publicToken: string): string {
  return `${getApiUrl()}/q/${publicToken}?preview=1`;
}
