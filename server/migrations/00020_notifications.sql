-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id         uuid NOT NULL REFERENCES users,
    -- Shared by the rows of one cause, so that one event can announce many of them.
    batch_id        uuid NOT NULL,
    kind            text NOT NULL,
    actor_id        uuid REFERENCES users CHECK (actor_id <> user_id),
    trade_id        uuid REFERENCES trades ON DELETE CASCADE,
    listing_id      uuid REFERENCES listings ON DELETE CASCADE,
    catalog_card_id text REFERENCES catalog_cards,
    is_read         boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL
);
CREATE INDEX notifications_inbox ON notifications (user_id, created_at, id);
CREATE INDEX notifications_created_at ON notifications (created_at);
CREATE INDEX notifications_trade_id ON notifications (trade_id) WHERE trade_id IS NOT NULL;
CREATE INDEX notifications_listing_id ON notifications (listing_id) WHERE listing_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_one_unread_message ON notifications (user_id, trade_id)
    WHERE kind = 'message' AND NOT is_read;

CREATE TABLE push_tokens (
    session_id       uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token_hash       bytea NOT NULL UNIQUE,
    token_ciphertext bytea NOT NULL,
    language         text NOT NULL CHECK (language IN ('es', 'en'))
);

-- The queue of pushes. A row is deleted once it is sent or abandoned.
CREATE TABLE push_deliveries (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    session_id      uuid NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX push_deliveries_next_attempt_at ON push_deliveries (next_attempt_at);
CREATE INDEX push_deliveries_notification_id ON push_deliveries (notification_id);
CREATE INDEX push_deliveries_session_id ON push_deliveries (session_id);

ALTER TABLE trades ADD COLUMN remind_at timestamptz;
