-- +goose Up
CREATE TABLE ratings (
    id         uuid PRIMARY KEY,
    trade_id   uuid NOT NULL REFERENCES trades,
    -- Null once the author has deleted their account.
    rater_id   uuid REFERENCES users,
    ratee_id   uuid NOT NULL REFERENCES users,
    stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment    text CHECK (char_length(comment) BETWEEN 1 AND 200),
    created_at timestamptz NOT NULL,
    UNIQUE (trade_id, ratee_id),
    CHECK (rater_id <> ratee_id)
);
CREATE INDEX ratings_ratee_id ON ratings (ratee_id, created_at DESC, id DESC);
CREATE INDEX ratings_rater_id ON ratings (rater_id);
