-- +goose Up
CREATE TABLE catalog_versions (
    game_id text PRIMARY KEY,
    -- Raised by each transaction that changes the game's cards or prices.
    version bigint NOT NULL DEFAULT 0
);
INSERT INTO catalog_versions (game_id) VALUES ('magic'), ('pokemon'), ('yugioh'), ('lorcana'), ('onepiece');

CREATE TABLE catalog_cards (
    id text PRIMARY KEY CHECK (char_length(id) BETWEEN 1 AND 80),
    game_id text NOT NULL CHECK (game_id IN ('magic', 'pokemon', 'yugioh', 'lorcana', 'onepiece')),
    provider_id text CHECK (provider_id <> ''),
    set_code text NOT NULL CHECK (set_code <> ''),
    set_name text NOT NULL CHECK (set_name <> ''),
    number text NOT NULL CHECK (number <> ''),
    name text NOT NULL CHECK (name <> ''),
    name_es text CHECK (name_es <> ''),
    rarity text NOT NULL,
    image_url text CHECK (image_url <> ''),
    -- The normalized English name, shared by all printings of a card within its game.
    name_key text NOT NULL CHECK (name_key <> ''),
    -- The normalized set, number and full name. Distinct provider products can share it.
    printing_key text NOT NULL
);
CREATE UNIQUE INDEX catalog_cards_provider_id ON catalog_cards (game_id, provider_id) WHERE provider_id IS NOT NULL;
CREATE INDEX catalog_cards_name_key ON catalog_cards (game_id, name_key);

CREATE TABLE reference_prices (
    catalog_card_id text NOT NULL REFERENCES catalog_cards (id) ON DELETE CASCADE,
    finish text NOT NULL CHECK (finish IN ('normal', 'foil')),
    price_usd numeric(14, 2) NOT NULL CHECK (price_usd > 0),
    source text NOT NULL CHECK (source <> ''),
    fetched_at timestamptz NOT NULL,
    PRIMARY KEY (catalog_card_id, finish)
);

CREATE TABLE exchange_rates (
    currency text PRIMARY KEY CHECK (currency ~ '^[A-Z]{3}$'),
    units_per_usd numeric NOT NULL CHECK (units_per_usd > 0),
    fetched_at timestamptz NOT NULL
);

-- Outlives a sync, so that a later printing of a card gets its Spanish name at once.
CREATE TABLE spanish_names (
    game_id text NOT NULL REFERENCES catalog_versions (game_id),
    name text NOT NULL,
    name_es text NOT NULL CHECK (name_es <> ''),
    PRIMARY KEY (game_id, name)
);

-- The newest provider build that was written completely.
CREATE TABLE provider_builds (
    game_id text PRIMARY KEY REFERENCES catalog_versions (game_id),
    built_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE provider_builds, spanish_names, exchange_rates, reference_prices, catalog_cards, catalog_versions;
