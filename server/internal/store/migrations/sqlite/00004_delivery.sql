-- +goose Up
-- The outbox of mail and webhooks. A row is deleted when its delivery succeeds or is abandoned.
CREATE TABLE deliveries (
    id              TEXT NOT NULL PRIMARY KEY,
    kind            TEXT NOT NULL,
    source_id       TEXT NOT NULL,
    endpoint_id     TEXT NOT NULL,
    payload         TEXT NOT NULL,
    attempt_count   INTEGER NOT NULL,
    next_attempt_at TIMESTAMP NOT NULL,
    UNIQUE (kind, source_id, endpoint_id)
);
CREATE INDEX deliveries_by_next_attempt ON deliveries (kind, next_attempt_at);

CREATE INDEX notifications_with_pending_mail ON notifications (id) WHERE mail_pending;

CREATE TABLE push_registrations (
    session_id    TEXT NOT NULL PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    user_id       TEXT NOT NULL,
    device_id     TEXT NOT NULL,
    registered_at TIMESTAMP NOT NULL
);
CREATE INDEX push_registrations_by_user ON push_registrations (user_id);
