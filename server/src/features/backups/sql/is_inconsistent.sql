-- Whether the staged rows break a rule that spans rows. A parent must be in the file itself.
-- $1 to $4 are the limits of events per project, items per checklist, gear and packages.
SELECT EXISTS (
    SELECT FROM (
        SELECT client_id AS id FROM staged_ledger_entries
        UNION SELECT client_id FROM staged_projects WHERE client_id IS NOT NULL
        UNION SELECT client_id FROM staged_quotations
        UNION SELECT client_id FROM staged_agreements
    ) reference
    WHERE NOT EXISTS (SELECT FROM staged_clients WHERE id = reference.id)
) OR EXISTS (
    SELECT FROM (
        SELECT project_id AS id FROM staged_project_events
        UNION SELECT project_id FROM staged_checklists
        UNION SELECT project_id FROM staged_deliverables
    ) reference
    WHERE NOT EXISTS (SELECT FROM staged_projects WHERE id = reference.id)
) OR EXISTS (
    SELECT FROM staged_ledger_entries reversal
    WHERE reverses_id IS NOT NULL AND NOT EXISTS (
        SELECT FROM staged_ledger_entries entry
        WHERE entry.id = reversal.reverses_id AND entry.reverses_id IS NULL
          AND (entry.client_id, entry.entry_type, entry.amount, entry.currency)
            = (reversal.client_id, reversal.entry_type, reversal.amount, reversal.currency)
    )
) OR EXISTS (
    SELECT FROM staged_project_events event
    WHERE NOT EXISTS (
        SELECT FROM staged_bookings booking
        WHERE (booking.id, booking.event_id, booking.project_id) = (event.booking_id, event.id, event.project_id)
    )
) OR EXISTS (
    -- A booking must not join another owner's calendar entry.
    SELECT FROM staged_bookings staged JOIN bookings USING (event_id) WHERE bookings.owner_id <> staged.owner_id
) OR EXISTS (
    SELECT FROM staged_named_crew crew
    WHERE NOT EXISTS (SELECT FROM staged_project_events WHERE id = crew.event_id)
) OR EXISTS (
    SELECT FROM staged_checklists list
    WHERE event_id IS NOT NULL
      AND NOT EXISTS (SELECT FROM staged_project_events WHERE (id, project_id) = (list.event_id, list.project_id))
) OR EXISTS (
    SELECT FROM staged_checklist_items item
    WHERE NOT EXISTS (SELECT FROM staged_checklists WHERE id = item.checklist_id)
)
OR EXISTS (SELECT FROM staged_project_events GROUP BY project_id HAVING count(*) > $1)
OR EXISTS (SELECT FROM staged_checklist_items GROUP BY checklist_id HAVING count(*) > $2)
OR (SELECT count(*) FROM staged_gear) > $3
OR (SELECT count(*) FROM staged_packages) > $4
