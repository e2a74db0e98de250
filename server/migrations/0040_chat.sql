-- Two users have one thread per subject: a job, a listing, or neither.
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    first_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    second_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Not foreign keys: a thread outlives its subject.
    job_id uuid,
    listing_id uuid,
    -- The columns below change with each message and are in no index, so the update is heap-only.
    last_sequence bigint NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    first_read_sequence bigint NOT NULL DEFAULT 0,
    second_read_sequence bigint NOT NULL DEFAULT 0,
    CONSTRAINT threads_members_ordered CHECK (first_user_id < second_user_id),
    CONSTRAINT threads_one_subject CHECK (job_id IS NULL OR listing_id IS NULL),
    CONSTRAINT threads_unique UNIQUE NULLS NOT DISTINCT (first_user_id, second_user_id, job_id, listing_id)
) WITH (fillfactor = 80);
CREATE INDEX threads_second_user ON threads (second_user_id);
CREATE INDEX threads_listing ON threads (listing_id) WHERE listing_id IS NOT NULL;

-- Each thread twice, once as each member sees it.
CREATE VIEW thread_members AS
SELECT id AS thread_id, first_user_id AS user_id, second_user_id AS peer_id, job_id, listing_id, last_sequence,
       last_message_at, first_read_sequence AS read_sequence, second_read_sequence AS peer_read_sequence
FROM threads
UNION ALL
SELECT id, second_user_id, first_user_id, job_id, listing_id, last_sequence,
       last_message_at, second_read_sequence, first_read_sequence
FROM threads;

-- The column order is the field order of the Rust type Message, which decodes whole rows.
CREATE TABLE messages (
    -- Chosen by the sender's device, so a resend is recognised.
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    -- 1, 2, 3, ... within the thread, without gaps and in commit order.
    sequence bigint NOT NULL,
    -- A member of the thread, which references users. A second foreign key would lock the user's row on each send.
    sender_id uuid NOT NULL,
    text text NOT NULL,
    photo_id uuid REFERENCES media ON DELETE SET NULL,
    flagged boolean NOT NULL GENERATED ALWAYS AS (flag_reason IS NOT NULL) STORED,
    flag_reason text CHECK (flag_reason IN ('advance_payment', 'code_request')),
    sent_at timestamptz NOT NULL,
    CONSTRAINT messages_sequence_unique UNIQUE (thread_id, sequence)
);
CREATE INDEX messages_photo ON messages (photo_id) WHERE photo_id IS NOT NULL;

-- Whether the two users have a thread about the listing in which both wrote.
CREATE FUNCTION has_discussed_listing(listing_id uuid, buyer_id uuid, seller_id uuid) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN EXISTS (
    SELECT FROM threads
    WHERE threads.listing_id = has_discussed_listing.listing_id
      AND first_user_id = least(buyer_id, seller_id) AND second_user_id = greatest(buyer_id, seller_id)
      AND EXISTS (SELECT FROM messages WHERE thread_id = threads.id AND sender_id = buyer_id)
      AND EXISTS (SELECT FROM messages WHERE thread_id = threads.id AND sender_id = seller_id)
);
