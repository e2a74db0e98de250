import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { browserFiles } from "@/dev/browser/files";
import { browserImages } from "@/dev/browser/images";
import { browserShare } from "@/dev/browser/share";
import { BrowserSignaturePad } from "@/dev/browser/SignaturePad";
import type { KeyValueStorage, LocationService, Services, SystemService } from "@/services/types";

const keyValue: KeyValueStorage = {
  read: async (key) => localStorage.getItem(`lamha.${key}`),
  write: async (key, value) => localStorage.setItem(`lamha.${key}`, value),
  remove: async (key) => localStorage.removeItem(`lamha.${key}`),
};

const location: LocationService = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "prompt" ? "undetermined" : state;
  },
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve("denied") : reject(error)),
      ),
    ),
};

const system: SystemService = {
  getLocale: () => ({
    language: new Intl.Locale(navigator.language).language,
    country: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
  async applyLayoutDirection(direction) {
    document.documentElement.dir = direction;
  },
  subscribeToConnectivity(listener) {
    const subscription = new AbortController();
    const report = (): void => listener(navigator.onLine);
    for (const type of ["online", "offline"]) addEventListener(type, report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
  openSettings: async () => window.alert("On a phone, the system settings open here."),
  async openUrl(url) {
    window.open(url, "_blank", "noopener");
  },
  playHaptic: () => undefined,
  hideSplash: () => undefined,
  linkPrefixes: [],
};

/** Stand-ins for what only a phone has. */
export const browserServices: Services = {
  fetch: (request) => fetch(request),
  createSocket: (url, protocols) => new WebSocket(url, protocols),
  createId: () => crypto.randomUUID(),
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
  session: {
    read: async () => JSON.parse((await keyValue.read("session")) ?? "null"),
    write: (session) => keyValue.write("session", JSON.stringify(session)),
    clear: () => keyValue.remove("session"),
  },
  keyValue,
  images: browserImages,
  files: browserFiles,
  share: browserShare,
  location,
  notifications: {
    getPermission: async () => "granted",
    requestPermission: async () => "granted",
    replaceScheduled: async () => undefined,
    subscribeToTaps: () => () => undefined,
  },
  system,
  SignaturePad: BrowserSignaturePad,
};
