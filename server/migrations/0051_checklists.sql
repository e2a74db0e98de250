CREATE TABLE checklists (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    -- The event whose crew share the list. NULL keeps it to the project's owner.
    event_id uuid,
    kind text NOT NULL CHECK (kind IN ('checklist', 'shotlist')),
    title text NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT checklists_event_fkey FOREIGN KEY (project_id, event_id)
        REFERENCES project_events (project_id, id) ON DELETE CASCADE
);

CREATE INDEX checklists_project_idx ON checklists (project_id);
CREATE INDEX checklists_event_idx ON checklists (event_id);

CREATE TABLE checklist_items (
    id uuid PRIMARY KEY,
    checklist_id uuid NOT NULL REFERENCES checklists ON DELETE CASCADE,
    section text NOT NULL,
    text text NOT NULL,
    is_must_have boolean NOT NULL,
    position integer NOT NULL,
    is_done boolean NOT NULL DEFAULT false,
    -- The latest tick or untick, by the device's corrected clock. The latest one wins.
    ticked_at timestamptz,
    ticked_by uuid REFERENCES users ON DELETE SET NULL
);

CREATE INDEX checklist_items_checklist_idx ON checklist_items (checklist_id);

CREATE TABLE checklist_templates (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('checklist', 'shotlist')),
    title text NOT NULL,
    -- An array of ChecklistItemInput.
    items jsonb NOT NULL,
    CONSTRAINT checklist_templates_title_unique UNIQUE (owner_id, title)
);

-- Everyone who can read and tick a checklist.
CREATE VIEW checklist_readers AS
SELECT checklist.id AS checklist_id, project.owner_id AS user_id
FROM checklists checklist JOIN projects project ON project.id = checklist.project_id
UNION ALL
SELECT checklist.id, crew.user_id
FROM checklists checklist JOIN project_event_crew crew ON crew.event_id = checklist.event_id;
