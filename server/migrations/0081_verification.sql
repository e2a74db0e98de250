-- A user's latest request for each badge. users.id_status and users.has_studio_badge follow status.
CREATE TABLE verifications (
    -- Changes with each submission and rename, so staff cannot approve what they have not seen.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('identity', 'studio')),
    status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected')),
    rejection_reason text CHECK (
        rejection_reason IN ('unreadable', 'name_mismatch', 'wrong_document', 'expired', 'revoked')
    ),
    -- The verified name, while a rename is under review.
    previous_name text,
    document_ids uuid[] NOT NULL DEFAULT '{}',
    documents_expire_at timestamptz,
    submitted_at timestamptz NOT NULL,
    UNIQUE (user_id, kind),
    CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE INDEX verifications_queue ON verifications (submitted_at, id) WHERE status = 'pending';
CREATE INDEX verifications_document_expiry ON verifications (documents_expire_at)
WHERE documents_expire_at IS NOT NULL;
