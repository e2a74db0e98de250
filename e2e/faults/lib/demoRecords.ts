import type { Client } from "pg";
import { type DemoKey, signInDemoAccount } from "@/e2e/support/api";
import { type Operation, OPERATIONS } from "./operations";
import { type FieldValues, sendRequest } from "./requests";

const OTHER_USER = "SELECT id FROM users WHERE email = 'lahore-photographer@example.com'";
const BLOCKED_USER = "SELECT id FROM users WHERE email = 'jaipur-studio@example.com'";
const OWN_PROJECTS = "(SELECT id FROM projects WHERE owner_id = $1)";

/**
 * By route prefix, the demo records of user $1, with a column for each path parameter. The last match wins.
 */
const RECORD_QUERIES: Record<string, string> = {
  "/agreement-templates/": "SELECT * FROM agreement_templates WHERE owner_id = $1",
  "/agreements/": "SELECT * FROM agreements WHERE owner_id = $1 AND status = 'draft'",
  "/applications/":
    "SELECT * FROM applications WHERE status = 'pending' AND job_id IN (SELECT id FROM jobs WHERE studio_id = $1)",
  "/booking-requests/": "SELECT * FROM booking_requests WHERE owner_id = $1 AND status = 'new'",
  "/bookings/":
    "SELECT * FROM bookings WHERE owner_id = $1 AND status = 'confirmed' AND source = 'manual' AND project_id IS NULL",
  "/bookings/{id}/event":
    "SELECT * FROM bookings WHERE owner_id = $1 AND status = 'confirmed' AND source = 'hire'",
  "/bookings/{id}/reviews": `SELECT * FROM bookings WHERE owner_id = $1 AND status = 'completed' AND crew_id IS NOT NULL`,
  "/call-sheets/": `SELECT *, id AS "eventId" FROM project_events WHERE project_id IN ${OWN_PROJECTS}`,
  "/call-sheets/{eventId}/crew/": `SELECT *, event_id AS "eventId" FROM named_crew
    WHERE event_id IN (SELECT id FROM project_events WHERE project_id IN ${OWN_PROJECTS})`,
  "/checklist-templates/": "SELECT * FROM checklist_templates WHERE owner_id = $1",
  "/checklists/": `SELECT * FROM checklists WHERE project_id IN ${OWN_PROJECTS}`,
  "/checklists/{id}/items/": `SELECT checklist_id AS id, id AS "itemId", text FROM checklist_items
    WHERE checklist_id IN (SELECT id FROM checklists WHERE project_id IN ${OWN_PROJECTS})`,
  "/comments/": "SELECT * FROM post_comments WHERE author_id = $1",
  "/deliverables/": `SELECT * FROM deliverables WHERE project_id IN ${OWN_PROJECTS}`,
  "/hire-requests/": "SELECT * FROM hire_requests WHERE $1 IN (sender_id, recipient_id) AND status = 'sent'",
  "/jobs/": `SELECT * FROM jobs WHERE studio_id = $1 AND status = 'open'
    AND id NOT IN (SELECT job_id FROM applications WHERE status = 'accepted')`,
  "/jobs/{id}/applications":
    "SELECT * FROM jobs WHERE studio_id = $1 AND status = 'open' AND id IN (SELECT job_id FROM applications)",
  "/listings/": "SELECT * FROM listings WHERE seller_id = $1",
  "/me/blocks/": BLOCKED_USER,
  "/me/gear/": "SELECT * FROM gear WHERE owner_id = $1",
  "/me/packages/": "SELECT * FROM packages WHERE user_id = $1",
  "/me/portfolio/": "SELECT * FROM portfolio_items WHERE user_id = $1",
  "/me/saved-crew/": OTHER_USER,
  "/media/": "SELECT * FROM media WHERE owner_id = $1 AND purpose = 'gear'",
  "/notifications/": "SELECT * FROM notifications WHERE user_id = $1",
  "/posts/": "SELECT * FROM posts WHERE author_id = $1",
  "/projects/": "SELECT * FROM projects WHERE owner_id = $1",
  "/projects/{id}/events/": `SELECT project_id AS id, id AS "eventId", to_jsonb(project_events) FROM project_events
    WHERE project_id IN ${OWN_PROJECTS}`,
  "/quotations/": "SELECT * FROM quotations WHERE owner_id = $1 AND status = 'sent'",
  "/reminders/": "SELECT * FROM reminders WHERE owner_id = $1 AND source_id IS NULL",
  "/restore-files/": "SELECT * FROM restore_files WHERE user_id = $1 AND purpose = 'upload'",
  "/sellers/": OTHER_USER,
  "/threads/": "SELECT * FROM threads WHERE $1 IN (first_user_id, second_user_id)",
  "/tickets/": "SELECT * FROM tickets WHERE user_id = $1",
  "/users/": OTHER_USER,
};

