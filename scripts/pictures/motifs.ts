import {
  blurParts,
  computeNoise,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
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
  selectColor,
  strokePath,
  transformParts,
} from "./svg";

export const GOLD = "#F2C14E";
/** A cusped arch 200 wide and 420 high, with its apex at the origin. */
export const ARCH_PATH =
  "M-100 420V150C-100 124-92 108-76 102C-80 78-64 58-44 56C-40 32-14 26 0 0" +
  "C14 26 40 32 44 56C64 58 80 78 76 102C92 108 100 124 100 150V420Z";

export function drawBokeh(count: number, colors: string[], height = 900): string {
  return blurParts(
    3,
    repeatPart(count, (index) =>
      drawCircle(
        900 * computeNoise(index),
        height * computeNoise(index + 200),
        12 + 42 * computeNoise(index + 400),
        `${selectColor(colors, index)}30`,
      ),
    ),
  );
}

export function drawStars(count: number, height: number): string {
  return repeatPart(count, (index) =>
    drawCircle(
      900 * computeNoise(index + 50),
      height * computeNoise(index + 150),
      1 + 1.6 * computeNoise(index),
      "#ffffffaa",
    ),
  );
}

export function drawStringLights(startY: number, endY: number, sag: number, bulbCount: number): string {
  return (
    strokePath(`M0 ${startY}Q450 ${(startY + endY) / 2 + 2 * sag} 900 ${endY}`, "#F2C14E66", 2) +
    repeatPart(bulbCount, (index) => {
      const progress = (index + 0.5) / bulbCount;
      const y = startY + (endY - startY) * progress + 4 * sag * progress * (1 - progress) + 8;
      return drawGlow(900 * progress, y, 48, "#FFC65A") + drawCircle(900 * progress, y, 7, "#FFF6D8");
    })
  );
}

export function drawMarigold(x: number, y: number, radius: number, index: number): string {
  const fill =
    index % 4 < 2 ? createRadialGradient("#FFA826", "#E8590C") : createRadialGradient("#FFE066", "#F5A300");
  return transformParts(
    x,
    y,
    radius / 20,
    repeatRadially(10, drawCircle(0, 14, 6.5, fill)),
    repeatRadially(6, drawCircle(0, 7, 6, fill)),
    drawCircle(0, 0, 4, fill),
  );
}

export function drawGarland(x: number, y: number, flowerCount: number, radius: number): string {
  const step = radius * 1.7;
  const leaf = fillPath("M0 0Q22 26 0 68Q-22 26 0 0", createHorizontalGradient("#6FAE4B", "#2C6B35"));
  return (
    transformParts(x, y + step * (flowerCount - 0.6), radius / 22, leaf) +
    repeatPart(flowerCount, (index) => drawMarigold(x, y + step * index, radius, index))
  );
}

/** A domed pavilion 140 wide that stands on the origin. */
export function drawPavilion(fill: string, windowFill: string): string {
  return [
    drawRect(-58, -100, 116, 101, fill),
    fillPath("M-76-94L-56-110C-78-160-20-176-3-200L0-232L3-200C20-176 78-160 56-110L76-94Z", fill),
    repeatPart(3, (index) => transformParts(35 * (index - 1), -78, 0.13, fillPath(ARCH_PATH, windowFill))),
  ].join("");
}

/** A palace 760 wide that stands on the origin. */
export function drawPalace(fill: string, windowFill: string): string {
  const pavilion = drawPavilion(fill, windowFill);
  return [
    mirrorParts(transformParts(325, -110, 0.75, pavilion), transformParts(175, -110, 0.9, pavilion)),
    transformParts(0, -105, 1.55, pavilion),
    drawRect(-380, -112, 760, 112, fill),
    repeatPart(13, (index) => transformParts(56 * (index - 6), -88, 0.16, fillPath(ARCH_PATH, windowFill))),
  ].join("");
}

