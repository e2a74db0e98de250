CREATE TABLE deliverables (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    deliverable_type text NOT NULL CHECK (deliverable_type IN ('album', 'film', 'edit', 'other')),
    title text NOT NULL,
    due_date date NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'in_progress', 'review', 'handed_over')),
    handed_over_at timestamptz,
    CHECK ((status = 'handed_over') = (handed_over_at IS NOT NULL))
);

CREATE INDEX deliverables_project_idx ON deliverables (project_id);
