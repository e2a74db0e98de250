// Writes assets/*.png from assets/source/*.svg. Usage: npx tsx scripts/pictures/renderIcons.ts
import { readFileSync } from "node:fs";

import { renderSvgFiles } from "./renderSvgFiles";

const iconSizes = { icon: 1024, "adaptive-icon": 1024, splash: 800, "notification-icon": 96 };

void renderSvgFiles(
  Object.entries(iconSizes).map(([name, size]) => ({
    markup: readFileSync(`assets/source/${name}.svg`, "utf8"),
    outputPath: `assets/${name}.png`,
    size,
  })),
);
