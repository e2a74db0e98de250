-- The last number that each owner has used. A deleted quotation's number is not used again.
CREATE TABLE quotation_counters (
    owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    last_number integer NOT NULL
);

CREATE TABLE quotations (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Not unique, because an imported copy keeps the number that another account gave it.
    number integer NOT NULL,
    client_id uuid NOT NULL,
    project_id uuid REFERENCES projects ON DELETE SET NULL,
    -- The confirmed client booking that this quotation answers.
    booking_id uuid REFERENCES bookings ON DELETE SET NULL,
    language text NOT NULL CHECK (language IN ('en', 'ur', 'hi')),

    -- The offer. Changing any of these after sending increments revision.
    title text NOT NULL,
    events jsonb NOT NULL,
    items jsonb NOT NULL,
    currency text NOT NULL,
    discount bigint NOT NULL CHECK (discount >= 0),
    tax_label text NOT NULL,
    tax_basis_points integer NOT NULL CHECK (tax_basis_points BETWEEN 0 AND 10000),
    total bigint NOT NULL CHECK (total BETWEEN 0 AND 1000000000000),
    valid_until date NOT NULL,
    instalments jsonb NOT NULL,
    terms text NOT NULL,
    revision integer NOT NULL DEFAULT 1,

    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'expired')),
    public_token text UNIQUE,
    sent_at timestamptz,
    -- The client's activity on the current revision.
    opened_at timestamptz,
    change_requested_at timestamptz,
    answered_at timestamptz,
    -- The requested change, or the reason for declining.
    client_message text,
    -- The name typed on the link page. NULL for an acceptance that the owner recorded.
    accepted_by text,
    -- The owner's name at acceptance, which outlasts a rename and the account's deletion.
    issuer_name text,
    -- When the Khata charges were posted.
    charged_at timestamptz,

    -- The accepted quotation whose late edit this draft holds.
    copied_from_id uuid REFERENCES quotations ON DELETE SET NULL,
    -- A read-only copy from a backup.
    is_imported boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- The time of the edit on the device; the latest one wins. A status change leaves it alone.
    updated_at timestamptz NOT NULL,
    CONSTRAINT quotations_client_fkey FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id),
    CONSTRAINT quotations_imported_without_link CHECK (NOT is_imported OR public_token IS NULL)
);

CREATE INDEX quotations_number_idx ON quotations (owner_id, number);
CREATE INDEX quotations_client_idx ON quotations (client_id);
CREATE INDEX quotations_project_idx ON quotations (project_id) WHERE project_id IS NOT NULL;
CREATE INDEX quotations_booking_idx ON quotations (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX quotations_copy_idx ON quotations (copied_from_id) WHERE copied_from_id IS NOT NULL;
CREATE INDEX quotations_expiry_idx ON quotations (valid_until) WHERE status = 'sent' AND NOT is_imported;
