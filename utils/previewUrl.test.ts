import { checkVectors } from "@/dev/testing/vectors";
import cases from "@/test-vectors/preview-urls.json";
import { getPreviewHost } from "@/utils/previewUrl";

test("matches_preview_urls_vectors", () => {
  checkVectors(cases, ({ input }) => getPreviewHost(input));
});
