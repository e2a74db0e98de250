import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths, UploadType } from "expo-file-system";

import type { FileService } from "@/services/types";

export const deviceFiles: FileService = {
  upload: ({ url, fileUri, mimeType, headers, formFields, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: formFields ? UploadType.MULTIPART : UploadType.BINARY_CONTENT,
      headers: formFields ? headers : { ...headers, "Content-Type": mimeType },
      fieldName: "file",
      mimeType,
      parameters: formFields,
      // An iOS background session waits for a connection instead of failing, so no retry would be offered.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  async download(url, fileName, headers) {
    const destination = new File(Paths.cache, fileName);
    return (await File.downloadFileAsync(url, destination, { headers, idempotent: true })).uri;
  },

  async pickDocument() {
    const document = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return document
      ? { uri: document.uri, name: document.name, byteCount: new File(document.uri).size }
      : null;
  },

  readBase64: (fileUri) => new File(fileUri).base64(),

  async readAssetBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },

  async remove(fileUri) {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },
};
