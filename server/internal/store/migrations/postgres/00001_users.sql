-- +goose Up
CREATE TABLE users (
    id            TEXT COLLATE "C" NOT NULL PRIMARY KEY,
    email         TEXT COLLATE "C" NOT NULL UNIQUE,
    display_name  TEXT NOT NULL,
    -- Deferred, so that an import can insert a user before their manager.
    manager_id    TEXT COLLATE "C" REFERENCES users (id) DEFERRABLE INITIALLY DEFERRED,
    disabled      BOOLEAN NOT NULL DEFAULT FALSE,
    password_hash TEXT NOT NULL DEFAULT '',
    oidc_issuer   TEXT,
    oidc_subject  TEXT,
    search_text   TEXT NOT NULL,
    created_at    TIMESTAMPTZ NOT NULL,
    UNIQUE (oidc_issuer, oidc_subject)
);
CREATE INDEX users_by_manager ON users (manager_id);

CREATE TABLE user_groups (
    user_id    TEXT COLLATE "C" NOT NULL REFERENCES users (id),
    group_name TEXT COLLATE "C" NOT NULL,
    PRIMARY KEY (user_id, group_name)
);
CREATE INDEX user_groups_by_group ON user_groups (group_name, user_id);
