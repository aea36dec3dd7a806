-- +goose Up
-- Derived from instances: one row for each instance in each sort order and chart of a report.
-- Paging, and counting or summing within dates, read only this table, in primary key order.
CREATE TABLE report_entries (
    index_id      BIGINT NOT NULL,
    sort_key      TEXT NOT NULL,
    instance_id   TEXT NOT NULL,
    is_chart      BOOLEAN NOT NULL,
    status        TEXT NOT NULL,
    -- Microseconds since the Unix epoch.
    start_time    BIGINT NOT NULL,
    -- A decimal number as three base 10^10 digits, so that SUM is exact and cannot overflow.
    amount_high   BIGINT NOT NULL,
    amount_middle BIGINT NOT NULL,
    amount_low    BIGINT NOT NULL,
    PRIMARY KEY (index_id, sort_key, instance_id)
) WITHOUT ROWID;
CREATE INDEX report_entries_by_instance ON report_entries (instance_id);

-- The sums of report_entries over all dates. sort_key is a chart's group, and empty for a sort order.
CREATE TABLE report_totals (
    index_id      BIGINT NOT NULL,
    sort_key      TEXT NOT NULL,
    status        TEXT NOT NULL,
    row_count     BIGINT NOT NULL,
    amount_high   BIGINT NOT NULL,
    amount_middle BIGINT NOT NULL,
    amount_low    BIGINT NOT NULL,
    PRIMARY KEY (index_id, sort_key, status)
) WITHOUT ROWID;

-- The set of indexes that each definition's entries were last queued for.
CREATE TABLE report_layouts (
    definition_id TEXT NOT NULL PRIMARY KEY,
    index_ids     TEXT NOT NULL
);

-- Instances whose entries are out of date. A submission only appends here.
CREATE TABLE report_changes (
    id          INTEGER PRIMARY KEY,
    instance_id TEXT NOT NULL
);

-- +goose StatementBegin
CREATE TRIGGER queue_inserted_instance AFTER INSERT ON instances BEGIN
    INSERT INTO report_changes (instance_id) VALUES (NEW.id);
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER queue_updated_instance AFTER UPDATE ON instances BEGIN
    INSERT INTO report_changes (instance_id) VALUES (NEW.id);
END;
-- +goose StatementEnd
