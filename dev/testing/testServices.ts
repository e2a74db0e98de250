import { randomUUID } from "node:crypto";
import type { Database, KeyValueStorage, Services, SessionStorage, StoredSession } from "@/services/types";
import { TestApi } from "./testApi";
import { createTestDatabase } from "./testDatabase";
import { TestSignaturePad } from "./TestSignaturePad";

export const TEST_API_URL = "http://api.test";

type DeviceServiceName = "images" | "files" | "share" | "location" | "notifications" | "system";

/** Every device function is a Jest mock: read its calls, or replace its result. */
export type TestServices = Omit<Services, DeviceServiceName> &
  jest.MockedObjectDeep<Pick<Services, DeviceServiceName>> & {
    /** Reports a change of connectivity. While offline, every request fails without a response. */
    setIsOnline(isOnline: boolean): void;
  };

function createSessionStorage(): SessionStorage {
  let storedSession: StoredSession | null = null;
  return {
    read: async () => storedSession,
    write: async (session) => void (storedSession = session),
    clear: async () => void (storedSession = null),
  };
}

function createKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function createUnconnectedSocket(): WebSocket {
  const socket = Object.assign(new EventTarget(), { readyState: 0, send: jest.fn(), close: jest.fn() });
  return socket as unknown as WebSocket;
}

/** Services of a phone that grants every permission and whose user cancels every picker. */
export function createTestServices(api: TestApi = new TestApi()): TestServices {
  const databases = new Map<string, Database>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const deviceServices: Pick<Services, DeviceServiceName> = {
    images: { pick: jest.fn(async () => []), saveToGallery: jest.fn(async () => "saved") },
    files: {
      upload: jest.fn(async () => ({ status: 503, body: "" })),
      download: jest.fn(async (_url, fileName) => `file:///cache/${fileName}`),
      pickDocument: jest.fn(async () => null),
      readBase64: jest.fn(async () => ""),
      readAssetBase64: jest.fn(async () => ""),
      remove: jest.fn(async () => undefined),
    },
    share: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      sharePdf: jest.fn(async () => undefined),
    },
    location: {
      getPermission: jest.fn(async () => "granted"),
      getPosition: jest.fn(async () => ({ lat: 31.55, lng: 74.34 })),
    },
    notifications: {
      getPermission: jest.fn(async () => "granted"),
      requestPermission: jest.fn(async () => "granted"),
      replaceScheduled: jest.fn(async () => undefined),
      subscribeToTaps: jest.fn(() => () => undefined),
    },
    system: {
      getLocale: jest.fn(() => ({ language: "en", country: "PK", timeZone: "Asia/Karachi" })),
      applyLayoutDirection: jest.fn(async () => undefined),
      subscribeToConnectivity: jest.fn((listener) => {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      }),
      openSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
      playHaptic: jest.fn(),
      hideSplash: jest.fn(),
      linkPrefixes: [],
    },
  };

  return {
    ...jest.mocked(deviceServices),
    fetch: (request) =>
      isOnline ? api.fetch(request) : Promise.reject(new TypeError("Network request failed")),
    createSocket: createUnconnectedSocket,
    createId: randomUUID,
    async openDatabase(name) {
      const database = databases.get(name) ?? createTestDatabase();
      databases.set(name, database);
      return database;
    },
    deleteDatabase: async (name) => void databases.delete(name),
    session: createSessionStorage(),
    keyValue: createKeyValueStorage(),
    SignaturePad: TestSignaturePad,
    setIsOnline(value) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
  };
}
