CREATE TABLE hire_requests (
    id uuid PRIMARY KEY,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The event_id of the sender's project event, which the booking joins.
    project_event_id uuid,

    event_name text NOT NULL,
    event_date date NOT NULL,
    start_time time,
    end_time time,
    venue text NOT NULL,
    time_zone text NOT NULL,
    expires_at timestamptz NOT NULL GENERATED ALWAYS AS ((event_date + 1)::timestamp AT TIME ZONE time_zone) STORED,

    role text NOT NULL,
    fee bigint NOT NULL CHECK (fee >= 0),
    currency text NOT NULL,
    message text NOT NULL,

    -- Stays 'sent' from expires_at until the scheduler runs, so readers also compare that time.
    status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'accepted', 'declined', 'expired', 'cancelled')),
    booking_id uuid REFERENCES bookings ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT hire_requests_not_self CHECK (sender_id <> recipient_id)
);
CREATE INDEX hire_requests_sender ON hire_requests (sender_id, created_at DESC, id DESC);
CREATE INDEX hire_requests_recipient ON hire_requests (recipient_id, created_at DESC, id DESC);
CREATE INDEX hire_requests_expiry ON hire_requests (expires_at) WHERE status = 'sent';
CREATE INDEX hire_requests_booking ON hire_requests (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX hire_requests_project_event ON hire_requests (project_event_id) WHERE project_event_id IS NOT NULL;

-- One unanswered request per person and event.
CREATE UNIQUE INDEX hire_requests_once_per_event ON hire_requests (recipient_id, sender_id, event_date, event_name)
WHERE status = 'sent' AND project_event_id IS NULL;
CREATE UNIQUE INDEX hire_requests_once_per_project_event ON hire_requests (project_event_id, recipient_id)
WHERE status = 'sent';

-- Whether the other user is active and neither of the two has blocked the other.
CREATE FUNCTION is_reachable(viewer_id uuid, other_id uuid) RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
RETURN EXISTS (
    SELECT FROM users
    WHERE id = other_id AND suspended_at IS NULL AND deleted_at IS NULL AND NOT is_blocked(viewer_id, other_id)
);
