-- $1 viewer, $2 city, $3 role mask, $4 now, $5 and $6 the cursor, $7 the row limit.
WITH schedule AS MATERIALIZED (SELECT * FROM get_schedule($1, $4)),
blocked AS MATERIALIZED (
    SELECT blocked_id AS id FROM blocks WHERE blocker_id = $1
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = $1
)
SELECT card AS "job!: JobCard", availability AS "availability: JobAvailability",
    application_status AS "application_status: ApplicationStatus"
FROM (
    SELECT to_job_card(job, studio) AS card,
        (SELECT availability
         FROM schedule, get_job_availability(job.events, $4, free_days, busy_days, booked_periods)),
        (SELECT status FROM applications WHERE job_id = job.id AND user_id = $1) AS application_status
    FROM jobs job JOIN users studio ON studio.id = job.studio_id
    WHERE job.city_id = $2 AND job.status = 'open' AND job.open_role_mask & $3 <> 0 AND job.ends_at > $4
        AND (job.created_at, job.id) < (coalesce($5, 'infinity'::timestamptz), $6)
        AND studio.suspended_at IS NULL AND studio.deleted_at IS NULL
        AND job.studio_id NOT IN (SELECT id FROM blocked)
    ORDER BY job.created_at DESC, job.id DESC
    -- The largest page and one row. With only a parameter as its limit, PostgreSQL plans every execution anew.
    LIMIT 101
) page
LIMIT $7
