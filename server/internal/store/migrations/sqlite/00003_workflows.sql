-- +goose Up
-- A version never changes after it is inserted.
CREATE TABLE definition_versions (
    id            TEXT NOT NULL PRIMARY KEY,
    definition_id TEXT NOT NULL,
    number        INTEGER NOT NULL,
    source        BLOB NOT NULL,
    created_at    TIMESTAMP NOT NULL,
    UNIQUE (definition_id, number)
);

CREATE TABLE definitions (
    id         TEXT NOT NULL PRIMARY KEY,
    version_id TEXT NOT NULL REFERENCES definition_versions (id),
    is_retired BOOLEAN NOT NULL DEFAULT FALSE
);

CREATE TABLE signature_counters (
    prefix      TEXT NOT NULL,
    year        INTEGER NOT NULL,
    last_number INTEGER NOT NULL,
    PRIMARY KEY (prefix, year)
) WITHOUT ROWID;

CREATE TABLE instances (
    id            TEXT NOT NULL PRIMARY KEY,
    definition_id TEXT NOT NULL,
    version_id    TEXT NOT NULL REFERENCES definition_versions (id),
    owner_group   TEXT NOT NULL,
    signature     TEXT NOT NULL UNIQUE,
    title         TEXT NOT NULL,
    status        TEXT NOT NULL,
    step_id       TEXT NOT NULL,
    step_name     TEXT NOT NULL,
    initiator_id  TEXT NOT NULL REFERENCES users (id),
    entry_count   INTEGER NOT NULL,
    started_at    TIMESTAMP NOT NULL,
    ended_at      TIMESTAMP,
    search_text   TEXT NOT NULL,
    field_values  TEXT NOT NULL
);
CREATE INDEX instances_by_definition ON instances (definition_id, started_at, id);
-- search_text lets an owner's search skip rows without reading them. PostgreSQL limits the size of
-- an index entry, so its index lacks the column.
CREATE INDEX instances_by_owner_group ON instances (owner_group, started_at, id, search_text);

-- Scanned values are hashed, because a value can exceed PostgreSQL's index entry size.
CREATE TABLE instance_codes (
    instance_id TEXT NOT NULL REFERENCES instances (id),
    code_hash   TEXT NOT NULL,
    PRIMARY KEY (instance_id, code_hash)
) WITHOUT ROWID;
CREATE INDEX instance_codes_by_hash ON instance_codes (code_hash);

CREATE TABLE participants (
    instance_id TEXT NOT NULL REFERENCES instances (id),
    user_id     TEXT NOT NULL REFERENCES users (id),
    started_at  TIMESTAMP NOT NULL,
    PRIMARY KEY (instance_id, user_id)
) WITHOUT ROWID;
CREATE INDEX participants_by_user ON participants (user_id, started_at, instance_id);

CREATE TABLE tasks (
    id               TEXT NOT NULL PRIMARY KEY,
    instance_id      TEXT NOT NULL REFERENCES instances (id),
    version_id       TEXT NOT NULL,
    step_id          TEXT NOT NULL,
    visit_number     INTEGER NOT NULL,
    entry_number     INTEGER NOT NULL,
    assignee         TEXT NOT NULL,
    excluded_user_id TEXT NOT NULL,
    required_group   TEXT NOT NULL,
    is_parallel      BOOLEAN NOT NULL,
    claimed_by_id    TEXT NOT NULL,
    received_at      TIMESTAMP NOT NULL,
    due_at           TIMESTAMP NOT NULL,
    remind_at        TIMESTAMP,
    closed_at        TIMESTAMP,
    closed_by_id     TEXT NOT NULL,
    path_id          TEXT NOT NULL,
    signature        TEXT NOT NULL,
    title            TEXT NOT NULL,
    initiator_name   TEXT NOT NULL,
    amount           DOUBLE PRECISION NOT NULL,
    currency         TEXT NOT NULL,
    search_text      TEXT NOT NULL
);
-- Orders an inbox and covers its counts. Closed tasks add nothing to it.
CREATE INDEX tasks_open_by_assignee ON tasks (assignee, due_at, id, excluded_user_id, is_parallel)
    WHERE closed_at IS NULL;
