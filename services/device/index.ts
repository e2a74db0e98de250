import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { deviceFiles } from "@/services/device/files";
import { deviceImages } from "@/services/device/images";
import { deviceLocation } from "@/services/device/location";
import { deviceNotifications } from "@/services/device/notifications";
import { deviceShare } from "@/services/device/share";
import { DeviceSignaturePad } from "@/services/device/SignaturePad";
import { deviceKeyValue, deviceSession } from "@/services/device/storage";
import { deviceSystem } from "@/services/device/system";
import type { Services } from "@/services/types";

export const deviceServices: Services = {
  fetch: (request) => fetch(request),
  createSocket: (url, protocols) => new WebSocket(url, protocols),
  createId: randomUUID,
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
  session: deviceSession,
  keyValue: deviceKeyValue,
  images: deviceImages,
  files: deviceFiles,
  share: deviceShare,
  location: deviceLocation,
  notifications: deviceNotifications,
  system: deviceSystem,
  SignaturePad: DeviceSignaturePad,
};
