-- Serves the tasks that erase what outlasts an account.
CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;
