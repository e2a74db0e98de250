import {
  ARCH_PATH,
  drawBokeh,
  drawCouple,
  drawDiya,
  drawGarland,
  drawMandala,
  drawRosePetals,
  GOLD,
} from "./motifs";
import {
  blurParts,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRing,
  fillPath,
  repeatPart,
  repeatRadially,
  rotateParts,
  selectColor,
  strokePath,
  transformParts,
} from "./svg";

export function drawMarigoldGarlands(): string[] {
  return [
    drawBackground(createVerticalGradient("#7A0F45", "#D12A6B")),
    transformParts(450, 210, 1.9, fillPath(ARCH_PATH, createVerticalGradient("#F76B8A", "#FFD9A8"))),
    blurParts(
      1.5,
      repeatPart(11, (index) =>
        drawGarland(30 + index * 84, 0, 4 + Math.round(Math.abs(index - 5) ** 1.6), 27),
      ),
    ),
    transformParts(425, 880, 1.45, drawCouple("#12664A", "#FFF6E2", "#A8683F", GOLD)),
  ];
}

export function drawMehndiMandala(): string[] {
  const mandala = drawMandala("#5E1F0F", "#F2C48D", "#B5481C");
  return [
    drawBackground(createRadialGradient("#F7D4A3", "#F2C48D", "#D99558")),
    transformParts(450, 450, 1.4, blurParts(0.5, mandala)),
  ];
}

export function drawDiyas(): string[] {
  return [
    drawBackground(createVerticalGradient("#14060F", "#4A1024", "#24081A")),
    drawBokeh(30, ["#FFB347", "#FF6B4A"], 420),
    `<g transform="translate(450 660) scale(1.25 0.48)">${drawMandala("#D98A2B", "#5E1230", "#1F7A6B")}</g>`,
    blurParts(4, transformParts(170, 450, 0.7, drawDiya()), transformParts(740, 440, 0.65, drawDiya())),
    transformParts(450, 540, 1.65, drawDiya()),
    transformParts(120, 740, 0.85, drawDiya()),
    transformParts(780, 750, 0.85, drawDiya()),
  ];
}

export function drawBangles(): string[] {
  const colors = ["#E8B23A", "#C4173D", "#C4173D", "#F7E7C4", "#E8B23A", "#0F7A58", "#0F7A58"];
  const drawStack = (count: number): string =>
    blurParts(16, drawEllipse(20, 40, 200, 70, "#000000aa")) +
    repeatPart(count, (index) => {
      const y = -index * 22;
      const color = selectColor(colors, index);
      const path = `M-160 ${y}a160 58 0 1 0 320 0a160 58 0 1 0-320 0`;
      return [
        strokePath(path, createHorizontalGradient("#2A1208", "#4A2410", "#2A1208"), 24),
        strokePath(path, color, 20),
        strokePath(path, createHorizontalGradient("#00000066", "#ffffff55", "#00000000", "#00000077"), 20),
        color === colors[0] ? strokePath(path, "#FFF8DC", 9, "0 22") : "",
      ].join("");
    });
  return [
    drawBackground(createVerticalGradient("#1E0F3D", "#5A2A7A", "#2E1450")),
    drawBokeh(26, ["#FFC65A", "#E58AD6"], 520),
    drawGlow(450, 430, 480, "#D97AC0"),
    transformParts(660, 600, 0.9, drawStack(8)),
    transformParts(340, 660, 1.15, drawStack(15)),
    drawRosePetals(9, 780, 100),
  ];
}

export function drawRingsOnPetals(): string[] {
  const gold = createVerticalGradient("#FFF0B0", "#D99A26", "#FFE08A", "#A86A12");
  return [
    drawBackground(createRadialGradient("#FFE9E0", "#F7BDB8", "#E0808E")),
    blurParts(2, transformParts(-300, -300, 1.7, drawRosePetals(420, 0, 900))),
    blurParts(18, drawCircle(462, 474, 300, "#5E0F24aa")),
    drawCircle(450, 450, 300, gold),
    drawCircle(450, 450, 270, createRadialGradient("#FFFBF2", "#FFF3E4", "#F0D2B4")),
    transformParts(450, 450, 1, repeatRadially(44, drawCircle(0, 285, 7, "#FFF8DC"))),
    blurParts(7, drawRing(388, 478, 98, "#7A451466", 26), drawRing(536, 488, 84, "#7A451466", 20)),
    drawRing(380, 464, 98, gold, 28),
    drawRing(528, 474, 84, gold, 20),
    transformParts(
      562,
      380,
      1,
      rotateParts(
        20,
        fillPath("M-24-34H24L42-12L0 26L-42-12Z", createVerticalGradient("#F0506E", "#8A0F2E")),
        strokePath("M-42-12H42M-12-34L-18-12L0 26L18-12L12-34", "#FFD6DC", 2),
      ),
    ),
  ];
}

export function drawDhol(): string[] {
  const colors = ["#D12A6B", "#12806B", "#FFF3D6", "#5A2A8A"];
  const shell = "M-250-135Q0-215 250-135V135Q0 215-250 135Z";
  return [
    drawBackground(createRadialGradient("#FFE07A", "#FFC23D", "#F28A1E")),
    transformParts(450, 480, 1, repeatRadially(18, fillPath("M0 0L-60-700H60Z", "#ffffff22"))),
    repeatPart(10, (index) =>
      transformParts(
        45 + index * 90,
        100 - (index - 4.5) ** 2 * 5,
        1,
        rotateParts((4.5 - index) * 6, fillPath("M-45 0H45L0 90Z", selectColor(colors, index))),
      ),
    ),
    blurParts(18, drawEllipse(450, 770, 290, 30, "#8A3410aa")),
    transformParts(
      450,
      480,
      1,
      rotateParts(
        -12,
        strokePath("M-200-230L90-290M-60-300L220-220", "#5E2410", 13),
        drawEllipse(-250, 0, 44, 142, "#3D160A"),
        fillPath(shell, createVerticalGradient("#8A1A1E", "#E0483A", "#A8201F", "#4A0C12")),
        strokePath("M-40-170Q-80 0-40 170M20-172Q-20 0 20 172", GOLD, 12),
        strokePath("M-256-124L230-100L-272-62L214-34L-278 0L214 34L-272 62L230 100L-256 124", "#FFF0CC", 6),
        drawEllipse(250, 0, 60, 146, "#3D160A"),
        drawEllipse(254, 0, 47, 130, createRadialGradient("#FFF6E0", "#E5C48F")),
        drawEllipse(256, 0, 18, 52, "#5E3420"),
        repeatPart(7, (index) =>
          transformParts(
            (index - 3) * 66,
            172 - (index - 3) ** 2 * 3.2,
            1,
            rotateParts(
              12,
              fillPath("M0 20L16 84H-16Z", selectColor(colors, index)),
              strokePath("M0 0V20", "#FFF0CC", 4),
              drawCircle(0, 26, 10, "#B9801F"),
            ),
          ),
        ),
      ),
    ),
  ];
}
