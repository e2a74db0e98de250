import {
  ARCH_PATH,
  drawBokeh,
  drawCouple,
  drawCoupleSilhouette,
  drawGarland,
  drawMarigold,
  drawPalace,
  drawStars,
  drawStringLights,
  GOLD,
} from "./motifs";
import {
  blurParts,
  computeNoise,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawBackground,
  drawCircle,
  drawGlow,
  drawRect,
  fillPath,
  mirrorParts,
  repeatPart,
  repeatRadially,
  rotateParts,
  strokePath,
  transformParts,
} from "./svg";

export function drawArchesAtDusk(): string[] {
  const sky = createVerticalGradient("#4A2A6B", "#D9566B", "#FFB067", "#FFE2A0");
  const drawArch = (x: number, y: number, scale: number): string =>
    transformParts(
      x,
      y,
      scale,
      strokePath(ARCH_PATH, "#C9744A", 20),
      strokePath(ARCH_PATH, "#5A1E33", 14),
      fillPath(ARCH_PATH, sky),
    );
  return [
    drawBackground(createVerticalGradient("#2A0F26", "#6A2536")),
    drawArch(20, 250, 1.4),
    drawArch(880, 250, 1.4),
    drawArch(450, 70, 2.3),
    drawGlow(450, 560, 300, "#FFF0B8"),
    drawCircle(450, 540, 120, "#FFF0C2"),
    transformParts(450, 760, 0.58, drawPalace("#D9776B", "#F5A877")),
    drawRect(0, 760, 900, 140, createVerticalGradient("#4A182C", "#1E0A1A")),
    fillPath("M220 760H680L820 900H80Z", createVerticalGradient("#F59A5C99", "#F59A5C00")),
    transformParts(435, 775, 1.05, drawCoupleSilhouette("#2A0F26")),
  ];
}

export function drawGardenLights(): string[] {
  return [
    drawBackground(createVerticalGradient("#071C22", "#0F4A45", "#3D8A6A")),
    drawBokeh(36, ["#FFD27A", "#8FE3C0"], 720),
    drawGlow(450, 620, 420, "#FFD98A"),
    repeatPart(12, (index) =>
      drawCircle(index * 82, 800 - Math.abs(index - 5.5) * 22, 70 + 30 * computeNoise(index), "#0C3630"),
    ),
    drawRect(0, 770, 900, 130, createVerticalGradient("#0C3630", "#051614")),
    drawStringLights(40, 150, 90, 10),
    drawStringLights(250, 60, 110, 11),
    drawStringLights(240, 300, 90, 12),
    transformParts(430, 800, 1.15, drawCouple("#B3203F", "#F4E6C8", "#B9784C", GOLD)),
  ];
}

export function drawMandap(): string[] {
  const drape = createHorizontalGradient("#FFF1E0", "#F4A9A8", "#FFE3D6", "#E8808E");
  return [
    drawBackground(createVerticalGradient("#5FA8C4", "#F8D9C4", "#F7B58E")),
    drawGlow(450, 560, 420, "#FFFBE6"),
    fillPath("M0 640Q140 560 300 640T620 630T900 600V900H0Z", "#C9958F"),
    drawRect(0, 720, 900, 180, createVerticalGradient("#5E8A56", "#27523A")),
    drawRect(110, 720, 680, 34, "#FBEBD5"),
    drawRect(70, 754, 760, 34, "#E5C7A5"),
    fillPath("M350 720H550L640 900H260Z", createVerticalGradient("#C22648", "#8A1230")),
    transformParts(
      450,
      0,
      1,
      mirrorParts(
        drawRect(266, 270, 30, 452, createHorizontalGradient("#FFE08A", "#B9801F")),
        fillPath("M40 270Q120 450 262 510Q236 620 240 720H300L296 270Z", drape),
        drawGarland(322, 290, 10, 16),
        drawMarigold(272, 512, 28, 0),
      ),
      fillPath(
        "M-340 272Q-170 230-120 170Q-80 110 0 92Q80 110 120 170Q170 230 340 272Z",
        createHorizontalGradient("#8A1230", "#E0425E", "#8A1230"),
      ),
      strokePath("M0 96V54M0 96Q-60 170-110 270M0 96Q60 170 110 270", GOLD, 6),
    ),
    repeatPart(21, (index) => drawMarigold(120 + index * 33, 276, 21, index)),
    transformParts(434, 730, 0.95, drawCouple("#A8173A", "#FFF6E2", "#A8683F", GOLD)),
  ];
}

