-- A token is valid only while its row exists: revocation is a DELETE.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

CREATE TABLE one_time_codes (
    purpose text NOT NULL,
    identifier text NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (purpose, identifier)
);

CREATE TABLE rate_limits (
    name text NOT NULL,
    -- SHA-256 of the limited subject, so that the table holds no phone number or IP address in clear text.
    subject_hash bytea NOT NULL,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject_hash)
);
