// Writes the demo pictures to server/dev/pictures/. Usage: npx tsx scripts/pictures/renderPictures.ts
import * as details from "./detailScenes";
import * as gear from "./gear";
import * as graphics from "./graphics";
import { renderSvgFiles } from "./renderSvgFiles";
import { CANVAS_SIZE, createDocument } from "./svg";
import * as venues from "./venueScenes";

const pictures: Record<string, () => string[]> = {
  "wedding-01": venues.drawArchesAtDusk,
  "wedding-02": venues.drawGardenLights,
  "wedding-03": details.drawMarigoldGarlands,
  "wedding-04": details.drawMehndiMandala,
  "wedding-05": venues.drawMandap,
  "wedding-06": details.drawDiyas,
  "wedding-07": venues.drawLakePalace,
  "wedding-08": venues.drawFireworks,
  "wedding-09": details.drawBangles,
  "wedding-10": details.drawRingsOnPetals,
  "wedding-11": venues.drawLanterns,
  "wedding-12": details.drawDhol,
  "gear-camera": gear.drawCamera,
  "gear-lens": gear.drawLens,
  "gear-zoom-lens": gear.drawZoomLens,
  "gear-light": gear.drawLight,
  "gear-drone": gear.drawDrone,
  "gear-gimbal": gear.drawGimbal,
  "gear-microphone": gear.drawMicrophone,
  "gear-tripod": gear.drawTripod,
  "digital-presets": graphics.drawPresets,
  "digital-lut": graphics.drawLut,
  "digital-album": graphics.drawAlbum,
  "logo-01": graphics.drawQuatrefoilLogo,
  "logo-02": graphics.drawSunLogo,
  "logo-03": graphics.drawLotusLogo,
  "logo-04": graphics.drawViewfinderLogo,
  document: graphics.drawSpecimenCard,
};

void renderSvgFiles(
  Object.entries(pictures).map(([name, drawPicture]) => ({
    markup: createDocument(drawPicture()),
    outputPath: `server/dev/pictures/${name}.jpg`,
    size: CANVAS_SIZE,
  })),
);
