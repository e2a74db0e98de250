CREATE TABLE packages (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    price bigint NOT NULL CHECK (price >= 0),
    currency text NOT NULL,
    items text[] NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX packages_user ON packages (user_id);

CREATE TABLE portfolio_items (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    media_id uuid NOT NULL CONSTRAINT portfolio_items_media_unique UNIQUE REFERENCES media ON DELETE CASCADE,
    caption text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX portfolio_items_user ON portfolio_items (user_id, created_at DESC, id DESC);
