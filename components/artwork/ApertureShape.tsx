import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { brandColors } from "@/constants/theme";

/** One blade of an aperture with a diameter of 100, centred on the origin. */
const BLADE_PATH = "M13.0 15.9L7.1 49.5A50 50 0 0 1 -36.7 34.0Z";
const BLADE_ANGLES = [0, 60, 120, 180, 240, 300];

type ApertureShapeProps = { centerX: number; centerY: number; diameter: number };

/** The brand's aperture, for use inside an `Svg`. */
export function ApertureShape({ centerX, centerY, diameter }: ApertureShapeProps): ReactElement {
  return (
    <G transform={`translate(${centerX} ${centerY}) scale(${diameter / 100})`} fill={brandColors.gold}>
      {BLADE_ANGLES.map((angle) => (
        <Path key={angle} d={BLADE_PATH} transform={`rotate(${angle})`} />
      ))}
    </G>
  );
}
