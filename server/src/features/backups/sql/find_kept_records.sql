-- The records that a restore neither deletes nor inserts: what another person is party to, and what
-- that references. Each statement builds on those above it.
CREATE TEMPORARY TABLE kept_records (table_name text NOT NULL, id uuid) ON COMMIT DROP;

INSERT INTO kept_records
SELECT 'agreements', id FROM agreements
WHERE owner_id = get_backup_user_id() AND status <> 'draft' AND NOT is_imported;

INSERT INTO kept_records
SELECT 'quotations', id FROM quotations
WHERE owner_id = get_backup_user_id() AND status <> 'draft' AND NOT is_imported
UNION
SELECT 'quotations', quotation_id FROM agreements JOIN kept_records USING (id) WHERE table_name = 'agreements';

-- Bookings with another party are not the user's own rows, so only their projects are listed.
INSERT INTO kept_records
SELECT 'projects', id FROM projects
WHERE owner_id = get_backup_user_id() AND id IN (
    SELECT project_id FROM bookings WHERE owner_id = get_backup_user_id() AND source <> 'manual'
    UNION ALL
    SELECT project_id FROM quotations JOIN kept_records USING (id) WHERE table_name = 'quotations'
    UNION ALL
    SELECT project_id FROM project_events WHERE id IN (
        SELECT project_event_id FROM hire_requests WHERE sender_id = get_backup_user_id() AND status = 'sent'
        UNION ALL
        SELECT event.id FROM jobs, unnest(jobs.events) event
        WHERE studio_id = get_backup_user_id() AND status IN ('open', 'filled')
    )
);

INSERT INTO kept_records
SELECT 'clients', client_id FROM agreements JOIN kept_records USING (id) WHERE table_name = 'agreements'
UNION SELECT 'clients', client_id FROM quotations JOIN kept_records USING (id) WHERE table_name = 'quotations'
UNION SELECT 'clients', client_id FROM projects JOIN kept_records USING (id) WHERE table_name = 'projects'
UNION SELECT 'clients', client_id FROM booking_requests WHERE owner_id = get_backup_user_id();

-- A kept project keeps all its parts, and gains none from the file.
INSERT INTO kept_records
SELECT DISTINCT table_name, id FROM (
    SELECT 'bookings' AS table_name, id, project_id FROM bookings
    UNION ALL SELECT 'bookings', id, project_id FROM staged_bookings
    UNION ALL SELECT 'project_events', id, project_id FROM project_events
    UNION ALL SELECT 'project_events', id, project_id FROM staged_project_events
    UNION ALL SELECT 'checklists', id, project_id FROM checklists
    UNION ALL SELECT 'checklists', id, project_id FROM staged_checklists
    UNION ALL SELECT 'deliverables', id, project_id FROM deliverables
    UNION ALL SELECT 'deliverables', id, project_id FROM staged_deliverables
) part
WHERE project_id = ANY (ARRAY(SELECT id FROM kept_records WHERE table_name = 'projects'));

INSERT INTO kept_records
SELECT DISTINCT 'named_crew', id FROM (
    SELECT id, event_id FROM named_crew UNION ALL SELECT id, event_id FROM staged_named_crew
) crew
WHERE event_id = ANY (ARRAY(SELECT id FROM kept_records WHERE table_name = 'project_events'));

INSERT INTO kept_records
SELECT DISTINCT 'checklist_items', id FROM (
    SELECT id, checklist_id FROM checklist_items UNION ALL SELECT id, checklist_id FROM staged_checklist_items
) item
WHERE checklist_id = ANY (ARRAY(SELECT id FROM kept_records WHERE table_name = 'checklists'));

INSERT INTO kept_records
SELECT 'reminders', id FROM reminders
WHERE owner_id = get_backup_user_id() AND source_id IN (
    SELECT id FROM kept_records WHERE table_name IN ('quotations', 'deliverables', 'project_events')
    UNION ALL
    SELECT event_id FROM bookings
    WHERE get_backup_user_id() IN (owner_id, crew_id) AND source <> 'manual'
);

ANALYZE kept_records;