/** By field name, the demo records that a request body refers to. */
const REFERENCE_QUERIES: Record<string, string> = {
  checklistId: `SELECT id FROM checklists WHERE project_id IN ${OWN_PROJECTS}`,
  clientId: "SELECT id FROM clients WHERE owner_id = $1",
  mediaId: "SELECT id FROM media WHERE owner_id = $1 AND purpose = 'portfolio'",
  projectId: "SELECT id FROM projects WHERE owner_id = $1",
  recipientId: OTHER_USER,
  targetId: BLOCKED_USER,
  userId: OTHER_USER,
};

/** Fields whose rules the schema does not express. */
const VALID_VALUES: FieldValues = {
  cityId: "pk-lahore",
  startTime: "18:00",
  endTime: "22:00",
  phone: "+923001234567",
  identifier: "guest@example.com",
  code: "123456",
  // A black square of 32 pixels.
  signature:
    "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAAAAABWESUoAAAAEklEQVR42mNgGAWjYBSMAuwAAAQgAAF8we+4AAAAAElFTkSuQmCC",
  photoIds: [],
  iban: null,
  upiId: null,
  walletNumber: null,
  bookingId: null,
  reversal: null,
};

const VALID_VALUES_BY_OPERATION: Record<string, FieldValues> = {
  "POST /sync (ledgerEntry)": { date: "2020-03-01", dueDate: null, method: null },
  "POST /sync (quotation)": { discount: 0, instalments: [] },
  "PUT /listings/{id}": { "body.condition": "good" },
  "PUT /me/profile": { "body.role": "studio" },
};

/** These create the records that the demo data lacks. */
const SETUP_OPERATIONS = [
  "PUT /agreement-templates/{id}",
  "POST /checklist-templates",
  "PUT /jobs/{id}",
  "POST /posts/{id}/comments",
];

export const OWNER: DemoKey = "lahore-studio";

function listIdParameters(route: string): string[] {
  return route.match(/\w*id(?=\})/gi) ?? [];
}

async function findFirstRow(database: Client, sql: string): Promise<FieldValues | undefined> {
  const ownerIdSql = `(SELECT id FROM users WHERE email = '${OWNER}@example.com')`;
  const { rows } = await database.query(`${sql.replaceAll("$1", ownerIdSql)} ORDER BY id LIMIT 1`);
  return rows[0];
}

/** Returns the row that the operation's path names, or an empty object for a path without ids. */
export async function loadRecord(database: Client, { route }: Operation): Promise<FieldValues> {
  if (listIdParameters(route).length === 0) return {};
  const [, sql] = Object.entries(RECORD_QUERIES).findLast(([prefix]) => route.startsWith(prefix)) ?? [];
  const record = sql && (await findFirstRow(database, sql));
  if (!record) throw new Error(`RECORD_QUERIES finds no demo record for the route ${route}`);
  return record;
}

async function loadBodyValues(database: Client, operation: Operation): Promise<FieldValues> {
  const values = { ...VALID_VALUES, ...VALID_VALUES_BY_OPERATION[operation.name] };
  for (const [field, sql] of Object.entries(REFERENCE_QUERIES))
    values[field] = (await findFirstRow(database, sql))?.id;
  return values;
}

/** Returns the values with which `sendRequest` makes a valid request about the records of `OWNER`. */
export async function loadValidValues(database: Client, operation: Operation): Promise<FieldValues> {
  const values = await loadBodyValues(database, operation);
  const record = await loadRecord(database, operation);
  for (const name of listIdParameters(operation.route)) values[`path.${name}`] = record[name];
  return values;
}

export async function createMissingRecords(database: Client, baseUrl: string): Promise<void> {
  const { token } = await signInDemoAccount(OWNER, baseUrl);
  for (const operation of OPERATIONS.filter(({ name }) => SETUP_OPERATIONS.includes(name))) {
    // A PUT creates its record under a new id.
    const loadValues = operation.method === "PUT" ? loadBodyValues : loadValidValues;
    await sendRequest({ baseUrl, token }, operation, await loadValues(database, operation));
  }
  const headers = { Authorization: `Bearer ${token}` };
  const backup = await (await fetch(`${baseUrl}/backup`, { headers })).blob();
  await fetch(`${baseUrl}/restore-files`, { method: "POST", headers, body: backup });
}
