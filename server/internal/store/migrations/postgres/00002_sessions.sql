-- +goose Up
CREATE TABLE sessions (
    id                 TEXT COLLATE "C" NOT NULL PRIMARY KEY,
    user_id            TEXT COLLATE "C" NOT NULL REFERENCES users (id),
    device_name        TEXT NOT NULL,
    biometric_key_hash TEXT NOT NULL,
    -- Hash of the refresh token that was used last; empty before the first refresh.
    used_refresh_hash  TEXT NOT NULL,
    created_at         TIMESTAMPTZ NOT NULL,
    last_used_at       TIMESTAMPTZ NOT NULL,
    expires_at         TIMESTAMPTZ NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id, id);

CREATE TABLE refresh_tokens (
    hash        TEXT COLLATE "C" NOT NULL PRIMARY KEY,
    parent_hash TEXT NOT NULL,
    session_id  TEXT COLLATE "C" NOT NULL REFERENCES sessions (id) ON DELETE CASCADE
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE authorization_codes (
    hash           TEXT COLLATE "C" NOT NULL PRIMARY KEY,
    user_id        TEXT COLLATE "C" NOT NULL REFERENCES users (id),
    code_challenge TEXT NOT NULL,
    redirect_uri   TEXT NOT NULL,
    expires_at     TIMESTAMPTZ NOT NULL
);

CREATE TABLE password_links (
    id            TEXT COLLATE "C" NOT NULL PRIMARY KEY,
    user_id       TEXT COLLATE "C" NOT NULL REFERENCES users (id),
    is_invitation BOOLEAN NOT NULL,
    mail_pending  BOOLEAN NOT NULL,
    created_at    TIMESTAMPTZ NOT NULL,
    expires_at    TIMESTAMPTZ NOT NULL
);
CREATE INDEX password_links_by_user ON password_links (user_id);
CREATE INDEX password_links_with_pending_mail ON password_links (is_invitation, expires_at) WHERE mail_pending;

CREATE TABLE rate_limit_attempts (
    id           TEXT COLLATE "C" NOT NULL PRIMARY KEY,
    subject_hash TEXT NOT NULL,
    address      TEXT NOT NULL,
    expires_at   TIMESTAMPTZ NOT NULL
);
CREATE INDEX rate_limit_attempts_by_subject ON rate_limit_attempts (subject_hash, address);
