-- +goose NO TRANSACTION
-- +goose Up

-- Explore's index-only scans read the newest listings, and fetch each from the table until a vacuum marks its
-- page as visible. By default that waits for a fifth of the table to change.
ALTER TABLE listings SET (autovacuum_vacuum_insert_scale_factor = 0.002, autovacuum_vacuum_scale_factor = 0.01);

-- Adding position_id rewrote the table, which cleared those marks.
VACUUM (ANALYZE) listings;
