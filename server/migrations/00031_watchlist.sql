-- +goose Up
CREATE TABLE watch_items (
    user_id            uuid NOT NULL REFERENCES users,
    catalog_card_id    text NOT NULL REFERENCES catalog_cards,
    is_printing_pinned boolean NOT NULL,
    alerts_on          boolean NOT NULL,
    created_at         timestamptz NOT NULL,

    -- Copied from the catalog card.
    game_id            text NOT NULL,
    name_key           text NOT NULL,

    PRIMARY KEY (user_id, catalog_card_id),
    -- Deferrable, so that it is checked after a statement that renames several cards.
    CONSTRAINT watch_items_one_unpinned_per_card EXCLUDE (user_id WITH =, game_id WITH =, name_key WITH =)
        WHERE (NOT is_printing_pinned) DEFERRABLE
);
CREATE INDEX watch_items_watchers ON watch_items (name_key, game_id) WHERE alerts_on;

-- The claim on a listing's alerts. It is not a column of listings, where its lock would delay the owner's edits.
CREATE TABLE listing_alerts (
    listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    alerted_at timestamptz
);
CREATE INDEX listing_alerts_pending ON listing_alerts (created_at) WHERE alerted_at IS NULL;

-- Reads one card's listings in Explore's order, so that a count or a match stops at its limit.
CREATE INDEX listings_explore_card ON listings (name_key, game_id, cell, boosted DESC, created_at DESC, id DESC)
    INCLUDE (lat, lng, user_id, catalog_card_id) WHERE state = 'active';
