CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL CHECK (
        purpose IN ('logo', 'portfolio', 'listing', 'post', 'chat', 'signature', 'gear', 'verification')
    ),
    content_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    -- False for an upload that no record has used yet. Such uploads are deleted after a retention period.
    is_attached boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX media_owner ON media (owner_id);
CREATE INDEX media_unattached ON media (created_at) WHERE NOT is_attached;

ALTER TABLE users ADD FOREIGN KEY (logo_id) REFERENCES media ON DELETE SET NULL;
CREATE INDEX users_logo ON users (logo_id) WHERE logo_id IS NOT NULL;

-- Users other than the owner who may read a private image.
CREATE TABLE media_readers (
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (media_id, user_id)
);
CREATE INDEX media_readers_user ON media_readers (user_id);

-- The media store is not transactional, so a deleted row queues its files for a scheduled task.
CREATE TABLE media_deletion_queue (media_id uuid PRIMARY KEY);

CREATE FUNCTION queue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO media_deletion_queue VALUES (OLD.id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE TRIGGER media_deleted AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION queue_media_deletion();
