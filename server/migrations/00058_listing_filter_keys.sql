-- +goose Up
-- A B-tree tests a trailing key column inside its page, which skips a row faster than a filter on an included column.
DROP INDEX listings_explore_game, listings_explore_condition;
CREATE INDEX listings_explore_game ON listings (cell, game_id, boosted DESC, created_at DESC, id DESC, condition, finish)
    INCLUDE (position_id, user_id, name_key) WHERE state = 'active';
CREATE INDEX listings_explore_condition ON listings (cell, condition, boosted DESC, created_at DESC, id DESC, game_id, finish)
    INCLUDE (position_id, user_id, name_key) WHERE state = 'active';
