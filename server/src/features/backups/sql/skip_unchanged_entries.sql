-- Leaves identical clients and their identical entries alone. The ledger is by far the largest table, and
-- deleting and inserting a row costs several foreign key checks. IS FALSE keeps whole rows out of the join keys.
WITH unchanged AS (
    DELETE FROM staged_clients staged USING clients own
    WHERE own.id = staged.id AND (own *<> staged) IS FALSE
    RETURNING staged.id
)
INSERT INTO kept_records SELECT 'clients', id FROM unchanged;

-- A reversal is always inserted again, because the entry that it references may be.
WITH unchanged AS (
    DELETE FROM staged_ledger_entries staged USING ledger_entries own
    WHERE own.id = staged.id AND own.owner_id = get_backup_user_id() AND (own *<> staged) IS FALSE
      AND staged.reverses_id IS NULL
      AND NOT EXISTS (SELECT FROM staged_clients WHERE id = staged.client_id)
    RETURNING staged.id
)
INSERT INTO kept_records SELECT 'ledger_entries', id FROM unchanged;

ANALYZE kept_records;
