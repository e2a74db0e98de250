import type { ComponentType } from "react";

export interface ScreenDefinition {
  /** Calls `require`, so the screen's module is evaluated when it first opens. */
  load: () => { default: ComponentType };
  /** A form slides up from the bottom. */
  isForm?: boolean;
  /** The deep link, such as `jobs/:jobId`. */
  path?: string;
}

export type ScreenRegistry<Routes> = Record<keyof Routes, ScreenDefinition>;
