CREATE TABLE projects (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id uuid,
    title text NOT NULL,
    status text NOT NULL DEFAULT 'planning'
        CHECK (status IN ('planning', 'shooting', 'editing', 'delivered', 'closed')),
    notes text NOT NULL DEFAULT '',
    -- The currency of named crew's fees.
    currency text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, id),
    CONSTRAINT projects_client_fkey FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id)
);

CREATE INDEX projects_client_idx ON projects (client_id);

-- id is the event_id of the event's bookings.
CREATE TABLE project_events (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    -- The owner-only booking that holds the event's name, date, times and venue.
    booking_id uuid NOT NULL UNIQUE REFERENCES bookings ON DELETE CASCADE,
    -- One CrewRole per person.
    needed_roles text[] NOT NULL DEFAULT '{}',
    -- The call sheet's notes, and its array of CallSheetContact.
    notes text NOT NULL DEFAULT '',
    contacts jsonb NOT NULL DEFAULT '[]',
    UNIQUE (project_id, id)
);

-- Crew without an account. Linked crew are bookings.
CREATE TABLE named_crew (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES project_events ON DELETE CASCADE,
    name text NOT NULL,
    role text NOT NULL,
    phone text,
    fee bigint CHECK (fee >= 0)
);

CREATE INDEX named_crew_event_idx ON named_crew (event_id);

-- The users whose booking lets them read an event's call sheet and tick its checklists.
CREATE VIEW project_event_crew AS
SELECT event.id AS event_id, booking.crew_id AS user_id, booking.id AS booking_id
FROM project_events event
JOIN projects project ON project.id = event.project_id
JOIN bookings booking ON booking.event_id = event.id AND booking.owner_id = project.owner_id
WHERE booking.crew_id IS NOT NULL AND booking.status <> 'cancelled';
