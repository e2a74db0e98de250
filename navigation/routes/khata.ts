import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type KhataRoutes = {
  Khata: { kind?: "client" | "crew" } | undefined;
  KhataClient: { clientId: string };
  ClientForm: { clientId?: string; kind?: "client" | "crew" } | undefined;
  LedgerEntryForm: { clientId: string; type: "charge" | "received"; entryId?: string; projectId?: string };
  SyncIssues: undefined;
};

export const khataScreens: ScreenRegistry<KhataRoutes> = {};
