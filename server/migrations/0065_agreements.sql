-- A user's own templates. The built-in ones ship in the app.
CREATE TABLE agreement_templates (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    language text NOT NULL CHECK (language IN ('en', 'ur', 'hi')),
    title text NOT NULL,
    body text NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE INDEX agreement_templates_owner_idx ON agreement_templates (owner_id, updated_at DESC);

CREATE TABLE agreements (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The other party: a Khata client or crew record.
    client_id uuid NOT NULL,
    quotation_id uuid REFERENCES quotations ON DELETE SET NULL,
    language text NOT NULL CHECK (language IN ('en', 'ur', 'hi')),
    title text NOT NULL,
    -- A copy of the template's text, the values of its placeholders by name, and the result of filling them in.
    template_body text NOT NULL,
    field_values jsonb NOT NULL,
    body text NOT NULL,

    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'signed')),
    public_token text UNIQUE,
    -- The owner's name at sending, which outlasts a rename and the account's deletion.
    issuer_name text,
    -- The owner's time zone, in which the history is shown.
    time_zone text NOT NULL,
    -- [{ "kind", "occurredAt" }], oldest first.
    history jsonb NOT NULL,

    signer_name text,
    -- Owned by owner_id, with the purpose 'signature'.
    signature_id uuid REFERENCES media ON DELETE SET NULL,
    signed_at timestamptz,
    -- Hexadecimal SHA-256 of body at signing.
    body_sha256 text,

    -- A read-only copy from a backup.
    is_imported boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT agreements_client_fkey FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id),
    CONSTRAINT agreements_imported_without_link CHECK (NOT is_imported OR public_token IS NULL),
    CONSTRAINT agreements_draft_without_link CHECK (status <> 'draft' OR public_token IS NULL),
    CONSTRAINT agreements_signed_with_evidence CHECK (
        status <> 'signed' OR (signer_name, signed_at, body_sha256) IS NOT NULL
    )
);

CREATE INDEX agreements_owner_idx ON agreements (owner_id, created_at DESC, id DESC);
CREATE INDEX agreements_client_idx ON agreements (client_id);
CREATE INDEX agreements_quotation_idx ON agreements (quotation_id) WHERE quotation_id IS NOT NULL;
CREATE INDEX agreements_signature_idx ON agreements (signature_id) WHERE signature_id IS NOT NULL;
