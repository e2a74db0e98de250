-- A report is deleted 90 days after the account of its target's author.
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type text NOT NULL CHECK (
        target_type IN ('profile', 'message', 'job', 'listing', 'post', 'comment', 'review', 'listing_review')
    ),
    target_id uuid NOT NULL,
    target_author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The target as the reporter saw it. These outlive its edit or deletion.
    copied_author_name text NOT NULL,
    copied_text text NOT NULL,
    reason text NOT NULL CHECK (reason IN ('scam', 'harassment', 'inappropriate', 'stolen_work', 'spam', 'other')),
    details text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_one_open ON reports (target_id, target_type, reporter_id) WHERE status = 'open';
CREATE INDEX reports_queue ON reports (status, created_at, id);
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_target_author ON reports (target_author_id);

-- Thumbnails of the target's images, which outlive the originals.
CREATE TABLE report_images (
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    position integer NOT NULL,
    jpeg bytea NOT NULL,
    PRIMARY KEY (report_id, position)
);
