import type { ComponentType } from "react";

import type { LayoutDirection } from "@/constants/languages";

export type Unsubscribe = () => void;
export type HttpHeaders = Record<string, string>;
export type SqlValue = string | number | null;

/** The part of expo-sqlite's async interface that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface StoredSession {
  token: string;
  user: unknown;
}

export interface SessionStorage {
  /** Rejects when the secure store cannot be read, as after a device restore. */
  read(): Promise<StoredSession | null>;
  write(session: StoredSession): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A downsized JPEG in storage that survives a restart. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type ImageSource = "camera" | "gallery";

export interface ImageService {
  /** Resolves to an empty list when the user cancels. */
  pick(source: ImageSource, maxCount: number): Promise<LocalImage[] | "denied">;
  saveToGallery(fileUri: string): Promise<"saved" | "denied">;
}

export interface UploadRequest {
  url: string;
  fileUri: string;
  mimeType: string;
  headers: HttpHeaders;
  /** Sends multipart with the file in the `file` part. Without it, the file is the request body. */
  formFields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
}

export interface FileService {
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Resolves to the URI of a cache file. Rejects on a status other than 2xx. */
  download(url: string, fileName: string, headers: HttpHeaders): Promise<string>;
  pickDocument(): Promise<PickedDocument | null>;
  readBase64(fileUri: string): Promise<string>;
  /** Reads a bundled asset, given the result of `require`. */
  readAssetBase64(assetModule: number): Promise<string>;
  remove(fileUri: string): Promise<void>;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(fileUri: string, mimeType: string): Promise<void>;
  /** Renders `html` to an A4 PDF named `fileName` and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  /** Asks for the permission if needed. Rejects when the device has no position. */
  getPosition(): Promise<Coordinates | "denied">;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  data: Record<string, unknown>;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces everything that is scheduled. `channelName` is the label in Android's settings. */
  replaceScheduled(notifications: LocalNotification[], channelName: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
}

export interface SystemService {
  getLocale(): { language: string | null; country: string | null; timeZone: string | null };
  /** Reloads the app when `direction` differs from the current one. */
  applyLayoutDirection(direction: LayoutDirection): Promise<void>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(kind: "tick" | "success"): void;
  hideSplash(): void;
  /** URL prefixes that open the app. An empty list turns deep links off. */
  linkPrefixes: string[];
}

export interface SignaturePadProps {
  onStrokeStart: () => void;
  onStrokeEnd: () => void;
  /** Receives the whole drawing as a PNG data URL after each stroke. */
  onChange: (dataUrl: string) => void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  fetch: (request: Request) => Promise<Response>;
  createSocket(url: string, protocols: string[]): WebSocket;
  createId(): string;
  openDatabase(name: string): Promise<Database>;
  deleteDatabase(name: string): Promise<void>;
  session: SessionStorage;
  keyValue: KeyValueStorage;
  images: ImageService;
  files: FileService;
  share: ShareService;
  location: LocationService;
  notifications: NotificationService;
  system: SystemService;
  /** Fills its parent and draws in dark ink. Remounting clears it. */
  SignaturePad: ComponentType<SignaturePadProps>;
}
