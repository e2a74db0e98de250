import type { ReactElement } from "react";
import Svg from "react-native-svg";

import { ApertureShape } from "@/components/artwork/ApertureShape";

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} aria-hidden>
      <ApertureShape centerX={size / 2} centerY={size / 2} diameter={size} />
    </Svg>
  );
}
