import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { SignaturePadProps } from "@/services/types";

export const TEST_SIGNATURE = "data:image/png;base64,c2lnbmF0dXJl";

/** One press draws `TEST_SIGNATURE`. */
export function TestSignaturePad({ onChange }: SignaturePadProps): ReactElement {
  return <Pressable testID="signature-pad" onPress={() => onChange(TEST_SIGNATURE)} />;
}