export function drawLakePalace(): string[] {
  const palace = drawPalace(
    createVerticalGradient("#FFF1D6", "#F2BE8A"),
    createVerticalGradient("#7A3F4A", "#F29A3D"),
  );
  return [
    drawBackground(createVerticalGradient("#12306B", "#4F7CC0", "#FFC9A0", "#FFC9A0")),
    drawStars(30, 240),
    drawGlow(730, 150, 150, "#DDE8FF"),
    drawCircle(730, 150, 40, "#FFF8E6"),
    fillPath("M0 470Q120 370 260 470T560 450T900 420V620H0Z", "#6E76AD"),
    drawRect(0, 590, 900, 310, createVerticalGradient("#4A74AD", "#0C2150")),
    transformParts(
      450,
      590,
      1,
      palace,
      blurParts(4, `<g transform="scale(1 -0.7)" opacity="0.5">${palace}</g>`),
    ),
    drawRect(50, 580, 800, 14, "#C98E68", 4),
    repeatPart(36, (index) =>
      drawRect(
        900 * computeNoise(index) - 60,
        610 + index * 8,
        60 + 120 * computeNoise(index + 7),
        3,
        index % 3 ? "#27498A99" : "#FFE0B088",
        2,
      ),
    ),
  ];
}

export function drawFireworks(): string[] {
  const drawBurst = (x: number, y: number, scale: number, color: string): string =>
    transformParts(
      x,
      y,
      scale,
      drawGlow(0, 0, 170, color),
      repeatRadially(
        20,
        fillPath("M0-24L3-122Q0-130-3-122Z", color),
        drawCircle(0, -140, 3, "#FFF6DC"),
        rotateParts(9, fillPath("M0-14L2-84H-2Z", "#FFF6DC")),
      ),
    );
  return [
    drawBackground(createVerticalGradient("#0A0826", "#26124F", "#8A2F6B")),
    drawStars(40, 600),
    drawBurst(440, 290, 1.55, "#FFC24D"),
    drawBurst(140, 420, 0.85, "#FF6FA5"),
    drawBurst(760, 190, 0.8, "#6FE0E0"),
    drawBurst(750, 480, 0.55, "#FF8A5C"),
    drawGlow(450, 820, 460, "#FF8A5C"),
    transformParts(450, 860, 0.85, drawPalace("#140A26", "#FFC65A")),
    drawRect(0, 858, 900, 42, "#140A26"),
  ];
}

export function drawLanterns(): string[] {
  const body = "M-34-70L-72-10L-46 90H46L72-10L34-70Z";
  const drawLantern = (x: number, y: number, scale: number, color: string): string =>
    transformParts(
      x,
      y,
      scale,
      drawGlow(0, 10, 230, color),
      strokePath("M0-900V-130", "#B9852F", 3),
      fillPath(body, createRadialGradient("#FFFBE0", "#FFD873", color)),
      transformParts(0, -46, 0.28, strokePath(ARCH_PATH, "#7A4514", 11)),
      strokePath(`${body}M-72-10H-28M72-10H28`, "#7A4514", 5),
      fillPath(
        "M-44-66Q-44-110 0-136Q44-110 44-66ZM-54 88H54Q30 116 6 120L0 146L-6 120Q-30 116-54 88Z",
        createHorizontalGradient("#7A4514", GOLD, "#7A4514"),
      ),
    );
  return [
    drawBackground(createVerticalGradient("#06222E", "#0D4A5C", "#0A2A3D")),
    drawBokeh(34, ["#FFC65A", "#5CD0D6"]),
    blurParts(
      4,
      drawLantern(290, 150, 0.5, "#FF9E2C"),
      drawLantern(620, 730, 0.55, "#FF9E2C"),
      drawLantern(70, 730, 0.5, "#F2566B"),
      drawLantern(850, 640, 0.45, "#FF9E2C"),
    ),
    drawLantern(170, 440, 1.05, "#F2566B"),
    drawLantern(730, 320, 1.1, "#3DC9A8"),
    drawLantern(450, 480, 1.7, "#FF9E2C"),
  ];
}
