-- Both functions return one row. As set-returning functions they are inlined despite their subqueries.

-- What decides whether a user is free after the instant `since`. The feed reads it once per page.
CREATE FUNCTION get_schedule(person_id uuid, since timestamptz)
RETURNS TABLE (free_days date[], busy_days date[], booked_periods tstzmultirange)
LANGUAGE sql STABLE PARALLEL SAFE ROWS 1 AS $$
    SELECT array_agg(day) FILTER (WHERE is_available), array_agg(day) FILTER (WHERE NOT is_available),
        (SELECT range_agg(tstzrange(starts_at, ends_at)) FROM bookings
         WHERE (owner_id = person_id OR crew_id = person_id) AND status = 'confirmed' AND ends_at > since)
    FROM availability
    -- An event that ends after `since` has a local date at most two days before its UTC date.
    WHERE user_id = person_id AND day >= (since AT TIME ZONE 'UTC')::date - 2
$$;

-- 'busy' if any remaining event meets a booking or a busy day, 'free' if each is on a free day, else NULL.
CREATE FUNCTION get_job_availability(
    events job_event[], since timestamptz, free_days date[], busy_days date[], booked_periods tstzmultirange
) RETURNS TABLE (availability text)
LANGUAGE sql STABLE PARALLEL SAFE ROWS 1 AS $$
    SELECT CASE
        WHEN bool_or((event).date = ANY (busy_days) OR tstzrange(starts_at, ends_at) && booked_periods) THEN 'busy'
        WHEN bool_and((event).date = ANY (free_days)) THEN 'free'
    END
    FROM unnest(events) WHERE ends_at > since
$$;
