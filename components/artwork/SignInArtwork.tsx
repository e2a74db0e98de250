import { useId, type ReactElement } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { ApertureShape } from "@/components/artwork/ApertureShape";
import { brandColors } from "@/constants/theme";

/** The arches are drawn for this height, centred on x = 0, and scaled to the actual height. */
const DESIGN_HEIGHT = 440;
/** A cusped arch 200 wide with its apex at the origin. Its sides run past the bottom edge. */
const ARCH_PATH =
  "M-100 440V150C-100 124-92 108-76 102C-80 78-64 58-44 56C-40 32-14 26 0 0" +
  "C14 26 40 32 44 56C64 58 80 78 76 102C92 108 100 124 100 150V440";
const ARCHES = [
  { apexY: -170, scale: 2.7, opacity: 0.12 },
  { apexY: -80, scale: 2.2, opacity: 0.18 },
  { apexY: 0, scale: 1.75, opacity: 0.3 },
  { apexY: 72, scale: 1.35, opacity: 0.55 },
  { apexY: 136, scale: 1, opacity: 0.95 },
];
const MARK_CENTER_Y = 278;
const BULB_SPACING = 36;

type StringLightsProps = { width: number; anchorY: number; sag: number; glowId: string };

function StringLights({ width, anchorY, sag, glowId }: StringLightsProps): ReactElement {
  const bulbCount = Math.round(width / BULB_SPACING);
  const bulbs = Array.from({ length: bulbCount }, (_, index) => {
    const progress = (index + 0.5) / bulbCount;
    return { x: width * progress, y: anchorY + 4 * sag * progress * (1 - progress) + 2 };
  });
  return (
    <G>
      <Path
        d={`M0 ${anchorY}Q${width / 2} ${anchorY + 2 * sag} ${width} ${anchorY}`}
        fill="none"
        stroke={brandColors.gold}
        strokeOpacity={0.45}
      />
      {bulbs.map(({ x, y }) => (
        <G key={x}>
          <Circle cx={x} cy={y} r={14} fill={`url(#${glowId})`} />
          <Circle cx={x} cy={y} r={2.6} fill={brandColors.cream} />
        </G>
      ))}
    </G>
  );
}

type SignInArtworkProps = { width: number; height: number };

export function SignInArtwork({ width, height }: SignInArtworkProps): ReactElement {
  const glowId = useId();
  const fadeId = useId();
  const scale = height / DESIGN_HEIGHT;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={brandColors.gold} stopOpacity={0.85} />
          <Stop offset={0.4} stopColor={brandColors.gold} stopOpacity={0.3} />
          <Stop offset={1} stopColor={brandColors.gold} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.45} stopColor={brandColors.night} stopOpacity={0} />
          <Stop offset={0.98} stopColor={brandColors.night} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={brandColors.emerald} />
      <G transform={`translate(${width / 2} 0) scale(${scale})`}>
        {ARCHES.map((arch) => (
          <Path
            key={arch.apexY}
            d={ARCH_PATH}
            transform={`translate(0 ${arch.apexY}) scale(${arch.scale})`}
            fill={brandColors.night}
            fillOpacity={0.07}
            stroke={brandColors.gold}
            strokeOpacity={arch.opacity}
            strokeWidth={1.2 / (arch.scale * scale)}
          />
        ))}
        <Circle cy={MARK_CENTER_Y} r={130} fill={`url(#${glowId})`} opacity={0.45} />
      </G>
      <StringLights width={width} anchorY={height * 0.13} sag={height * 0.09} glowId={glowId} />
      <StringLights width={width} anchorY={height * 0.24} sag={height * 0.12} glowId={glowId} />
      <Rect width={width} height={height} fill={`url(#${fadeId})`} />
      <ApertureShape centerX={width / 2} centerY={MARK_CENTER_Y * scale} diameter={84 * scale} />
    </Svg>
  );
}
