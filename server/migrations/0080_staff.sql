-- Staff accounts are not users. A removed account keeps its row, which the audit log references.
CREATE TABLE staff (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    is_active boolean NOT NULL DEFAULT true
);

CREATE TABLE staff_sessions (
    -- SHA-256 of the cookie's value.
    token_hash bytea PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
    csrf_token text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Holds ids only, so it keeps nothing personal after an account is deleted.
CREATE TABLE staff_audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff,
    action text NOT NULL,
    user_id uuid NOT NULL,
    record_id uuid,
    created_at timestamptz NOT NULL
);