CREATE INDEX tasks_by_instance ON tasks (instance_id);
CREATE INDEX tasks_by_reminder ON tasks (remind_at) WHERE remind_at IS NOT NULL;

-- Append-only. Names are copied, so an entry keeps saying what was true at the time.
CREATE TABLE history_entries (
    instance_id       TEXT NOT NULL REFERENCES instances (id),
    number            INTEGER NOT NULL,
    kind              TEXT NOT NULL,
    step_id           TEXT NOT NULL,
    path_id           TEXT NOT NULL,
    next_step_id      TEXT NOT NULL,
    actor_id          TEXT NOT NULL,
    actor_name        TEXT NOT NULL,
    on_behalf_of_name TEXT NOT NULL,
    target_name       TEXT NOT NULL,
    confirmed_by      TEXT NOT NULL,
    created_at        TIMESTAMP NOT NULL,
    comment           TEXT NOT NULL,
    changes           TEXT NOT NULL,
    PRIMARY KEY (instance_id, number)
);

-- The idempotency record of each submission, comment and other command with a client id.
CREATE TABLE submissions (
    user_id      TEXT NOT NULL,
    id           TEXT NOT NULL,
    request_hash TEXT NOT NULL,
    instance_id  TEXT NOT NULL,
    signature    TEXT NOT NULL,
    status       TEXT NOT NULL,
    created_at   TIMESTAMP NOT NULL,
    PRIMARY KEY (user_id, id)
) WITHOUT ROWID;

CREATE TABLE comments (
    id          TEXT NOT NULL PRIMARY KEY,
    instance_id TEXT NOT NULL REFERENCES instances (id),
    client_id   TEXT NOT NULL,
    author_id   TEXT NOT NULL REFERENCES users (id),
    text        TEXT NOT NULL,
    created_at  TIMESTAMP NOT NULL
);
CREATE INDEX comments_by_instance ON comments (instance_id);

CREATE TABLE absences (
    user_id       TEXT NOT NULL PRIMARY KEY REFERENCES users (id),
    substitute_id TEXT NOT NULL REFERENCES users (id),
    time_zone     TEXT NOT NULL,
    starts_at     TIMESTAMP NOT NULL,
    ends_at       TIMESTAMP NOT NULL
);
CREATE INDEX absences_by_substitute ON absences (substitute_id);

CREATE TABLE attachments (
    id           TEXT NOT NULL PRIMARY KEY,
    uploader_id  TEXT NOT NULL REFERENCES users (id),
    kind         TEXT NOT NULL,
    file_name    TEXT NOT NULL,
    mime_type    TEXT NOT NULL,
    size_bytes   BIGINT NOT NULL,
    duration_sec INTEGER,
    sha256       TEXT NOT NULL,
    storage_name TEXT NOT NULL,
    created_at   TIMESTAMP NOT NULL,
    instance_id  TEXT REFERENCES instances (id),
    field_key    TEXT NOT NULL DEFAULT ''
);
CREATE INDEX attachments_by_instance ON attachments (instance_id, created_at);

CREATE TABLE notifications (
    id           TEXT NOT NULL PRIMARY KEY,
    user_id      TEXT NOT NULL,
    kind         TEXT NOT NULL,
    title        TEXT NOT NULL,
    body         TEXT NOT NULL,
    instance_id  TEXT NOT NULL,
    task_id      TEXT,
    created_at   TIMESTAMP NOT NULL,
    is_read      BOOLEAN NOT NULL DEFAULT FALSE,
    mail_pending BOOLEAN NOT NULL DEFAULT TRUE
);
CREATE INDEX notifications_by_user ON notifications (user_id, id);

-- The outbox of webhooks. A job deletes each row once it has fanned it out.
CREATE TABLE instance_events (
    id           TEXT NOT NULL PRIMARY KEY,
    instance_id  TEXT NOT NULL,
    type         TEXT NOT NULL,
    created_at   TIMESTAMP NOT NULL,
    title        TEXT NOT NULL,
    status       TEXT NOT NULL,
    step_id      TEXT NOT NULL,
    ended_at     TIMESTAMP,
    field_values TEXT NOT NULL
);
