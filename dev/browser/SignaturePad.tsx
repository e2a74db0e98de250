import type { PointerEvent, ReactElement } from "react";

import type { SignaturePadProps } from "@/services/types";

const WIDTH = 900;
const HEIGHT = 500;

function extendStroke({
  currentTarget: canvas,
  nativeEvent,
  pointerId,
}: PointerEvent<HTMLCanvasElement>): void {
  const context = canvas.getContext("2d");
  if (!context || !canvas.hasPointerCapture(pointerId)) return;
  Object.assign(context, { lineWidth: 6, lineCap: "round", lineJoin: "round" });
  context.lineTo(
    (nativeEvent.offsetX * WIDTH) / canvas.clientWidth,
    (nativeEvent.offsetY * HEIGHT) / canvas.clientHeight,
  );
  context.stroke();
}

/** The phone's pad runs in a WebView, which a browser lacks. */
export function BrowserSignaturePad({
  onStrokeStart,
  onStrokeEnd,
  onChange,
}: SignaturePadProps): ReactElement {
  return (
    <canvas
      width={WIDTH}
      height={HEIGHT}
      style={{ width: "100%", height: "100%", touchAction: "none" }}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        event.currentTarget.getContext("2d")?.beginPath();
        onStrokeStart();
        extendStroke(event);
      }}
      onPointerMove={extendStroke}
      onLostPointerCapture={(event) => {
        onStrokeEnd();
        onChange(event.currentTarget.toDataURL("image/png"));
      }}
    />
  );
}
