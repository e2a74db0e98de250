CREATE TABLE notifications (
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The user whose name or words are in params. Deleting that account deletes the notification.
    actor_id uuid REFERENCES users ON DELETE CASCADE,
    category text NOT NULL,
    -- A key in the server's locale files, under which title and body are defined.
    kind text NOT NULL,
    params jsonb NOT NULL,
    target jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    -- Ids are UUID version 7, so id order is creation order. Recipients of one notification share it.
    PRIMARY KEY (user_id, id)
);

CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor_idx ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_created_idx ON notifications (created_at);
