import { AppState } from "react-native";

import type { Schemas } from "@/api/types";
import { getApiUrl, getServices } from "@/services/registry";
import type { Unsubscribe } from "@/services/types";
import { endSession } from "@/stores/auth";
import { computeBackoffMs } from "@/utils/backoff";

export type ServerEvent = Schemas["ServerEvent"];
export type ClientEvent = Schemas["ClientEvent"];
type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

const SUBPROTOCOL = "lamha";
const SESSION_ENDED_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

const listeners = new Set<(event: ServerEvent) => void>();
let token: string | null = null;
let socket: WebSocket | null = null;
let isReady = false;
let failureCount = 0;
/** The one pending step: the next heartbeat, the timeout for a response, or the next attempt. */
let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps the device's one socket open until the returned function is called. */
export function startSocket(sessionToken: string): Unsubscribe {
  token = sessionToken;
  failureCount = 0;
  connect();
  // The server pushes only to a user without a socket, and a suspended app would leave its own half open.
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "background") disconnect();
  });
  return () => {
    appState.remove();
    token = null;
    disconnect();
  };
}

/** Call when the network or the app returns: tests an open socket, or skips the backoff delay. */
export function checkSocket(): void {
  if (isReady) sendHeartbeat();
  else connect();
}

/** `ready` arrives after every connection. Events may have been missed before it, so catch up then. */
export function subscribeToEvent<Type extends ServerEvent["type"]>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): Unsubscribe {
  const filterEvent = (event: ServerEvent): void => {
    if (event.type === type) listener(event as EventOfType<Type>);
  };
  listeners.add(filterEvent);
  return () => void listeners.delete(filterEvent);
}

export function isSocketReady(): boolean {
  return isReady;
}

/** Returns false, and queues nothing, while the socket is not ready. */
export function sendEvent(event: ClientEvent): boolean {
  if (!socket || !isReady) return false;
  socket.send(JSON.stringify(event));
  return true;
}

function connect(): void {
  disconnect();
  if (token === null) return;
  const url = `${getApiUrl().replace(/^http/, "ws")}/socket`;
  socket = getServices().createSocket(url, [SUBPROTOCOL, token]);
  socket.onmessage = (message) => handleEvent(JSON.parse(message.data));
  socket.onclose = ({ code }) => {
    if (code === SESSION_ENDED_CLOSE_CODE) void endSession();
    else scheduleReconnect();
  };
  setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
}

function disconnect(): void {
  clearTimeout(timer);
  isReady = false;
  if (!socket) return;
  socket.onmessage = null;
  socket.onclose = null;
  socket.close();
  socket = null;
}

function scheduleReconnect(): void {
  disconnect();
  setTimer(connect, computeBackoffMs(failureCount++));
}

function sendHeartbeat(): void {
  setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  sendEvent({ type: "ping" });
}

function handleEvent(event: ServerEvent): void {
  if (event.type === "ready" || event.type === "pong") {
    isReady = true;
    failureCount = 0;
    setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }
  listeners.forEach((listener) => listener(event));
}

function setTimer(callback: () => void, delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(callback, delayMs);
}
