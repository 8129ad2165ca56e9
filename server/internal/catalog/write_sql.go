package catalog

const createStagingTableSQL = `
CREATE TEMPORARY TABLE staged_records (
    ordinal integer GENERATED ALWAYS AS IDENTITY, position integer, id text, game_id text, provider_id text,
    set_code text, set_name text, number text, name text, name_es text, rarity text, image_url text,
    name_key text, printing_key text, normal_cents bigint, foil_cents bigint, priced_at timestamptz
) ON COMMIT DROP`

// matchRecordsSQL gives each staged record the id of its card, stored or new.
const matchRecordsSQL = `
-- Serializes catalog writers. Readers and foreign key checks are not blocked.
LOCK TABLE catalog_versions IN EXCLUSIVE MODE;
SET LOCAL work_mem = '64MB';
-- Compiling these one-off statements takes longer than it saves.
SET LOCAL jit = off;
ANALYZE staged_records (ordinal, id, game_id, provider_id);

-- A provider can list one product in two sets. The same one must win on every run.
DELETE FROM staged_records AS record USING staged_records AS winner
WHERE winner.game_id = record.game_id AND winner.provider_id = record.provider_id
  AND (winner.set_code, winner.ordinal) < (record.set_code, record.ordinal);

CREATE TEMPORARY TABLE matched_records ON COMMIT DROP AS
WITH identified AS MATERIALIZED (
    SELECT record.ordinal, record.game_id, record.provider_id, record.printing_key,
           coalesce(by_provider.id, by_id.id) AS card_id
    FROM staged_records AS record
    LEFT JOIN catalog_cards AS by_provider
        ON by_provider.game_id = record.game_id AND by_provider.provider_id = record.provider_id
    LEFT JOIN catalog_cards AS by_id ON by_id.id = record.id
), candidates AS (
    SELECT ordinal, NULL AS card_id, game_id, printing_key, provider_id,
           row_number() OVER (PARTITION BY game_id, printing_key COLLATE "C" ORDER BY provider_id IS NULL, ordinal) AS rank
    FROM identified WHERE card_id IS NULL
    UNION ALL
    SELECT NULL, id, game_id, printing_key, provider_id,
           row_number() OVER (PARTITION BY game_id, printing_key COLLATE "C" ORDER BY provider_id IS NOT NULL, id)
    FROM catalog_cards AS card
    WHERE NOT EXISTS (SELECT FROM identified WHERE identified.card_id = card.id)
), matches AS (
    SELECT ordinal, card_id FROM identified WHERE card_id IS NOT NULL
    UNION ALL
    -- The remaining records and cards of one printing key pair up one to one, unless both have a
    -- provider id: those are distinct products.
    SELECT max(ordinal), max(card_id) FROM candidates
    GROUP BY game_id, printing_key, rank
    HAVING count(*) = 2 AND count(provider_id) < 2
)
SELECT record.*, coalesce(matches.card_id, record.id) AS card_id, matches.card_id IS NULL AS is_new
FROM staged_records AS record LEFT JOIN matches USING (ordinal);
ANALYZE matched_records (card_id, game_id, is_new)`

// matchLorcanaPromosSQL pairs the remaining Lorcana promos by number and name alone. TCGplayer files
// them in a few groups (DLPC, D23), and other sources under their printed sets (P1, P2). A pair is one
// record and one card, of which one has a provider id; any further candidate makes it ambiguous.
const matchLorcanaPromosSQL = `
WITH candidates AS (
    SELECT ordinal, NULL AS card_id, provider_id, set_code, printing_key, name_key
    FROM matched_records WHERE game_id = 'lorcana' AND is_new
    UNION ALL
    SELECT NULL, id, provider_id, set_code, printing_key, name_key
    FROM catalog_cards AS card
    WHERE game_id = 'lorcana' AND NOT EXISTS (SELECT FROM matched_records WHERE card_id = card.id)
), pairs AS (
    SELECT max(ordinal) AS ordinal, max(card_id) AS card_id FROM candidates
    -- Expansions (1, 2) and quests (Q1) have the same code in every source.
    WHERE set_code !~* '^Q?[0-9]+$'
    GROUP BY split_part(printing_key, '|', 2), name_key
    HAVING count(ordinal) = 1 AND count(card_id) = 1 AND count(provider_id) = 1
)
UPDATE matched_records AS record SET card_id = pairs.card_id, is_new = false
FROM pairs WHERE record.ordinal = pairs.ordinal`

