import { fontAssets } from "@/constants/fonts";
import { useAccount } from "@/hooks/useAccount";
import { getServices } from "@/services/registry";
import { loadLogoDataUri } from "@/sync/logo";
import { getCityName } from "@/utils/cities";
import { buildPdfDocument, type PdfContent } from "@/utils/pdf/document";
import { renderFigure } from "@/utils/pdf/html";

const MAX_FILE_NAME_LENGTH = 60;

function readFont(name: string): Promise<string> {
  const asset = fontAssets[name];
  if (asset === undefined) throw new Error(`Font ${name} is not in fontAssets`);
  return getServices().files.readAssetBase64(asset);
}

function buildFileName(baseName: string): string {
  const safeName = baseName.replace(/[\s"#%*./:<>?[\\\]^`{|}]+/g, "-");
  return `${[...safeName].slice(0, MAX_FILE_NAME_LENGTH).join("")}.pdf`;
}

/** Returns a function that shares `content` as a PDF under the user's name and logo. It works offline. */
export function useSharePdf(): (content: PdfContent, baseName: string) => Promise<void> {
  const { name, cityId, phone, logoId } = useAccount();
  return async (content, baseName) => {
    const details = [getCityName(cityId, content.language), phone && renderFigure(phone)];
    const logoDataUri = logoId && (await loadLogoDataUri(logoId));
    const document = await buildPdfDocument(content, { name, details, logoDataUri }, readFont);
    await getServices().share.sharePdf(document, buildFileName(baseName));
  };
}
