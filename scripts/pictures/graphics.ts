import { drawProductScene } from "./gear";
import { createPetalPath, GOLD } from "./motifs";
import {
  blurParts,
  computeNoise,
  createHorizontalGradient,
  createVerticalGradient,
  drawBackground,
  drawCircle,
  drawRect,
  drawRing,
  drawText,
  fillPath,
  mirrorParts,
  repeatPart,
  repeatRadially,
  rotateParts,
  selectColor,
  strokePath,
  transformParts,
} from "./svg";
import { drawArchesAtDusk, drawGardenLights, drawLakePalace, drawMandap } from "./venueScenes";

/** A bordered print of `scene`, 500 wide, centred on the origin. */
function drawPrint(scene: string[]): string {
  return [
    blurParts(14, drawRect(-250, -236, 500, 500, "#00000077")),
    drawRect(-250, -250, 500, 500, "#FFFAF0", 8),
    `<svg x="-230" y="-230" width="460" height="460" viewBox="0 0 900 900">${scene.join("")}</svg>`,
  ].join("");
}

export function drawPresets(): string[] {
  const print = drawPrint(drawArchesAtDusk());
  return [
    drawBackground(createVerticalGradient("#3D1F33", "#14101F")),
    transformParts(240, 380, 0.7, rotateParts(-12, `<g style="filter: grayscale(1)">${print}</g>`)),
    transformParts(660, 380, 0.7, rotateParts(12, `<g style="filter: hue-rotate(190deg)">${print}</g>`)),
    transformParts(450, 360, 0.88, print),
    repeatPart(3, (index) => {
      const y = 660 + index * 58;
      const value = 180 + 280 * computeNoise(index + 2);
      return (
        drawRect(190, y, 520, 10, "#ffffff33", 5) +
        drawRect(190, y, value, 10, selectColor([GOLD, "#F76B8A", "#5CD0D6"], index), 5) +
        drawCircle(190 + value, y + 5, 17, "#FFFAF0")
      );
    }),
  ];
}

export function drawLut(): string[] {
  const scene = drawLakePalace().join("");
  return [
    scene,
    `<svg width="450" height="900"><g style="filter: saturate(0.15) contrast(0.6)">${scene}</g></svg>`,
    drawRect(447, 0, 6, 900, "#FFFFFF"),
    drawCircle(450, 450, 44, "#FFFFFF"),
    strokePath("M438 434L422 450L438 466M462 434L478 450L462 466", "#12306B", 7),
    repeatPart(5, (index) =>
      drawRect(
        210 + index * 98,
        730,
        88,
        64,
        selectColor(["#12204A", "#2F8494", "#F7D9B0", "#F29A3D", "#A8402F"], index),
        12,
      ),
    ),
  ];
}

export function drawAlbum(): string[] {
  return drawProductScene(
    "#2F6B58",
    "#12332B",
    230,
    rotateParts(
      -5,
      drawRect(-400, -222, 800, 444, "#6B1428", 14),
      mirrorParts(
        drawRect(
          0,
          -206,
          384,
          412,
          createHorizontalGradient("#D9CCB4", "#FFFAF0", "#FFFAF0", "#FFFAF0", "#F7EEDC"),
          4,
        ),
      ),
      transformParts(-196, 0, 0.66, drawPrint(drawMandap())),
      transformParts(196, 0, 0.66, drawPrint(drawGardenLights())),
      fillPath("M-12 204H12V300L0 286L-12 300Z", GOLD),
    ),
  );
}

function drawLogo(background: string, ...parts: string[]): string[] {
  return [drawBackground(background), transformParts(450, 450, 1, ...parts)];
}

export function drawQuatrefoilLogo(): string[] {
  const drawLobe = (radius: number, fill: string): string =>
    repeatRadially(4, drawCircle(0, 130, radius, fill));
  return drawLogo(
    "#5E1428",
    drawLobe(150, GOLD),
    drawLobe(126, "#5E1428"),
    repeatRadially(4, drawCircle(0, 190, 18, GOLD)),
    drawRing(0, 0, 100, "#FFF3D6", 26),
    drawCircle(0, 0, 46, GOLD),
  );
}

export function drawSunLogo(): string[] {
  return drawLogo(
    "#14264F",
    repeatRadially(12, fillPath(createPetalPath(150, 280, 28), GOLD)),
    drawRing(0, 0, 112, "#FFF3D6", 20),
    fillPath("M-32-54L60 0L-32 54Z", "#FFF3D6"),
  );
}

export function drawLotusLogo(): string[] {
  const drawPetal = (angle: number, fill: string): string =>
    rotateParts(angle, fillPath("M0 0Q-140-180 0-360Q140-180 0 0", fill));
  return drawLogo(
    "#FBEFDD",
    transformParts(
      0,
      160,
      0.92,
      mirrorParts(drawPetal(68, "#F2A65C"), drawPetal(34, "#E0625C")),
      drawPetal(0, "#9E1F45"),
    ),
  );
}

export function drawViewfinderLogo(): string[] {
  return drawLogo(
    "#0F4A45",
    repeatRadially(4, strokePath("M-210-110V-210H-110", "#FFF3D6", 26)),
    drawRing(-52, 0, 88, GOLD, 24),
    drawRing(52, 0, 88, "#FFF3D6", 24),
  );
}

export function drawSpecimenCard(): string[] {
  return drawProductScene(
    "#D9D2C4",
    "#A89E8A",
    236,
    drawRect(-370, -230, 740, 460, "#FAFAF5", 28),
    drawRect(-340, -200, 680, 80, "#4A5A8A", 14),
    drawText(-312, -146, 38, "#FFFFFF", "SAMPLE CARD"),
    drawRect(-340, -90, 200, 240, "#DDE1EB", 14),
    drawCircle(-240, 0, 46, "#9AA3BA"),
    fillPath("M-320 150Q-320 60-240 60Q-160 60-160 150Z", "#9AA3BA"),
    drawText(-110, -52, 32, "#33384A", "Name: Test Person"),
    drawText(-110, 0, 32, "#33384A", "Number: 0000 0000"),
    drawText(-340, 200, 26, "#6B7085", "Demo data. Not a real document."),
    rotateParts(-10, drawText(-130, 130, 80, "#D9382Ecc", "SPECIMEN")),
  );
}
