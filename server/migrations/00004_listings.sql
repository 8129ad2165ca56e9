-- +goose Up
CREATE TABLE listings (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users,
    owned_card_id      uuid NOT NULL REFERENCES owned_cards,
    mode               text NOT NULL CHECK (mode IN ('trade', 'sell', 'either')),
    state              text NOT NULL,
    quantity           integer NOT NULL CHECK (quantity BETWEEN 0 AND 999),
    reserved_qty       integer NOT NULL CHECK (reserved_qty >= 0),
    available_qty      integer NOT NULL CHECK (available_qty >= 0),
    is_withdrawn       boolean NOT NULL,
    ask_price_amount   numeric(14, 2) CHECK (ask_price_amount >= 0),
    ask_price_currency text,
    note               text NOT NULL CHECK (char_length(note) <= 300),
    boost_requested    boolean NOT NULL,
    boosted            boolean NOT NULL,
    created_at         timestamptz NOT NULL,

    -- Copied from the owner's home region.
    lat                double precision NOT NULL CHECK (lat BETWEEN -80 AND 80),
    lng                double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    cell               integer NOT NULL,

    -- Copied from the owned card and its catalog card, so that Explore needs no join.
    catalog_card_id    text NOT NULL REFERENCES catalog_cards,
    condition          text NOT NULL,
    finish             text NOT NULL,
    language           text NOT NULL,
    game_id            text NOT NULL,
    set_code           text NOT NULL,
    name_key           text NOT NULL,

    CONSTRAINT listings_reservation_is_covered CHECK (reserved_qty + available_qty <= quantity),
    CONSTRAINT listings_withdrawn_holds_only_reserved CHECK (NOT is_withdrawn OR quantity = reserved_qty),
    CONSTRAINT listings_state_matches_quantities
        CHECK (state = CASE WHEN quantity = 0 THEN 'closed' WHEN available_qty = 0 THEN 'reserved' ELSE 'active' END),
    CONSTRAINT listings_position_is_rounded
        CHECK (lat = round(lat::numeric, 2)::double precision AND lng = round(lng::numeric, 2)::double precision),
    CHECK ((ask_price_amount IS NULL) = (ask_price_currency IS NULL)),
    CHECK (boost_requested OR NOT boosted)
);
CREATE UNIQUE INDEX listings_one_open_per_card ON listings (owned_card_id) WHERE state <> 'closed';
CREATE INDEX listings_owned_card_id ON listings (owned_card_id);
CREATE INDEX listings_user_id ON listings (user_id, created_at DESC, id DESC);
CREATE INDEX listings_boost_requested ON listings (user_id) WHERE boost_requested AND state <> 'closed';

-- Explore reads each grid cell in its final order. A filter that can be rare has an index that leads with it.
CREATE INDEX listings_explore ON listings (cell, boosted DESC, created_at DESC, id DESC)
    INCLUDE (lat, lng, user_id, game_id, condition, finish, name_key) WHERE state = 'active';
CREATE INDEX listings_explore_condition ON listings (condition, cell, boosted DESC, created_at DESC, id DESC)
    INCLUDE (lat, lng, user_id, game_id, finish) WHERE state = 'active';
CREATE INDEX listings_explore_set ON listings (set_code, cell, boosted DESC, created_at DESC, id DESC)
    INCLUDE (lat, lng, user_id, game_id, condition, finish) WHERE state = 'active';
CREATE INDEX listings_explore_name ON listings (name_key, cell) WHERE state = 'active';

-- Explore hides the listings of these owners.
CREATE INDEX users_inactive ON users (id) WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL;
