import { fileNames } from "@/dev/browser/files";
import type { ShareService } from "@/services/types";

export type SharedItem =
  | { kind: "text"; text: string }
  | { kind: "file"; uri: string; fileName: string; mimeType: string }
  | { kind: "pdf"; html: string; fileName: string };

/** Everything handed to the share sheet, for end-to-end tests. */
export const sharedItems: SharedItem[] = [];

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** The preview has no share sheet: text is shown for copying, and files are downloaded. */
export const browserShare: ShareService = {
  async shareText(text) {
    sharedItems.push({ kind: "text", text });
    window.prompt("Shared text", text);
  },
  async shareFile(uri, mimeType) {
    const fileName = fileNames.get(uri) ?? "file";
    sharedItems.push({ kind: "file", uri, fileName, mimeType });
    downloadFile(uri, fileName);
  },
  async sharePdf(html, fileName) {
    sharedItems.push({ kind: "pdf", html, fileName });
    downloadFile(URL.createObjectURL(new Blob([html], { type: "text/html" })), `${fileName}.html`);
  },
};
