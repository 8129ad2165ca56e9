-- +goose Up
CREATE TABLE platform_identities (
    provider                 text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject_hash             bytea NOT NULL,
    user_id                  uuid NOT NULL REFERENCES users,
    refresh_token_ciphertext bytea,
    created_at               timestamptz NOT NULL,
    PRIMARY KEY (provider, subject_hash),
    CHECK ((refresh_token_ciphertext IS NOT NULL) = (provider = 'apple'))
);
CREATE INDEX platform_identities_user_id ON platform_identities (user_id);

CREATE TABLE apple_nonces (
    nonce_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE used_google_tokens (
    payload_hash bytea PRIMARY KEY,
    expires_at   timestamptz NOT NULL
);

-- A row outlives the deleted account, so it has no user id.
CREATE TABLE apple_revocations (
    id                       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    refresh_token_ciphertext bytea NOT NULL,
    attempt_count            integer NOT NULL DEFAULT 0,
    next_attempt_at          timestamptz NOT NULL
);
CREATE INDEX apple_revocations_next_attempt_at ON apple_revocations (next_attempt_at);
