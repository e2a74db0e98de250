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
RETURN NULL::thread_subject;
