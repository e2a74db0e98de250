-- A backup file that the server holds for a while. It is in the database, so that the snapshot for undo
-- commits or rolls back with its restore.
CREATE TABLE restore_files (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('download', 'upload', 'undo')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX restore_files_user ON restore_files (user_id);

CREATE TABLE restore_file_chunks (
    file_id uuid NOT NULL REFERENCES restore_files ON DELETE CASCADE,
    position integer NOT NULL,
    bytes bytea NOT NULL,
    PRIMARY KEY (file_id, position)
);

-- The user whose records the current transaction backs up or restores. A script of several statements
-- cannot take parameters.
CREATE FUNCTION get_backup_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN current_setting('backup.user_id')::uuid;
