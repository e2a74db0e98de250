-- Makes every server process recheck the sockets of the user in the column named by the argument.
CREATE FUNCTION notify_session_revocation() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revocations', to_jsonb(OLD) ->> TG_ARGV[0]);
    RETURN NULL;
END $$;

CREATE TRIGGER sessions_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_revocation('user_id');

CREATE TRIGGER users_deactivated AFTER UPDATE OF suspended_at, deleted_at ON users
FOR EACH ROW EXECUTE FUNCTION notify_session_revocation('id');
