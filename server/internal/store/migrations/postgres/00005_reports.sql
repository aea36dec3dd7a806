-- +goose Up
-- Derived from instances: one row for each instance in each sort order and chart of a report.
-- Paging, and counting or summing within dates, read only this table, in primary key order.
CREATE TABLE report_entries (
    index_id      BIGINT NOT NULL,
    sort_key      TEXT COLLATE "C" NOT NULL,
    instance_id   TEXT COLLATE "C" NOT NULL,
    is_chart      BOOLEAN NOT NULL,
    status        TEXT NOT NULL,
    -- Microseconds since the Unix epoch.
    start_time    BIGINT NOT NULL,
    -- A decimal number as three base 10^10 digits, so that SUM is exact and cannot overflow.
    amount_high   BIGINT NOT NULL,
    amount_middle BIGINT NOT NULL,
    amount_low    BIGINT NOT NULL,
    PRIMARY KEY (index_id, sort_key, instance_id)
        INCLUDE (status, start_time, amount_high, amount_middle, amount_low)
);
CREATE INDEX report_entries_by_instance ON report_entries (instance_id);

-- The sums of report_entries over all dates. sort_key is a chart's group, and empty for a sort order.
CREATE TABLE report_totals (
    index_id      BIGINT NOT NULL,
    sort_key      TEXT COLLATE "C" NOT NULL,
    status        TEXT NOT NULL,
    row_count     BIGINT NOT NULL,
    amount_high   BIGINT NOT NULL,
    amount_middle BIGINT NOT NULL,
    amount_low    BIGINT NOT NULL,
    PRIMARY KEY (index_id, sort_key, status)
);

-- The set of indexes that each definition's entries were last queued for.
CREATE TABLE report_layouts (
    definition_id TEXT NOT NULL PRIMARY KEY,
    index_ids     TEXT NOT NULL
);

-- Instances whose entries are out of date. A submission only appends here.
CREATE TABLE report_changes (
    id          BIGINT GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    instance_id TEXT NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION queue_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_changes (instance_id) VALUES (NEW.id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER queue_changed_instance AFTER INSERT OR UPDATE ON instances
    FOR EACH ROW EXECUTE FUNCTION queue_report_change();
