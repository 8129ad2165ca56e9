-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    email_hash        bytea UNIQUE,
    email_ciphertext  bytea,
    display_name      text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 24),
    game_ids          jsonb NOT NULL DEFAULT '[]',
    currency          text NOT NULL,
    terms_accepted_at timestamptz,
    pro_expires_at    timestamptz,
    rating_sum        integer NOT NULL DEFAULT 0,
    rating_count      integer NOT NULL DEFAULT 0,
    trade_count       integer NOT NULL DEFAULT 0,
    created_at        timestamptz NOT NULL,
    suspended_at      timestamptz,
    deleted_at        timestamptz,
    CHECK ((email_hash IS NULL) = (deleted_at IS NOT NULL)),
    CHECK (rating_sum BETWEEN rating_count AND 5 * rating_count)
);

CREATE TABLE regions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    name       text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    lat        double precision NOT NULL CHECK (lat BETWEEN -80 AND 80),
    lng        double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radius_km  integer NOT NULL CHECK (radius_km BETWEEN 5 AND 100),
    is_home    boolean NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT regions_position_is_rounded
        CHECK (lat = round(lat::numeric, 2)::double precision AND lng = round(lng::numeric, 2)::double precision)
);
CREATE INDEX regions_user_id ON regions (user_id);
CREATE UNIQUE INDEX regions_one_home ON regions (user_id) WHERE is_home;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id ON blocks (blocked_id);

CREATE TABLE sign_in_codes (
    id                  bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash          bytea NOT NULL,
    code_hash           bytea NOT NULL,
    wrong_attempt_count integer NOT NULL DEFAULT 0,
    is_used             boolean NOT NULL DEFAULT false,
    created_at          timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_hash ON sign_in_codes (email_hash, id);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
