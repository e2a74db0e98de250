import {
  blurParts,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  drawRing,
  fillPath,
  mirrorParts,
  repeatPart,
  repeatRadially,
  rotateParts,
  strokePath,
  transformParts,
} from "./svg";

const BODY_FILL = createVerticalGradient("#484B54", "#24262C", "#15161A");
const BARREL_FILL = createHorizontalGradient("#111216", "#50545E", "#25272D", "#0E0F12");
const BLACK = "#131418";
const METAL = "#9AA0AB";
const RED = "#D9382E";

/** A studio backdrop with a floor shadow. The origin of `parts` is the canvas centre. */
export function drawProductScene(
  lightColor: string,
  darkColor: string,
  floorY: number,
  ...parts: string[]
): string[] {
  return [
    drawBackground(createVerticalGradient(darkColor, lightColor, darkColor)),
    drawGlow(450, 410, 560, "#FFFFFF"),
    blurParts(16, drawEllipse(450, 450 + floorY, 270, 22, "#00000077")),
    transformParts(450, 450, 1, ...parts),
  ];
}

/** A lens seen from the front, with a radius of 100. */
function drawLensFront(): string {
  return [
    drawCircle(0, 0, 100, BODY_FILL),
    drawRing(0, 0, 96, "#0B0B0E", 7, "1.6 1.6"),
    drawCircle(0, 0, 88, BLACK),
    drawRing(0, 0, 87, "#D9A441", 1.4),
    drawRing(0, 0, 76, "#33363D", 1.5),
    drawRing(0, 0, 70, "#33363D", 1),
    drawCircle(0, 0, 64, createRadialGradient("#05060F", "#1A1F5C", "#14687A", "#081420")),
    drawGlow(22, 26, 38, "#B45CE0"),
    drawGlow(-22, -24, 38, "#5CD6E0"),
    drawRing(0, 0, 40, "#8FD6FF33", 1),
    fillPath("M0-22L19-11V11L0 22L-19 11V-11Z", "#03040A"),
    strokePath("M-50-18A53 53 0 0 1-18-50", "#ffffffaa", 6),
    drawCircle(26, 30, 4, "#ffffff88"),
  ].join("");
}

/** A camera body 600 wide, centred on the origin. */
function drawCameraBody(): string {
  return [
    drawRect(-240, -182, 84, 44, BARREL_FILL, 8),
    drawRect(180, -178, 86, 40, BARREL_FILL, 8),
    fillPath("M-90-140L-50-232H110L150-140Z", createVerticalGradient("#5A5E68", "#3D4048")),
    drawRect(-10, -244, 80, 14, METAL, 4),
    drawRect(-300, -150, 600, 350, BODY_FILL, 44),
    drawRect(-300, -70, 600, 236, "#17181C"),
    drawRect(-306, -112, 140, 312, BARREL_FILL, 48),
    drawEllipse(-236, -122, 28, 10, METAL),
    drawCircle(-136, -104, 10, "#FF8A3D"),
    drawRect(220, -122, 48, 24, RED, 6),
    drawCircle(30, 24, 176, METAL),
    transformParts(30, 24, 1.7, drawLensFront()),
  ].join("");
}

function drawRibbedRing(halfWidth: number, y: number, height: number): string {
  return (
    drawRect(-halfWidth, y, halfWidth * 2, height, BARREL_FILL, 8) +
    repeatPart(23, (index) =>
      drawRect(halfWidth * Math.sin((index - 11) / 8.5) - 2, y + 8, 4, height - 16, "#00000099"),
    )
  );
}

function drawTripodLegs(topY: number, bottomY: number, spread: number): string {
  const drawLeg = (x: number, y: number): string =>
    strokePath(`M0 ${topY}L${x} ${y}`, "#4A4E57", 13) +
    strokePath(`M0 ${topY}L${x * 0.6} ${topY + (y - topY) * 0.6}`, BLACK, 25) +
    drawCircle(x * 0.6, topY + (y - topY) * 0.6, 16, "#C98A2B") +
    drawCircle(x, y, 13, BLACK);
  return drawLeg(0, bottomY - 24) + mirrorParts(drawLeg(spread, bottomY));
}

export function drawCamera(): string[] {
  return drawProductScene("#F2D9B0", "#D9A566", 236, transformParts(0, 10, 1.12, drawCameraBody()));
}

export function drawLens(): string[] {
  return drawProductScene("#9FD6D9", "#2F8494", 292, transformParts(0, 0, 2.9, drawLensFront()));
}

export function drawZoomLens(): string[] {
  const shell = createHorizontalGradient("#A8A59C", "#FFFFFA", "#E5E2D8", "#8F8C84");
  return drawProductScene(
    "#B8C4E5",
    "#5568A8",
    250,
    rotateParts(
      72,
      drawRect(-76, 310, 152, 40, createHorizontalGradient("#555A63", "#F0F2F5", "#555A63"), 6),
      fillPath("M80 170H160V110H184V290H160V226H80Z", "#D4D1C7"),
      drawRect(-98, 130, 196, 190, shell, 14),
      drawRect(-116, -250, 232, 410, shell, 14),
      drawRibbedRing(121, -170, 120),
      drawRibbedRing(121, 30, 100),
      drawRect(-117, -204, 234, 9, "#C98A2B"),
      drawRect(-46, -26, 92, 32, BLACK, 6),
      drawRect(-40, 236, 60, 20, BLACK, 10),
      drawCircle(0, 296, 7, RED),
      fillPath("M-122-230L-146-340H146L122-230Z", BARREL_FILL),
      drawEllipse(0, -340, 146, 34, BLACK),
      drawEllipse(0, -340, 124, 24, createHorizontalGradient("#14203D", "#3DB5C9", "#6B3DA8", "#0B1020")),
    ),
  );
}

