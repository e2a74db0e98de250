import type {
  EntityDefinition,
  EntityName,
  WritableEntityDefinition,
  WritableEntityName,
} from "@/sync/types";
import { booking } from "@/sync/entities/booking";
import { callSheet } from "@/sync/entities/callSheet";
import { checklist } from "@/sync/entities/checklist";
import { checklistItem } from "@/sync/entities/checklistItem";
import { client } from "@/sync/entities/client";
import { deliverable } from "@/sync/entities/deliverable";
import { ledgerEntry } from "@/sync/entities/ledgerEntry";
import { project } from "@/sync/entities/project";
import { quotation } from "@/sync/entities/quotation";
import { reminder } from "@/sync/entities/reminder";

export const WRITABLE_ENTITIES: {
  [Entity in WritableEntityName]: WritableEntityDefinition<Entity>;
} = { client, ledgerEntry, checklistItem, quotation };

export const ENTITIES: Record<EntityName, EntityDefinition> = {
  ...WRITABLE_ENTITIES,
  booking,
  project,
  callSheet,
  checklist,
  deliverable,
  reminder,
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];
