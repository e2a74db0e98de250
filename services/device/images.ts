import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";

import type { ImageService, LocalImage } from "@/services/types";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.82;

/** Re-encodes any format that the device reads, such as HEIC, as a downsized JPEG. */
async function encodeAsJpeg(asset: ImagePicker.ImagePickerAsset): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
    context.resize(asset.width >= asset.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();

  // The system may empty the cache directory while a draft still refers to the image.
  const file = new File(uri);
  await file.move(Paths.document);
  return { uri: file.uri, width, height };
}

export const deviceImages: ImageService = {
  async pick(source, maxCount) {
    // The system's gallery picker needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
    const result =
      source === "camera"
        ? await ImagePicker.launchCameraAsync({ mediaTypes: "images" })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: "images",
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });

    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    const images: LocalImage[] = [];
    for (const asset of (result.assets ?? []).slice(0, maxCount)) images.push(await encodeAsJpeg(asset));
    return images;
  },

  async saveToGallery(fileUri) {
    const isWriteOnly = true;
    if (!(await MediaLibrary.requestPermissionsAsync(isWriteOnly)).granted) return "denied";
    await MediaLibrary.Asset.create(fileUri);
    return "saved";
  },
};
