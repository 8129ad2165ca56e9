-- +goose Up
-- Finds the watchers of a card, for its alerts and for the matches of a user who lists it.
DROP INDEX watch_items_watchers;
CREATE INDEX watch_items_watchers ON watch_items (name_key, game_id)
    INCLUDE (user_id, catalog_card_id, is_printing_pinned, alerts_on, created_at);
