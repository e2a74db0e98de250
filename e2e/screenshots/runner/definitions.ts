import type { Language } from "@/constants/languages";
import type { RouteName, RouteParams } from "@/dev/testing/routeState";
import type { DemoKey } from "@/e2e/support/api";
import type { Phone } from "@/e2e/support/phone";
import type { Session } from "@/stores/auth";

export const VARIANTS = [
  { language: "en", theme: "light" },
  { language: "ur", theme: "light" },
  { language: "hi", theme: "dark" },
] as const;

export const STATES = ["loading", "error", "offline"] as const;

export type Variant = (typeof VARIANTS)[number];
export type State = (typeof STATES)[number];
export type CaptureContext = Phone & { language: Language };

/** A value, or a function that finds or creates it. The function runs once per variant. */
type Resolvable<Value> = Value | ((context: CaptureContext) => Promise<Value>);

interface CommonDefinition {
  /** The file name, unique within the feature. */
  name: string;
  /** A demo account, a function that creates an account for each variant, or null for nobody. */
  account: DemoKey | (() => Promise<Session>) | null;
  /** Runs after the screen has loaded, to open a sheet or fill a form. */
  steps?: (context: CaptureContext) => Promise<void>;
  /** A taller viewport, to show the whole of a long screen. */
  height?: number;
}

type RouteDefinition = {
  [Name in RouteName]: { route: Name; params?: Resolvable<RouteParams[Name]> };
}[RouteName];

interface PageDefinition {
  /** The address of a server page, absolute or relative to the server. The whole page is captured. */
  url: Resolvable<string>;
}

/** Each file in e2e/screenshots/ exports a list of these as `screenshots`. */
export type ScreenshotDefinition = CommonDefinition & (RouteDefinition | PageDefinition);
