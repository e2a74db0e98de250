import { Asset } from "expo-asset";

import type { FileService } from "@/services/types";

/** Opens the browser's file chooser. Resolves to an empty list when it is cancelled. */
export function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple: isMultiple,
    });
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBase64(uri: string): Promise<string> {
  const blob = await readBlob(uri);
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(";base64,")[1] ?? "");
    reader.readAsDataURL(blob);
  });
}

/** Names of downloaded files by object URL. */
export const fileNames = new Map<string, string>();

export const browserFiles: FileService = {
  async upload({ url, fileUri, headers, formFields, onProgress }) {
    const blob = await readBlob(fileUri);
    const form = new FormData();
    for (const [name, value] of Object.entries(formFields ?? {})) form.append(name, value);
    form.append("file", blob);
    const response = await fetch(url, { method: "POST", headers, body: formFields ? form : blob });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },

  async download(url, fileName, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} failed: response has status ${response.status}`);
    const uri = URL.createObjectURL(await response.blob());
    fileNames.set(uri, fileName);
    return uri;
  },

  async pickDocument() {
    const [file] = await chooseFiles("", false);
    return file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null;
  },

  readBase64,
  readAssetBase64: (assetModule) => readBase64(Asset.fromModule(assetModule).uri),
  remove: async (fileUri) => URL.revokeObjectURL(fileUri),
};
