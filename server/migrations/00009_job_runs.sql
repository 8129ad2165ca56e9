-- +goose Up
-- One row for each period of a job. The primary key lets only one replica run it.
CREATE TABLE job_runs (
    queue text NOT NULL,
    name text NOT NULL,
    scheduled_at timestamptz NOT NULL,
    attempt_count integer NOT NULL CHECK (attempt_count > 0),
    -- The start of the last attempt.
    started_at timestamptz NOT NULL,
    -- Null once the attempt has ended. A time in the past means that its process crashed.
    lease_expires_at timestamptz,
    succeeded_at timestamptz,
    last_error text,
    PRIMARY KEY (queue, name, scheduled_at)
);

-- +goose Down
DROP TABLE job_runs;
