// SVG markup builders. Every picture is drawn on a square canvas of CANVAS_SIZE.

export const CANVAS_SIZE = 900;

/** Markup of the gradients requested so far, by id. `createDocument` embeds them. */
const gradients = new Map<string, string>();

function registerGradient(tag: string, attributes: string, colors: string[]): string {
  const id = `${tag}${attributes}${colors.join("x")}`.replace(/\W/g, "");
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  gradients.set(id, `<${tag} id="${id}" ${attributes}>${stops.join("")}</${tag}>`);
  return `url(#${id})`;
}

export function createVerticalGradient(...colors: string[]): string {
  return registerGradient("linearGradient", 'x2="0" y2="1"', colors);
}

export function createHorizontalGradient(...colors: string[]): string {
  return registerGradient("linearGradient", "", colors);
}

export function createRadialGradient(...colors: string[]): string {
  return registerGradient("radialGradient", "", colors);
}

export function createDocument(parts: string[]): string {
  const definitions = [...gradients.values()].join("");
  return `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}"><defs>${definitions}</defs>${parts.join("")}</svg>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawRing(
  x: number,
  y: number,
  radius: number,
  color: string,
  width: number,
  dashes = "",
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function strokePath(path: string, color: string, width: number, dashes = ""): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(x: number, y: number, size: number, fill: string, text: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="sans-serif" font-weight="700" fill="${fill}">${text}</text>`;
}

export function drawBackground(fill: string): string {
  return drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, fill);
}

/** `color` must have six hexadecimal digits: the function appends the alpha digits. */
export function drawGlow(x: number, y: number, radius: number, color: string): string {
  return drawCircle(
    x,
    y,
    radius,
    createRadialGradient(`${color}cc`, `${color}55`, `${color}18`, `${color}00`),
  );
}

export function transformParts(x: number, y: number, scale: number, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join("")}</g>`;
}

export function rotateParts(degrees: number, ...parts: string[]): string {
  return `<g transform="rotate(${degrees})">${parts.join("")}</g>`;
}

export function blurParts(radius: number, ...parts: string[]): string {
  return `<g style="filter: blur(${radius}px)">${parts.join("")}</g>`;
}

/** Draws `parts` and their mirror image across x = 0. */
export function mirrorParts(...parts: string[]): string {
  return `${parts.join("")}<g transform="scale(-1 1)">${parts.join("")}</g>`;
}

export function repeatPart(count: number, drawPart: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawPart(index)).join("");
}

export function repeatRadially(count: number, ...parts: string[]): string {
  return repeatPart(count, (index) => rotateParts((360 * index) / count, ...parts));
}

/** A deterministic value in [0, 1), so that a rebuild gives the same pictures. */
export function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1 + 3.7) * 43758.5453) % 1;
}

export function selectColor(colors: string[], index: number): string {
  return colors[index % colors.length] ?? "none";
}