export function drawLight(): string[] {
  const octagon = "M-95-230H95L230-95V95L95 230H-95L-230 95V-95Z";
  return drawProductScene(
    "#8A4A5E",
    "#3D1A33",
    372,
    drawTripodLegs(240, 370, 170),
    drawRect(-11, 100, 22, 160, BARREL_FILL),
    drawRect(-24, 170, 60, 26, BLACK, 8),
    transformParts(
      0,
      -90,
      1,
      drawGlow(0, 0, 480, "#FFD9A0"),
      strokePath(octagon, BLACK, 34),
      fillPath(octagon, createRadialGradient("#FFFFFF", "#FFF6E0", "#F2D3A0")),
      repeatRadially(8, strokePath("M0 0L95-230", "#B98A4A44", 3)),
      drawGlow(0, 0, 190, "#FFFFFF"),
    ),
  );
}

export function drawDrone(): string[] {
  const drawRotor = (x: number, y: number, scale: number): string =>
    transformParts(
      x,
      y,
      scale,
      drawRect(-22, -40, 44, 62, BARREL_FILL, 8),
      drawEllipse(0, -48, 135, 17, "#24262C44"),
      fillPath("M-132-50Q-60-66 0-48Q60-30 132-46Q60-60 0-48Q-60-36-132-50", "#24262C"),
      drawCircle(0, -48, 10, METAL),
    );
  return drawProductScene(
    "#CDE8F5",
    "#5CA3D6",
    300,
    mirrorParts(
      strokePath("M60-50L200-110", "#6B717D", 26),
      drawRotor(200, -110, 0.8),
      strokePath("M80 0L280 20", "#8F96A3", 38),
      strokePath("M280 30L292 130", "#6B717D", 18),
      drawRotor(280, 14, 1),
      drawCircle(284, 56, 8, "#5CF29A"),
    ),
    fillPath(
      "M-70-104Q0-124 70-104L126-10Q130 50 70 72H-70Q-130 50-126-10Z",
      createVerticalGradient("#F2F4F7", "#B4BAC4", "#6B717D"),
    ),
    mirrorParts(drawEllipse(74, 6, 20, 15, BLACK)),
    drawRect(-74, 44, 148, 124, BODY_FILL, 28),
    transformParts(0, 106, 0.52, drawLensFront()),
  );
}

export function drawGimbal(): string[] {
  return drawProductScene(
    "#C4E0C9",
    "#55917A",
    366,
    drawTripodLegs(280, 362, 140),
    drawRect(-36, 70, 72, 220, BARREL_FILL, 22),
    drawRect(-50, 50, 100, 110, BODY_FILL, 18),
    drawRect(-32, 66, 64, 44, createVerticalGradient("#5CD6E0", "#1A4A8A"), 6),
    drawCircle(0, 134, 13, METAL),
    strokePath("M0 20H150L220-50V-170M220-170H180V-62H-70", "#2E3138", 30),
    drawRect(-56, -8, 112, 58, BARREL_FILL, 12),
    drawRect(-56, 30, 112, 6, RED),
    drawRect(190, -224, 68, 104, BODY_FILL, 14),
    drawRect(238, -224, 6, 104, RED),
    transformParts(-20, -184, 0.56, drawCameraBody()),
  );
}

export function drawMicrophone(): string[] {
  return drawProductScene(
    "#F7C9B8",
    "#D9705C",
    300,
    drawTripodLegs(150, 296, 160),
    drawRect(-16, 40, 32, 124, BARREL_FILL, 8),
    transformParts(
      0,
      -70,
      1,
      rotateParts(
        70,
        strokePath("M0 290C0 400 200 360 230 220", BLACK, 9),
        drawRect(-38, -60, 76, 350, BARREL_FILL, 14),
        drawRect(-38, 230, 76, 12, "#D9A441"),
        drawRect(
          -72,
          -350,
          144,
          340,
          createHorizontalGradient("#1A1B20", "#555861", "#2A2C33", "#111216"),
          66,
        ),
        drawRect(-54, 24, 150, 18, RED, 9),
        drawRect(-54, 130, 150, 18, RED, 9),
        drawRect(86, 0, 28, 170, BLACK, 10),
      ),
    ),
  );
}

export function drawTripod(): string[] {
  return drawProductScene(
    "#EBE0CC",
    "#B39C78",
    350,
    drawTripodLegs(-130, 346, 250),
    strokePath("M-130 116L0 70L130 116", "#33363D", 8),
    strokePath("M40-230L230-160", METAL, 12),
    strokePath("M170-182L270-145", BLACK, 28),
    drawRect(-70, -160, 140, 54, BARREL_FILL, 16),
    drawRect(-52, -266, 104, 110, BARREL_FILL, 18),
    drawCircle(0, -216, 32, BLACK),
    drawRing(0, -216, 22, RED, 5),
    drawRect(-100, -292, 200, 32, BODY_FILL, 8),
    drawRect(-70, -306, 140, 15, METAL, 4),
  );
}
