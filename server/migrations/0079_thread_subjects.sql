CREATE TYPE thread_subject AS (
    kind text,
    id uuid,
    owner_id uuid,
    title text,
    amount bigint,
    currency text,
    photo_id uuid
);

-- The card of the job or listing that a thread is about; NULL if there is none or it is deleted.
CREATE FUNCTION find_thread_subject(job_id uuid, listing_id uuid) RETURNS thread_subject
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE
    WHEN job_id IS NOT NULL THEN (
        SELECT ROW('job', id, studio_id, title, pay, currency, NULL)::thread_subject FROM jobs WHERE id = job_id
    )
    WHEN listing_id IS NOT NULL THEN (
        SELECT ROW(
            'listing', id, seller_id, title, price, currency,
            (SELECT media_id FROM listing_photos WHERE listing_photos.listing_id = listings.id ORDER BY position LIMIT 1)
        )::thread_subject
        FROM listings WHERE id = listing_id
    )
END;
