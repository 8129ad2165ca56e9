-- +goose Up
CREATE TABLE purchases (
    store            text NOT NULL CHECK (store IN ('app_store', 'google_play')),
    -- A keyed hash, because Google Play identifies a purchase by its secret token.
    purchase_hash    bytea NOT NULL,
    user_id          uuid NOT NULL REFERENCES users,
    token_ciphertext bytea NOT NULL,
    product_id       text NOT NULL,
    status           text NOT NULL CHECK (status IN ('active', 'pending', 'ended', 'replaced')),
    is_trial         boolean NOT NULL,
    will_renew       boolean NOT NULL,
    expires_at       timestamptz NOT NULL,
    checked_at       timestamptz NOT NULL,
    next_check_at    timestamptz,
    PRIMARY KEY (store, purchase_hash)
);
CREATE INDEX purchases_user_id ON purchases (user_id, expires_at);
CREATE INDEX purchases_next_check_at ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;
