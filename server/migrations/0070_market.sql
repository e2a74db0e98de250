CREATE TABLE listings (
    id uuid PRIMARY KEY,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('sale', 'rental', 'digital')),
    category text NOT NULL CHECK (category IN (
        'camera', 'lens', 'lighting', 'audio', 'drone', 'psd', 'preset', 'lut', 'template', 'other'
    )),
    title text NOT NULL,
    -- The title's normalised words, each preceded by a space. Written by market::search_text.
    search_text text NOT NULL,
    description text NOT NULL,
    condition text CHECK (condition IN ('new', 'like_new', 'good', 'fair')),
    price bigint NOT NULL CHECK (price >= 0),
    rental_unit text CHECK (rental_unit IN ('day', 'week')),
    preview_url text,
    -- country and currency are copied from the city.
    city_id text NOT NULL,
    country text NOT NULL,
    currency text NOT NULL,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'reserved', 'sold')),
    created_at timestamptz NOT NULL,
    CONSTRAINT listings_condition_of_gear CHECK ((kind = 'digital') = (condition IS NULL)),
    CONSTRAINT listings_unit_of_rental CHECK ((kind = 'rental') = (rental_unit IS NOT NULL)),
    CONSTRAINT listings_preview_of_digital CHECK ((kind = 'digital') = (preview_url IS NOT NULL))
);
CREATE INDEX listings_seller ON listings (seller_id, created_at, id);
CREATE INDEX listings_city_newest ON listings (kind, city_id, created_at, id) WHERE status <> 'sold';
CREATE INDEX listings_city_price ON listings (kind, city_id, price, id) WHERE status <> 'sold';
CREATE INDEX listings_country_newest ON listings (kind, country, created_at, id) WHERE status <> 'sold';
CREATE INDEX listings_country_price ON listings (kind, country, price, id) WHERE status <> 'sold';

-- The keys of the search index: the category, the city and the first 1 to 8 characters of each word
-- (market::search_text::MAX_PREFIX_LENGTH). Each starts with the kind and country, which every search names,
-- so a search intersects shorter posting lists.
CREATE FUNCTION build_search_keys(search_text text, kind text, category text, city_id text, country text)
RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY[kind || country || ':category=' || category, kind || country || ':city=' || city_id] || ARRAY(
    SELECT kind || country || ':' || left(word, generate_series(1, least(length(word), 8)))
    FROM string_to_table(search_text, ' ') AS word
);

-- Without fastupdate, no search scans a pending list.
CREATE INDEX listings_search ON listings
USING gin ((build_search_keys(search_text, kind, category, city_id, country) COLLATE "C"))
WITH (fastupdate = off) WHERE status <> 'sold';

CREATE TABLE listing_photos (
    media_id uuid CONSTRAINT listing_photos_media_unique PRIMARY KEY REFERENCES media ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    -- The lowest position is the cover.
    position integer NOT NULL
);
CREATE INDEX listing_photos_listing ON listing_photos (listing_id, position) INCLUDE (media_id);

CREATE TABLE listing_reviews (
    id uuid PRIMARY KEY,
    -- A review outlives its listing, so it keeps the title.
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    listing_title text NOT NULL,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT listing_reviews_one_per_buyer UNIQUE (listing_id, author_id)
);
CREATE INDEX listing_reviews_seller ON listing_reviews (seller_id, created_at, id);
CREATE INDEX listing_reviews_author ON listing_reviews (author_id);

CREATE FUNCTION update_seller_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE users
    SET seller_rating_sum = seller_rating_sum + coalesce(NEW.stars, -OLD.stars),
        seller_rating_count = seller_rating_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.seller_id, OLD.seller_id);
    RETURN NULL;
END $$;

CREATE TRIGGER listing_reviews_counted AFTER INSERT OR DELETE ON listing_reviews
FOR EACH ROW EXECUTE FUNCTION update_seller_rating();

-- Whether the author's listings, posts and comments are shown to the viewer.
CREATE FUNCTION is_author_visible(author_id uuid, viewer_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM users WHERE id = author_id AND suspended_at IS NULL AND deleted_at IS NULL)
        AND NOT is_blocked(author_id, viewer_id);
END $$;
