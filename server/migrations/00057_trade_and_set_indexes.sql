-- +goose Up

-- Without these, a query for one user's open trades also reads trades_open, which holds everyone's.
CREATE INDEX trades_open_proposer_id ON trades (proposer_id) WHERE state IN ('proposed', 'countered', 'accepted', 'checking_in');
CREATE INDEX trades_open_owner_id ON trades (owner_id) WHERE state IN ('proposed', 'countered', 'accepted', 'checking_in');

-- Lets the trade sweep start from the few removed listings.
CREATE INDEX listings_removed ON listings (id) WHERE removed_at IS NOT NULL;

-- Lists the printings of a set, for its missing cards.
CREATE INDEX catalog_cards_set_code ON catalog_cards (game_id, set_code);
