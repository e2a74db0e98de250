CREATE TABLE posts (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL,
    -- Maintained by the triggers below.
    like_count integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    edited_at timestamptz
);
CREATE INDEX posts_newest ON posts (created_at, id);
CREATE INDEX posts_author ON posts (author_id);

CREATE TABLE post_photos (
    media_id uuid CONSTRAINT post_photos_media_unique PRIMARY KEY REFERENCES media ON DELETE CASCADE,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    position integer NOT NULL
);
CREATE INDEX post_photos_post ON post_photos (post_id, position) INCLUDE (media_id);

CREATE TABLE post_likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A withdrawn like keeps its row, so that liking again sends no second notification.
    is_active boolean NOT NULL DEFAULT true,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX post_likes_user ON post_likes (user_id);

CREATE TABLE post_comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz
);
CREATE INDEX post_comments_post ON post_comments (post_id, created_at, id);
CREATE INDEX post_comments_author ON post_comments (author_id);

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts
    SET like_count = like_count + (NEW.is_active IS TRUE)::integer - (OLD.is_active IS TRUE)::integer
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END $$;

CREATE TRIGGER post_likes_counted AFTER INSERT OR UPDATE OR DELETE ON post_likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END $$;

CREATE TRIGGER post_comments_counted AFTER INSERT OR DELETE ON post_comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();
