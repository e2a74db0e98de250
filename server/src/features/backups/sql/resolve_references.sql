-- Clears each optional reference whose target will not be the user's after the restore.
CREATE TEMPORARY TABLE reachable_records ON COMMIT DROP AS
SELECT table_name, id FROM kept_records WHERE table_name IN ('projects', 'quotations')
UNION ALL SELECT 'projects', id FROM staged_projects
UNION ALL SELECT 'quotations', id FROM staged_quotations;
ANALYZE reachable_records;

UPDATE staged_ledger_entries SET project_id = NULL
WHERE project_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM reachable_records WHERE table_name = 'projects' AND id = project_id);

UPDATE staged_quotations SET project_id = NULL
WHERE project_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM reachable_records WHERE table_name = 'projects' AND id = project_id);

UPDATE staged_quotations SET copied_from_id = NULL
WHERE copied_from_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM reachable_records WHERE table_name = 'quotations' AND id = copied_from_id);

UPDATE staged_agreements SET quotation_id = NULL
WHERE quotation_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM reachable_records WHERE table_name = 'quotations' AND id = quotation_id);

UPDATE staged_bookings booking SET project_id = NULL
WHERE project_id IS NOT NULL AND NOT EXISTS (SELECT FROM staged_project_events WHERE booking_id = booking.id);

UPDATE staged_quotations SET booking_id = NULL
WHERE booking_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM bookings WHERE id = booking_id AND owner_id = get_backup_user_id() AND source = 'client');

UPDATE staged_ledger_entries SET booking_id = NULL
WHERE booking_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM bookings WHERE id = booking_id AND get_backup_user_id() IN (owner_id, crew_id));

-- A client can be linked only to someone whom the user has dealt with, and only once.
UPDATE staged_clients staged SET linked_user_id = NULL
WHERE linked_user_id IS NOT NULL AND (
    linked_user_id NOT IN (
        SELECT id FROM (
            SELECT linked_user_id AS id FROM clients WHERE owner_id = get_backup_user_id()
            UNION SELECT coalesce(crew_id, client_user_id) FROM bookings WHERE owner_id = get_backup_user_id()
            UNION SELECT owner_id FROM bookings WHERE crew_id = get_backup_user_id()
        ) party
        WHERE id IS NOT NULL
    )
    OR (linked_user_id, kind) IN (
        SELECT linked_user_id, kind FROM clients JOIN kept_records USING (id) WHERE table_name = 'clients'
    )
);

-- An automatic reminder is restored only with its source. An imported quotation awaits no answer.
DELETE FROM staged_reminders reminder
WHERE kind <> 'manual' AND NOT EXISTS (
    SELECT FROM (
        SELECT 'event' AS kind, event_id AS id FROM staged_bookings
        UNION ALL SELECT 'deliverable', id FROM staged_deliverables
        UNION ALL SELECT 'payment', id FROM staged_ledger_entries
    ) source
    WHERE (source.kind, source.id) = (reminder.kind, reminder.source_id)
);
