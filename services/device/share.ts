import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareService } from "@/services/types";

const A4_POINTS = { width: 595, height: 842 };

export const deviceShare: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),

  async sharePdf(html, fileName) {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    await file.move(new File(Paths.cache, fileName), { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
