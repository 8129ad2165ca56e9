-- +goose Up
ALTER TABLE users
    -- Names the account to the stores, which then never learn the public user id.
    ADD COLUMN billing_account_id       uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    ADD COLUMN has_used_trial           boolean NOT NULL DEFAULT false,
    ADD COLUMN shares_watchlist_overlap boolean NOT NULL DEFAULT true,
    ADD COLUMN avatar_key               text CHECK (avatar_key <> '');
