-- +goose Up
CREATE TABLE trades (
    id                   uuid PRIMARY KEY,
    listing_id           uuid REFERENCES listings ON DELETE SET NULL,
    proposer_id          uuid NOT NULL REFERENCES users,
    owner_id             uuid NOT NULL REFERENCES users,
    chat_channel_id      uuid NOT NULL UNIQUE REFERENCES chat_channels,
    state                text NOT NULL CHECK (state IN ('proposed', 'countered', 'accepted', 'checking_in',
                             'completed', 'cancelled', 'expired', 'declined')),
    revision             integer NOT NULL,
    meet_at              timestamptz NOT NULL,
    has_owner_countered  boolean NOT NULL,
    proposer_check_in_at timestamptz,
    owner_check_in_at    timestamptz,
    completed_at         timestamptz,
    created_at           timestamptz NOT NULL,
    updated_at           timestamptz NOT NULL,
    CHECK (proposer_id <> owner_id),
    CHECK ((state = 'completed') = (completed_at IS NOT NULL)),
    CHECK (state <> 'completed' OR (proposer_check_in_at IS NOT NULL AND owner_check_in_at IS NOT NULL))
);
CREATE INDEX trades_proposer_id ON trades (proposer_id, updated_at);
CREATE INDEX trades_owner_id ON trades (owner_id, updated_at);
CREATE INDEX trades_listing_id ON trades (listing_id);
CREATE INDEX trades_open ON trades (state, meet_at) WHERE state IN ('proposed', 'countered', 'accepted', 'checking_in');

CREATE TABLE trade_offers (
    trade_id      uuid NOT NULL REFERENCES trades ON DELETE CASCADE,
    revision      integer NOT NULL CHECK (revision >= 1),
    author_id     uuid NOT NULL REFERENCES users,
    cash_amount   numeric(14, 2) CHECK (cash_amount > 0),
    cash_currency text,
    cash_payer_id uuid REFERENCES users,
    safe_zone_id  uuid NOT NULL REFERENCES safe_zones,
    meet_at       timestamptz NOT NULL,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (trade_id, revision),
    CHECK (num_nulls(cash_amount, cash_currency, cash_payer_id) IN (0, 3))
);

ALTER TABLE trades ADD CONSTRAINT trades_current_offer
    FOREIGN KEY (id, revision) REFERENCES trade_offers DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE trade_items (
    trade_id           uuid NOT NULL,
    revision           integer NOT NULL,
    line_index         integer NOT NULL,
    -- No foreign key: the other party keeps the item after its owner's collection is deleted.
    owned_card_id      uuid NOT NULL,
    listing_id         uuid REFERENCES listings ON DELETE SET NULL,
    from_user_id       uuid NOT NULL REFERENCES users,
    quantity           integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    catalog_card_id    text NOT NULL REFERENCES catalog_cards,
    condition          text NOT NULL,
    finish             text NOT NULL,
    language           text NOT NULL,
    ask_price_amount   numeric(14, 2),
    ask_price_currency text,
    PRIMARY KEY (trade_id, revision, owned_card_id),
    FOREIGN KEY (trade_id, revision) REFERENCES trade_offers ON DELETE CASCADE,
    CHECK ((ask_price_amount IS NULL) = (ask_price_currency IS NULL))
);
CREATE INDEX trade_items_listing_id ON trade_items (listing_id) WHERE listing_id IS NOT NULL;
