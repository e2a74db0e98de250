CREATE TABLE clients (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('client', 'crew')),
    name text NOT NULL,
    phone text,
    notes text NOT NULL DEFAULT '',
    -- The language of statements and payment reminders. NULL means the owner's.
    language text CHECK (language IN ('en', 'ur', 'hi')),
    linked_user_id uuid REFERENCES users ON DELETE SET NULL,
    is_archived boolean NOT NULL DEFAULT false,
    -- The time of the edit on the device; the latest one wins.
    updated_at timestamptz NOT NULL,
    -- Other tables reference this pair, so that a row cannot name another owner's client.
    UNIQUE (owner_id, id)
);

CREATE UNIQUE INDEX clients_linked_user_key ON clients (linked_user_id, owner_id, kind)
    WHERE linked_user_id IS NOT NULL;

-- Append-only. A reversal repeats the type, amount and date of the entry that it cancels.
CREATE TABLE ledger_entries (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id uuid NOT NULL,
    entry_type text NOT NULL CHECK (entry_type IN ('charge', 'received')),
    amount bigint NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000),
    currency text NOT NULL,
    date date NOT NULL,
    note text NOT NULL DEFAULT '',
    method text CHECK (method IN ('cash', 'bank', 'wallet', 'other')),
    due_date date,
    -- No foreign key: entries outlive their project and never change.
    project_id uuid,
    -- The booking whose fee this is.
    booking_id uuid,
    reverses_id uuid CONSTRAINT ledger_entries_reversed_once UNIQUE REFERENCES ledger_entries,
    created_at timestamptz NOT NULL,
    CONSTRAINT ledger_entries_client_fkey FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id)
);

CREATE INDEX ledger_entries_client_idx ON ledger_entries (owner_id, client_id);
CREATE INDEX ledger_entries_due_idx ON ledger_entries (owner_id, client_id) WHERE due_date IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_booking_key ON ledger_entries (booking_id, owner_id)
    WHERE booking_id IS NOT NULL;
CREATE INDEX ledger_entries_project_idx ON ledger_entries (project_id) WHERE project_id IS NOT NULL;

-- The entries that count: neither a reversal nor reversed.
CREATE VIEW effective_ledger_entries AS
SELECT *
FROM ledger_entries entry
WHERE entry.reverses_id IS NULL
  AND NOT EXISTS (SELECT FROM ledger_entries reversal WHERE reversal.reverses_id = entry.id);
