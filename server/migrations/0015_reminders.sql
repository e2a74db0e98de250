CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('event', 'deliverable', 'payment', 'quotation', 'manual')),
    -- The record that an automatic reminder follows, and that record's date.
    source_id uuid,
    source_date date,
    -- The source's name, or a manual reminder's text.
    subject text NOT NULL,
    -- The owner's wording, shown instead of subject.
    custom_text text,
    -- A NotificationTarget.
    target jsonb NOT NULL,
    fire_at timestamptz NOT NULL,
    is_sent boolean NOT NULL DEFAULT false,
    -- A deleted automatic reminder keeps its row, so that its source cannot create it again.
    is_deleted boolean NOT NULL DEFAULT false,
    -- The device that has a local notification for fire_at. While it is set, nothing is pushed.
    scheduled_session_id uuid REFERENCES sessions ON DELETE SET NULL,
    UNIQUE (owner_id, kind, source_id),
    CHECK ((kind = 'manual') = (source_id IS NULL))
);

CREATE INDEX reminders_due_idx ON reminders (fire_at) WHERE NOT is_sent AND NOT is_deleted;
CREATE INDEX reminders_session_idx ON reminders (scheduled_session_id) WHERE scheduled_session_id IS NOT NULL;
