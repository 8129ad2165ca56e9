-- +goose Up
DROP INDEX listings_explore, listings_explore_condition, listings_explore_set, listings_explore_name, listings_explore_card;

-- Numbers the rounded positions from west to east, then from south to north, as getPositionID does.
ALTER TABLE listings ADD COLUMN position_id integer NOT NULL
    GENERATED ALWAYS AS (round((lat + 90) * 100) * 36001 + round((lng + 180) * 100)) STORED;

-- Each index reads a grid cell in Explore's order, and includes the columns of the filters that can accompany its key.
CREATE INDEX listings_explore ON listings (cell, boosted DESC, created_at DESC, id DESC)
    INCLUDE (position_id, user_id, finish, name_key) WHERE state = 'active';
CREATE INDEX listings_explore_game ON listings (cell, game_id, boosted DESC, created_at DESC, id DESC)
    INCLUDE (position_id, user_id, condition, finish, name_key) WHERE state = 'active';
CREATE INDEX listings_explore_condition ON listings (cell, condition, boosted DESC, created_at DESC, id DESC)
    INCLUDE (position_id, user_id, game_id, finish, name_key) WHERE state = 'active';
CREATE INDEX listings_explore_set ON listings (cell, set_code, boosted DESC, created_at DESC, id DESC)
    INCLUDE (position_id, user_id, game_id, condition, finish, name_key) WHERE state = 'active';
CREATE INDEX listings_explore_name ON listings (cell, name_key, boosted DESC, created_at DESC, id DESC)
    INCLUDE (position_id, user_id, game_id, condition, finish, set_code, catalog_card_id) WHERE state = 'active';

-- Reads an area that holds a small share of its cell.
CREATE INDEX listings_explore_position ON listings (position_id)
    INCLUDE (boosted, created_at, id, user_id, game_id, condition, finish, name_key) WHERE state = 'active';

-- Explore hides the listings of these owners. A deleted user has no listings.
DROP INDEX users_inactive;
CREATE INDEX users_suspended ON users (id) WHERE suspended_at IS NOT NULL;
