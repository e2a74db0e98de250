-- One counter per user. Its row stays locked until commit, so versions become visible in order.
CREATE TABLE sync_states (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL DEFAULT 0,
    -- A new value makes the user's devices discard their caches.
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

-- The latest change of each record that a user can see, or could see. A row whose record no longer
-- loads for that user is a tombstone.
CREATE TABLE sync_changes (
    user_id uuid NOT NULL REFERENCES sync_states ON DELETE CASCADE,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (user_id, entity, record_id)
);

CREATE INDEX sync_changes_version_idx ON sync_changes (user_id, version) INCLUDE (entity, record_id);

-- The outcome of every pushed operation, so that a replay gets the same answer and has no effect.
CREATE TABLE sync_operations (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    outcome jsonb NOT NULL,
    PRIMARY KEY (user_id, id)
);
