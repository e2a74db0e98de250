CREATE TABLE tickets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject text NOT NULL,
    -- open waits for staff, and answered for the user.
    status text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
    updated_at timestamptz NOT NULL
);
CREATE INDEX tickets_user ON tickets (user_id, updated_at DESC, id DESC);
CREATE INDEX tickets_queue ON tickets (status, updated_at, id);

CREATE TABLE ticket_messages (
    id uuid PRIMARY KEY,
    position bigint GENERATED ALWAYS AS IDENTITY,
    ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
    -- Null for the user's own messages.
    staff_id uuid REFERENCES staff,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ticket_messages_ticket ON ticket_messages (ticket_id, position);