// findConflictSQL returns the first record that shares its card with an earlier record, or whose id
// belongs to a card of another game or provider product.
const findConflictSQL = `
SELECT max(position), card_id FROM matched_records GROUP BY card_id HAVING count(*) > 1
UNION ALL
SELECT record.position, record.card_id
FROM matched_records AS record JOIN catalog_cards AS card ON card.id = record.card_id
WHERE card.game_id <> record.game_id OR card.provider_id <> record.provider_id
ORDER BY 1 LIMIT 1`

// applyRecordsSQL writes only the rows that differ, and raises the version of their games. Its
// parameters are the price source and WriteOptions.KeepsStoredCards.
const applyRecordsSQL = `
WITH created_cards AS (
    INSERT INTO catalog_cards (
        id, game_id, provider_id, set_code, set_name, number, name, name_es, rarity, image_url, name_key, printing_key)
    SELECT id, game_id, provider_id, set_code, set_name, number, name, name_es, rarity, image_url, name_key, printing_key
    FROM matched_records WHERE is_new
    RETURNING id
), merged_cards AS (
    SELECT card.id, card.game_id, coalesce(record.provider_id, card.provider_id) AS provider_id,
           record.set_code, record.set_name, record.number, record.name,
           coalesce(record.name_es, card.name_es) AS name_es,
           coalesce(nullif(record.rarity, ''), card.rarity) AS rarity,
           coalesce(record.image_url, card.image_url) AS image_url, record.name_key, record.printing_key
    FROM matched_records AS record JOIN catalog_cards AS card ON card.id = record.card_id
    WHERE NOT $2::boolean
), updated_cards AS (
    UPDATE catalog_cards AS card
    SET provider_id = merged.provider_id, set_code = merged.set_code, set_name = merged.set_name,
        number = merged.number, name = merged.name, name_es = merged.name_es, rarity = merged.rarity,
        image_url = merged.image_url, name_key = merged.name_key, printing_key = merged.printing_key
    FROM merged_cards AS merged
    WHERE card.id = merged.id
      AND (card.provider_id, card.set_code, card.set_name, card.number, card.name, card.name_es,
           card.rarity, card.image_url, card.name_key, card.printing_key)
          IS DISTINCT FROM
          (merged.provider_id, merged.set_code, merged.set_name, merged.number, merged.name, merged.name_es,
           merged.rarity, merged.image_url, merged.name_key, merged.printing_key)
    RETURNING card.id
), changed_prices AS (
    INSERT INTO reference_prices (catalog_card_id, finish, price_usd, source, fetched_at)
    SELECT record.card_id, price.finish, price.cents / 100.0, $1, record.priced_at
    FROM matched_records AS record
    CROSS JOIN LATERAL (VALUES ('normal', record.normal_cents), ('foil', record.foil_cents)) AS price (finish, cents)
    LEFT JOIN reference_prices AS stored ON stored.catalog_card_id = record.card_id AND stored.finish = price.finish
    WHERE price.cents > 0 AND (
        stored.fetched_at IS NULL OR stored.fetched_at < record.priced_at
        OR (stored.fetched_at = record.priced_at AND stored.price_usd * 100 <> price.cents))
    ON CONFLICT (catalog_card_id, finish) DO UPDATE
    SET price_usd = excluded.price_usd, source = excluded.source, fetched_at = excluded.fetched_at
    RETURNING catalog_card_id
), raised_versions AS (
    UPDATE catalog_versions SET version = version + 1
    WHERE game_id = ANY (ARRAY(
        SELECT DISTINCT record.game_id
        FROM (TABLE created_cards UNION ALL TABLE updated_cards UNION ALL TABLE changed_prices) AS changed
        JOIN matched_records AS record ON record.card_id = changed.id))
)
SELECT (SELECT count(*) FROM created_cards), (SELECT count(*) FROM updated_cards), (SELECT count(*) FROM changed_prices)`
