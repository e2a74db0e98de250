CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    -- A review outlives its booking, which is erased with its owner's account.
    booking_id uuid REFERENCES bookings ON DELETE SET NULL,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT reviews_one_per_side UNIQUE (booking_id, author_id),
    CHECK (author_id <> subject_id)
);
CREATE INDEX reviews_subject ON reviews (subject_id, created_at DESC, id DESC);
CREATE INDEX reviews_author ON reviews (author_id);

-- Increments under the row lock of the subject, so concurrent reviews cannot lose an update.
CREATE FUNCTION update_crew_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE users SET crew_rating_sum = crew_rating_sum + NEW.stars, crew_rating_count = crew_rating_count + 1
        WHERE id = NEW.subject_id;
    ELSE
        UPDATE users SET crew_rating_sum = crew_rating_sum - OLD.stars, crew_rating_count = crew_rating_count - 1
        WHERE id = OLD.subject_id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER review_added_or_deleted AFTER INSERT OR DELETE ON reviews
FOR EACH ROW EXECUTE FUNCTION update_crew_rating();
