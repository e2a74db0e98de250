import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type KhataRoutes = {
  Khata: { kind?: "client" | "crew" } | undefined;
  KhataClient: { clientId: string };
  ClientForm: { clientId?: string; kind?: "client" | "crew" } | undefined;
  LedgerEntryForm: {
    clientId: string;
    type: "charge" | "received";
    /** The entry to correct. */
    entryId?: string;
    /** The rejected operation to edit. */
    operationId?: string;
    projectId?: string;
  };
  SyncIssues: undefined;
};

export const khataScreens: ScreenRegistry<KhataRoutes> = {
  Khata: { load: () => require("@/screens/khata/KhataScreen"), path: "khata" },
  KhataClient: { load: () => require("@/screens/khata/KhataClientScreen"), path: "khata/:clientId" },
  ClientForm: { load: () => require("@/screens/khata/ClientFormScreen"), isForm: true },
  LedgerEntryForm: { load: () => require("@/screens/khata/LedgerEntryFormScreen"), isForm: true },
  SyncIssues: { load: () => require("@/screens/sync/SyncIssuesScreen") },
};
