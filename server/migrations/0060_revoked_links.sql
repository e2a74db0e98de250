-- Tokens that no longer open their document, so that the page can tell a withdrawn link from a mistyped one.
CREATE TABLE revoked_links (token text PRIMARY KEY);
