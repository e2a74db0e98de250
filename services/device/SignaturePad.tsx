import { type ReactElement, useRef } from "react";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";

import type { SignaturePadProps } from "@/services/types";

/** Leaves only the canvas of the library's page. */
const PAGE_STYLES = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function DeviceSignaturePad({
  onStrokeStart,
  onStrokeEnd,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      minWidth={1}
      maxWidth={3}
      webStyle={PAGE_STYLES}
      nestedScrollEnabled
      onBegin={onStrokeStart}
      onEnd={() => {
        onStrokeEnd();
        canvasRef.current?.readSignature();
      }}
      onOK={onChange}
    />
  );
}
