use serde::Deserialize;
use utoipa::ToSchema;

use super::encoding::Column::{self, Number, Text};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExportEntity {
    Clients,
    Khata,
    Quotations,
    Bookings,
    Projects,
    Deliverables,
    Agreements,
    Gear,
}

pub struct Table {
    pub columns: &'static [Column],
    /// Selects one text array per row, in the order of `columns`. `$1` is the user's id, `$2` their
    /// local date and `$3` their time zone.
    pub sql: &'static str,
}

impl ExportEntity {
    pub fn get_table(self) -> Table {
        match self {
            Self::Clients => CLIENTS,
            Self::Khata => KHATA,
            Self::Quotations => QUOTATIONS,
            Self::Bookings => BOOKINGS,
            Self::Projects => PROJECTS,
            Self::Deliverables => DELIVERABLES,
            Self::Agreements => AGREEMENTS,
            Self::Gear => GEAR,
        }
    }
}

/// One row per client and currency.
const CLIENTS: Table = Table {
    columns: &[
        Text("Name"),
        Text("Kind"),
        Text("Phone"),
        Text("Currency"),
        Number("Charged"),
        Number("Received"),
        Number("Balance"),
        Text("Archived"),
        Text("Notes"),
    ],
    sql: "SELECT ARRAY[name, kind, phone, currency, coalesce(charged, 0), coalesce(received, 0),
                       coalesce(charged, 0) - coalesce(received, 0),
                       CASE WHEN is_archived THEN 'yes' ELSE 'no' END, notes]::text[]
          FROM clients
          LEFT JOIN (
              SELECT client_id, currency, sum(amount) FILTER (WHERE entry_type = 'charge') AS charged,
                     sum(amount) FILTER (WHERE entry_type = 'received') AS received
              FROM effective_ledger_entries WHERE owner_id = $1 GROUP BY client_id, currency
          ) total ON total.client_id = clients.id
          WHERE owner_id = $1 ORDER BY name, id, currency",
};

/// Omits reversed pairs, so the amounts add up to the balances.
const KHATA: Table = Table {
    columns: &[
        Text("Date"),
        Text("Name"),
        Text("Kind"),
        Text("Type"),
        Number("Amount"),
        Text("Currency"),
        Text("Method"),
        Text("Due date"),
        Text("Project"),
        Text("Note"),
    ],
    sql: "SELECT ARRAY[date, client.name, client.kind, entry_type, amount, entry.currency, method, due_date,
                       project.title, note]::text[]
          FROM effective_ledger_entries entry
          JOIN clients client ON client.id = entry.client_id
          LEFT JOIN projects project ON project.id = entry.project_id AND project.owner_id = $1
          WHERE entry.owner_id = $1 ORDER BY date, entry.created_at, entry.id",
};

const QUOTATIONS: Table = Table {
    columns: &[Text("Number"), Text("Date"), Text("Client"), Text("Title"), Text("Status"), Text("Valid until"), Text("Currency"), Number("Subtotal"), Number("Discount"), Number("Tax %"), Number("Tax"), Number("Total")],
    sql: "SELECT ARRAY['Q-' || to_char(number, 'FM9999990000'), (created_at AT TIME ZONE $3)::date, client.name,
                       title, CASE WHEN status = 'sent' AND valid_until < $2 THEN 'expired' ELSE status END,
                       valid_until, currency, subtotal, discount, trim_scale(tax_basis_points / 100.0),
                       total - subtotal + discount, total]::text[]
          FROM quotations quotation
          JOIN clients client ON client.id = quotation.client_id,
          LATERAL (
              SELECT coalesce(sum((item ->> 'qty')::bigint * (item ->> 'unitPrice')::bigint), 0) AS subtotal
              FROM jsonb_array_elements(items) item
          ) offer
          WHERE quotation.owner_id = $1 ORDER BY number, quotation.id",
};

const BOOKINGS: Table = Table {
    columns: &[Text("Date"), Text("Start"), Text("End"), Text("Event"), Text("Title"), Text("Venue"), Text("With"), Text("Booked as"), Text("Role"), Text("Status"), Number("Fee"), Text("Currency"), Text("Note")],
    sql: "SELECT ARRAY[event_date, to_char(start_time, 'HH24:MI'), to_char(end_time, 'HH24:MI'), event_name, title,
                       venue, coalesce(counterpart.name, contact_name),
                       CASE WHEN crew_id = $1 THEN 'crew' WHEN crew_id IS NULL THEN 'owner' ELSE 'hirer' END,
                       booking.role, status, fee, booking.currency, note]::text[]
          FROM bookings booking
          LEFT JOIN users counterpart ON counterpart.id = CASE WHEN owner_id = $1 THEN crew_id ELSE owner_id END
          WHERE $1 IN (owner_id, crew_id) ORDER BY starts_at, booking.id",
};

const PROJECTS: Table = Table {
    columns: &[
        Text("Title"),
        Text("Client"),
        Text("Status"),
        Text("First event"),
        Text("Last event"),
        Number("Events"),
        Text("Notes"),
    ],
    sql: "SELECT ARRAY[title, client.name, status, first_date, last_date, event_count, project.notes]::text[]
          FROM projects project
          LEFT JOIN clients client ON client.id = project.client_id,
          LATERAL (
              SELECT min(event_date) AS first_date, max(event_date) AS last_date, count(*) AS event_count
              FROM project_events event JOIN bookings ON bookings.id = event.booking_id
              WHERE event.project_id = project.id
          ) events
          WHERE project.owner_id = $1 ORDER BY first_date, project.id",
};

const DELIVERABLES: Table = Table {
    columns: &[
        Text("Project"),
        Text("Title"),
        Text("Type"),
        Text("Due date"),
        Text("Status"),
        Text("Handed over"),
    ],
    sql: "SELECT ARRAY[project.title, deliverable.title, deliverable_type, due_date, deliverable.status,
                       (handed_over_at AT TIME ZONE $3)::date]::text[]
          FROM deliverables deliverable JOIN projects project ON project.id = deliverable.project_id
          WHERE owner_id = $1 ORDER BY due_date, deliverable.id",
};

const AGREEMENTS: Table = Table {
    columns: &[
        Text("Date"),
        Text("Title"),
        Text("With"),
        Text("Status"),
        Text("Signed by"),
        Text("Signed on"),
    ],
    sql: "SELECT ARRAY[(created_at AT TIME ZONE $3)::date, title, client.name, status, signer_name,
                       (signed_at AT TIME ZONE $3)::date]::text[]
          FROM agreements agreement JOIN clients client ON client.id = agreement.client_id
          WHERE agreement.owner_id = $1 ORDER BY created_at, agreement.id",
};

const GEAR: Table = Table {
    columns: &[
        Text("Name"),
        Text("Category"),
        Text("Serial"),
        Text("Purchased"),
        Number("Value"),
        Text("Currency"),
    ],
    sql: "SELECT ARRAY[name, category, serial, purchase_date, value, currency]::text[]
          FROM gear WHERE owner_id = $1 ORDER BY category, name, id",
};
