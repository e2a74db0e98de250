-- Selects an Event from five columns: ROW(name, date, start_time, end_time, venue)::event_details.
CREATE TYPE event_details AS (name text, date date, start_time time, end_time time, venue text);

CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    -- The hirer, or the only party of a manual or client booking who has a calendar.
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    crew_id uuid REFERENCES users ON DELETE CASCADE,
    client_user_id uuid REFERENCES users ON DELETE SET NULL,
    source text NOT NULL CHECK (source IN ('job', 'hire', 'client', 'manual')),
    -- The job, hire request or client request. No foreign keys here: a booking outlives its source and project.
    source_id uuid,
    project_id uuid,
    -- Bookings that share it are one calendar entry.
    event_id uuid NOT NULL,

    title text NOT NULL,
    event_name text NOT NULL,
    event_date date NOT NULL,
    start_time time,
    end_time time,
    venue text NOT NULL DEFAULT '',
    time_zone text NOT NULL,
    -- The event's date and times, resolved in time_zone.
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,

    role text,
    fee bigint CHECK (fee >= 0),
    currency text NOT NULL,
    -- The client of a client or manual booking.
    contact_name text NOT NULL DEFAULT '',
    contact_phone text,
    note text NOT NULL DEFAULT '',

    status text NOT NULL DEFAULT 'confirmed' CHECK (status IN ('confirmed', 'completed', 'cancelled')),
    cancelled_by_id uuid REFERENCES users ON DELETE SET NULL,
    cancel_reason text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    CONSTRAINT bookings_period_ordered CHECK (starts_at < ends_at),
    CONSTRAINT bookings_not_self CHECK (owner_id <> crew_id)
);

-- These two serve sync, the clash check and Free Crew, the last by index-only scans that skip past bookings.
CREATE INDEX bookings_owner_period ON bookings (owner_id, ends_at) INCLUDE (starts_at, status);
CREATE INDEX bookings_crew_period ON bookings (crew_id, ends_at) INCLUDE (starts_at, status)
    WHERE crew_id IS NOT NULL;
CREATE INDEX bookings_event ON bookings (event_id);
CREATE UNIQUE INDEX bookings_crew_once_per_event ON bookings (event_id, crew_id)
    WHERE crew_id IS NOT NULL AND status <> 'cancelled';
CREATE INDEX bookings_source ON bookings (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX bookings_project ON bookings (project_id) WHERE project_id IS NOT NULL;
CREATE INDEX bookings_client_user ON bookings (client_user_id) WHERE client_user_id IS NOT NULL;
CREATE INDEX bookings_confirmed_end ON bookings (ends_at) WHERE status = 'confirmed';
