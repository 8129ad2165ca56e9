-- +goose Up
CREATE TABLE chat_channels (
    id                   uuid PRIMARY KEY,
    first_member_id      uuid NOT NULL REFERENCES users,
    second_member_id     uuid NOT NULL REFERENCES users,
    last_sequence        integer NOT NULL DEFAULT 0,
    first_read_sequence  integer NOT NULL DEFAULT 0,
    second_read_sequence integer NOT NULL DEFAULT 0,
    created_at           timestamptz NOT NULL,
    CHECK (first_member_id <> second_member_id),
    CHECK (first_read_sequence BETWEEN 0 AND last_sequence),
    CHECK (second_read_sequence BETWEEN 0 AND last_sequence)
);

CREATE TABLE chat_messages (
    id              uuid PRIMARY KEY,
    channel_id      uuid NOT NULL REFERENCES chat_channels,
    sequence        integer NOT NULL CHECK (sequence >= 1),
    sender_id       uuid REFERENCES users,
    kind            text NOT NULL CHECK (kind IN ('text', 'proposed', 'countered', 'accepted', 'declined',
                        'cancelled', 'unfulfillable', 'expired', 'checked_in', 'completed')),
    text_ciphertext bytea,
    is_flagged      boolean NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (channel_id, sequence),
    CHECK (kind = 'text' OR text_ciphertext IS NULL)
);
