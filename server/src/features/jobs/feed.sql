-- $1 viewer, $2 city, $3 role mask, $4 now, $5 and $6 the cursor, $7 the row limit.
WITH schedule AS MATERIALIZED (SELECT * FROM get_schedule($1, $4))
SELECT card AS "job!: JobCard",
    (SELECT availability FROM schedule, get_job_availability(page.events, $4, free_days, busy_days, booked_periods))
        AS "availability: JobAvailability",
    (SELECT status FROM applications WHERE job_id = page.job_id AND user_id = $1)
        AS "application_status: ApplicationStatus"
FROM list_feed_jobs($1, $2, $3, $4, $5, $6, $7) page
ORDER BY page.created_at DESC, page.job_id DESC
