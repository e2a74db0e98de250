-- A request that a client sent from the public profile page of owner_id.
CREATE TABLE booking_requests (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_name text NOT NULL,
    -- The contact details that the client confirmed by a code.
    phone text,
    email text,
    language text NOT NULL CHECK (language IN ('en', 'ur', 'hi')),

    event_name text NOT NULL,
    event_date date NOT NULL,
    start_time time,
    end_time time,
    venue text NOT NULL,
    package_title text NOT NULL,
    message text NOT NULL,

    status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'accepted', 'declined')),
    -- The owner's note on declining.
    reply text NOT NULL DEFAULT '',
    -- Set on acceptance.
    booking_id uuid REFERENCES bookings ON DELETE SET NULL,
    client_id uuid REFERENCES clients ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    answered_at timestamptz,
    CONSTRAINT booking_requests_not_self CHECK (owner_id <> client_user_id)
);

CREATE INDEX booking_requests_owner_idx ON booking_requests (owner_id, status, created_at DESC, id DESC);
CREATE INDEX booking_requests_client_user_idx ON booking_requests (client_user_id, owner_id);
CREATE INDEX booking_requests_booking_idx ON booking_requests (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX booking_requests_client_idx ON booking_requests (client_id) WHERE client_id IS NOT NULL;
