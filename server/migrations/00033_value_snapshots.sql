-- +goose Up
CREATE TABLE value_snapshots (
    user_id   uuid NOT NULL REFERENCES users,
    -- The UTC day at whose end the collection had this value.
    date      date NOT NULL,
    -- Finer than cents, so that converting back gives the total in the user's currency exactly.
    value_usd numeric NOT NULL CHECK (value_usd >= 0),
    PRIMARY KEY (user_id, date)
);