/** A bride and groom, 330 high, who stand on the origin. */
export function drawCouple(
  brideFill: string,
  groomFill: string,
  skinFill: string,
  trimColor: string,
): string {
  return [
    fillPath("M-84-110L-78 0H-52L-56-110M-52-110L-46 0H-18L-28-110", groomFill),
    drawRect(-57, -275, 17, 30, skinFill),
    drawEllipse(-46, -281, 19, 23, skinFill),
    fillPath("M-60-256H-38L-16-242Q-8-210-14-170L-10-84Q-54-74-96-84L-86-180Q-98-238-80-246Z", groomFill),
    fillPath(
      "M-68-278Q-82-318-48-320Q-18-318-26-292Q-48-292-68-278M-68-290Q-92-250-90-200L-74-246Z",
      brideFill,
    ),
    strokePath("M-36-312Q-36-334-48-340M-92-92Q-54-83-14-92", trimColor, 4),
    strokePath("M-34-244Q-26-190-30-100", trimColor, 4, "0 13"),
    fillPath("M40-288Q74-292 80-240Q96-130 176 0H60Z", brideFill),
    drawRect(37, -250, 13, 26, skinFill),
    drawEllipse(41, -259, 17, 21, skinFill),
    fillPath(
      "M26-276Q60-284 58-232L70-226L64-166Q110-90 138 0H-26Q-12-100 24-166Q12-206 26-226L50-234Q54-266 26-276Z",
      brideFill,
    ),
    strokePath("M-24-230L-16-184L4-186", groomFill, 17),
    strokePath("M32-218L24-178L4-188", skinFill, 10),
    strokePath("M27-277Q60-280 56-232Q80-120 150-4M-22-14H130M24-164H62", trimColor, 4),
    strokePath("M-16-32H122M-10-54H112", trimColor, 6, "0 14"),
  ].join("");
}

export function drawCoupleSilhouette(color: string): string {
  return drawCouple(color, color, color, color);
}

/** A petal that points up, from `innerRadius` to `outerRadius`. */
export function createPetalPath(innerRadius: number, outerRadius: number, halfWidth: number): string {
  const middle = -(innerRadius + outerRadius) / 2;
  const shoulder = halfWidth * 1.5;
  return `M${-halfWidth} ${-innerRadius}C${-shoulder} ${middle} ${-halfWidth / 3} ${middle} 0 ${-outerRadius}C${halfWidth / 3} ${middle} ${shoulder} ${middle} ${halfWidth} ${-innerRadius}Z`;
}

/** A mandala with a radius of 400, centred on the origin. */
export function drawMandala(inkColor: string, groundColor: string, accentColor: string): string {
  const drawLayer = (count: number, inner: number, outer: number, halfWidth: number, fill: string): string =>
    repeatRadially(
      count,
      fillPath(createPetalPath(inner, outer, halfWidth), groundColor),
      strokePath(createPetalPath(inner, outer, halfWidth), inkColor, 6),
      fillPath(createPetalPath(inner, outer - 30, halfWidth * 0.58), fill),
      drawCircle(0, -outer - 14, 6, inkColor),
    );
  return [
    drawLayer(16, 270, 385, 50, inkColor),
    drawCircle(0, 0, 282, inkColor),
    repeatRadially(40, drawCircle(0, -266, 7, groundColor)),
    drawCircle(0, 0, 250, groundColor),
    drawLayer(12, 130, 222, 33, accentColor),
    drawCircle(0, 0, 138, inkColor),
    drawRing(0, 0, 126, groundColor, 4),
    drawLayer(8, 36, 112, 20, inkColor),
    drawCircle(0, 0, 42, accentColor),
    drawRing(0, 0, 24, groundColor, 6),
  ].join("");
}

export function drawDiya(): string {
  return [
    drawGlow(0, -70, 250, "#FF9E2C"),
    fillPath("M-110 0Q-96 84 0 84Q96 84 110 0Z", createHorizontalGradient("#6E2410", "#D2692A", "#7A2A12")),
    drawEllipse(0, 0, 110, 24, "#F0A040"),
    drawEllipse(0, 1, 94, 16, createRadialGradient("#FFD36B", "#8A3410")),
    strokePath("M-84 36Q0 68 84 36", GOLD, 9, "0 19"),
    fillPath(
      "M0 0C-56-30-14-90 4-146C14-90 52-34 0 0",
      createVerticalGradient("#FF8A1E", "#FFD75E", "#FFF3C4"),
    ),
    fillPath("M0-4C-24-22-6-50 1-78C8-50 22-22 0-4", "#FFFDF2"),
  ].join("");
}

export function drawRosePetals(count: number, top: number, height: number): string {
  const petal = fillPath(
    "M0 24C-34 8-30-26-6-22Q0-18 6-23C32-26 32 8 0 24",
    createVerticalGradient("#F0506E", "#A30F32"),
  );
  return repeatPart(count, (index) =>
    transformParts(
      900 * computeNoise(index + 9),
      top + height * computeNoise(index + 90),
      0.5 + 0.7 * computeNoise(index + 30),
      rotateParts(index * 67, petal),
    ),
  );
}
