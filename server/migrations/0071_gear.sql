CREATE TABLE gear (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    category text NOT NULL CHECK (category IN ('camera', 'lens', 'lighting', 'audio', 'drone', 'other')),
    name text NOT NULL,
    serial text,
    purchase_date date,
    value bigint NOT NULL CHECK (value >= 0),
    currency text NOT NULL,
    photo_id uuid CONSTRAINT gear_photo_unique UNIQUE REFERENCES media ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX gear_owner ON gear (owner_id);
