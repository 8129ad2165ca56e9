-- Derives every row from seed_users and seed_constants. Random values are hashes of a row's indexes, so
-- they do not depend on the query plan.

-- A uniform value in [0, 1).
CREATE FUNCTION pg_temp.draw_fraction(salt int, user_index int, item_index int) RETURNS float8 LANGUAGE sql IMMUTABLE
RETURN (hashint8extended(hashint4extended(user_index, salt), item_index + 1) & 4294967295)::float8 / 4294967296;

CREATE FUNCTION pg_temp.draw_text(choices text[], fraction float8) RETURNS text LANGUAGE sql IMMUTABLE
RETURN choices[1 + floor(fraction * cardinality(choices))::int];

-- A version 4 UUID.
CREATE FUNCTION pg_temp.build_id(kind text, user_index int, item_index int DEFAULT 0) RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN overlay(overlay(md5(kind || user_index::text || '/' || item_index::text) PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid;

-- Maps 20 slots to games by market share.
CREATE TEMP TABLE seed_games AS
SELECT (row_number() OVER (ORDER BY game_id) - 1)::int AS slot, game_id,
    (SELECT count(*) FROM catalog_cards WHERE game_id = shares.game_id)::int AS printing_count
FROM (VALUES ('pokemon', 8), ('magic', 6), ('yugioh', 3), ('onepiece', 2), ('lorcana', 1)) AS shares (game_id, slot_count),
    generate_series(1, slot_count);

CREATE TEMP TABLE seed_printings AS
SELECT (row_number() OVER (PARTITION BY game_id ORDER BY md5(id)) - 1)::int AS popularity_rank, id, game_id, set_code, name_key
FROM catalog_cards;

ANALYZE seed_constants, seed_users, seed_games, seed_printings;

-- The indexes past card_count are watch items. The exponent gives a game's top 1% of printings 16% of the draws.
CREATE TEMP TABLE seed_cards AS
SELECT user_index, card_index, card_index < listing_count AS is_listed, card_index >= card_count AS is_watched,
    printing.id AS catalog_card_id, printing.game_id, set_code, name_key,
    pg_temp.draw_text('{M,NM,NM,NM,NM,NM,NM,NM,NM,NM,NM,NM,LP,LP,LP,LP,MP,MP,HP,DMG}', pg_temp.draw_fraction(3, user_index, card_index)) AS condition,
    pg_temp.draw_text('{normal,normal,normal,normal,foil}', pg_temp.draw_fraction(4, user_index, card_index)) AS finish,
    pg_temp.draw_text('{es,es,es,es,en,en,en,en,en,ja}', pg_temp.draw_fraction(5, user_index, card_index)) AS language,
    now - pg_temp.draw_fraction(6, user_index, card_index) * interval '180 days' AS created_at
FROM seed_constants, seed_users
CROSS JOIN generate_series(0, card_count - 1 + CASE WHEN is_pro THEN 30 ELSE 0 END) AS card_index
JOIN seed_games game ON slot = floor(pg_temp.draw_fraction(1, user_index, card_index) * 20)::int
JOIN seed_printings printing ON printing.game_id = game.game_id
    AND popularity_rank = floor(pg_temp.draw_fraction(2, user_index, card_index) ^ 2.5::float8 * printing_count)::int;

-- Each user owns 4 trades, on their first 4 listings, with others of their group. 10% of the users own an
-- accepted trade and 20% a proposed one.
CREATE TEMP TABLE seed_trades AS
SELECT user_index, trade_index, pg_temp.build_id('trade', user_index, trade_index) AS id,
    pg_temp.build_id('channel', user_index, trade_index) AS channel_id, pg_temp.build_id('listing', user_index, trade_index) AS listing_id,
    pg_temp.build_id('user', user_index) AS owner_id,
    pg_temp.build_id('user', user_index / 10 * 10 + (user_index + trade_index + 1) % 10) AS proposer_id,
    pg_temp.build_id('zone', user_index / 10 * 10) AS safe_zone_id, currency, state, created_at,
    CASE WHEN state IN ('proposed', 'accepted') THEN now + interval '3 days' ELSE created_at + interval '1 day' END AS meet_at
FROM seed_constants, seed_users, generate_series(0, 3) AS trade_index,
    LATERAL (SELECT now - interval '2 days' - pg_temp.draw_fraction(7, user_index, trade_index) * interval '25 days' AS created_at,
        CASE WHEN trade_index = 0 AND user_index % 10 = 5 THEN 'accepted'
            WHEN trade_index = 1 AND user_index % 10 IN (3, 5) THEN 'proposed'
            WHEN trade_index = 3 THEN 'cancelled' ELSE 'completed' END AS state) AS drawn;

ANALYZE seed_cards, seed_trades;

INSERT INTO ratings (id, trade_id, rater_id, ratee_id, stars, comment, created_at)
SELECT pg_temp.build_id('rating', user_index, trade_index * 2 + side), id, rater_id, ratee_id,
    5 - floor(pg_temp.draw_fraction(8 + side, user_index, trade_index) ^ 3 * 5), 'Todo perfecto, muy puntual.', meet_at
FROM seed_trades, LATERAL (VALUES (0, owner_id, proposer_id), (1, proposer_id, owner_id)) AS sides (side, rater_id, ratee_id)
WHERE state = 'completed';

INSERT INTO users (id, email_hash, email_ciphertext, display_name, game_ids, currency, terms_accepted_at, pro_expires_at,
    rating_sum, rating_count, trade_count, created_at, suspended_at, billing_account_id)
SELECT pg_temp.build_id('user', user_index), email_hash, email_ciphertext, 'Coleccionista ' || user_index, '["pokemon", "magic"]', currency,
    now - interval '1 year', CASE WHEN is_pro THEN now + interval '1 year' END,
    rating_sum, rating_count, rating_count, now - interval '1 year', CASE WHEN is_suspended THEN now END, pg_temp.build_id('billing', user_index)
FROM seed_constants, seed_users
JOIN (SELECT ratee_id, sum(stars) AS rating_sum, count(*) AS rating_count FROM ratings GROUP BY ratee_id) AS totals
    ON ratee_id = pg_temp.build_id('user', user_index)
ORDER BY user_index;

-- A Pro user's 2 other regions are the homes of the next user and of a user 2 groups later.
INSERT INTO regions (id, user_id, name, lat, lng, radius_km, is_home, created_at)
SELECT pg_temp.build_id('region', owner.user_index, index_offset), pg_temp.build_id('user', owner.user_index),
    resident.city, resident.lat, resident.lng, 25, index_offset = 0, now - interval '1 year' + index_offset * interval '1 day'
FROM seed_constants, seed_users owner, unnest('{0,1,20}'::int[]) AS index_offset, seed_users resident
WHERE (index_offset = 0 OR owner.is_pro) AND resident.user_index = (owner.user_index + index_offset) % user_count;

-- Blocks cross groups, so that they cancel no trade.
INSERT INTO blocks (blocker_id, blocked_id, created_at)
SELECT pg_temp.build_id('user', user_index), pg_temp.build_id('user', (user_index + index_offset) % user_count), now - interval '30 days'
FROM seed_constants, seed_users, unnest('{11,23}'::int[]) AS index_offset
WHERE user_index % 10 IN (5, 7);

INSERT INTO sessions (id, user_id, created_at, expires_at)
SELECT pg_temp.build_id('session', user_index), pg_temp.build_id('user', user_index), now, now + interval '30 days'
FROM seed_constants, seed_users;

INSERT INTO safe_zones (id, name, place_ref, lat, lng, category, approval_state, created_at)
SELECT pg_temp.build_id('zone', user_index), 'Punto ' || user_index, 'dataset/' || user_index, lat, lng,
    pg_temp.draw_text('{store,mall,police,library}', pg_temp.draw_fraction(10, user_index, 0)), 'approved', now - interval '1 year'
FROM seed_constants, seed_users WHERE user_index % 10 = 0;

INSERT INTO collection_versions (user_id, version) SELECT pg_temp.build_id('user', user_index), 1 + card_count / 100 FROM seed_users;

INSERT INTO folders (id, user_id, name, sort_order, is_deleted, version, name_edited_at, sort_order_edited_at)
SELECT pg_temp.build_id('folder', user_index, folder_index), pg_temp.build_id('user', user_index), 'Carpeta ' || folder_index,
    folder_index, false, 1, now - interval '1 year', now - interval '1 year'
FROM seed_constants, seed_users, generate_series(0, 2) AS folder_index;

-- The first card of each accepted trade's owner has one of its 2 copies reserved.
INSERT INTO owned_cards (id, user_id, folder_id, catalog_card_id, condition, finish, language, quantity, reserved_qty, version, created_at,
    folder_id_edited_at, catalog_card_id_edited_at, condition_edited_at, finish_edited_at, language_edited_at, quantity_edited_at, est_price_edited_at)
SELECT pg_temp.build_id('card', user_index, card_index), pg_temp.build_id('user', user_index), pg_temp.build_id('folder', user_index, card_index % 3),
    catalog_card_id, condition, finish, language, CASE WHEN card_index % 4 = 0 THEN 2 ELSE 1 END, (card_index = 0 AND user_index % 10 = 5)::int,
    1 + card_index / 100, created_at, created_at, created_at, created_at, created_at, created_at, created_at, created_at
FROM seed_cards WHERE NOT is_watched ORDER BY user_index, card_index;

-- Listings are stored in the order of publication, which scatters each user's and each city's rows.
INSERT INTO listings (id, user_id, owned_card_id, mode, state, quantity, reserved_qty, available_qty, is_withdrawn, ask_price_amount,
    ask_price_currency, note, boost_requested, boosted, created_at, lat, lng, cell, catalog_card_id, condition, finish, language,
    game_id, set_code, name_key)
SELECT pg_temp.build_id('listing', user_index, card_index), pg_temp.build_id('user', user_index), pg_temp.build_id('card', user_index, card_index),
    mode, 'active', quantity, reserved_qty, quantity - reserved_qty, false,
    CASE WHEN mode <> 'trade' THEN 1 + pg_temp.draw_fraction(11, user_index, card_index) ^ 4 * 500 END, CASE WHEN mode <> 'trade' THEN currency END,
    CASE WHEN card_index % 3 = 0 THEN 'En funda desde el sobre.' ELSE '' END, is_boosted, is_boosted, created_at, lat, lng, cell,
    catalog_card_id, condition, finish, language, game_id, set_code, name_key
FROM seed_cards JOIN seed_users USING (user_index),
    LATERAL (SELECT CASE WHEN card_index % 4 = 0 THEN 2 ELSE 1 END AS quantity, (card_index = 0 AND user_index % 10 = 5)::int AS reserved_qty,
        is_pro AND card_index % 5 = 1 AS is_boosted,
        CASE WHEN card_index < 4 THEN 'either'
            ELSE pg_temp.draw_text('{trade,sell,either,either}', pg_temp.draw_fraction(12, user_index, card_index)) END AS mode) AS drawn
WHERE is_listed ORDER BY created_at;

INSERT INTO watch_items (user_id, catalog_card_id, is_printing_pinned, alerts_on, created_at, game_id, name_key)
SELECT DISTINCT ON (user_index, game_id, name_key)
    pg_temp.build_id('user', user_index), catalog_card_id, card_index % 4 = 0, card_index % 10 <> 0, created_at, game_id, name_key
FROM seed_cards WHERE is_watched ORDER BY user_index, game_id, name_key, card_index;

INSERT INTO chat_channels (id, first_member_id, second_member_id, last_sequence, first_read_sequence, second_read_sequence, created_at)
SELECT channel_id, proposer_id, owner_id, 5, 5, 4, created_at FROM seed_trades ORDER BY created_at;

INSERT INTO chat_messages (id, channel_id, sequence, sender_id, kind, text_ciphertext, is_flagged, created_at)
SELECT pg_temp.build_id('message', user_index, trade_index * 10 + sequence), channel_id, sequence,
    CASE WHEN sequence % 2 = 1 THEN proposer_id ELSE owner_id END, CASE WHEN sequence = 1 THEN 'proposed' ELSE 'text' END,
    CASE WHEN sequence > 1 THEN message_ciphertext END, false, created_at + sequence * interval '1 minute' AS sent_at
FROM seed_constants, seed_trades, generate_series(1, 5) AS sequence ORDER BY sent_at;

INSERT INTO trades (id, listing_id, proposer_id, owner_id, chat_channel_id, state, revision, meet_at, has_owner_countered,
    proposer_check_in_at, owner_check_in_at, completed_at, remind_at, created_at, updated_at)
SELECT id, listing_id, proposer_id, owner_id, channel_id, state, 1, meet_at, false, completed_at, completed_at, completed_at,
    CASE WHEN state = 'accepted' THEN meet_at - interval '1 hour' END, created_at, coalesce(completed_at, created_at)
FROM seed_trades, LATERAL (SELECT CASE WHEN state = 'completed' THEN meet_at END AS completed_at) AS completion ORDER BY created_at;

INSERT INTO trade_offers (trade_id, revision, author_id, cash_amount, cash_currency, cash_payer_id, safe_zone_id, meet_at, created_at)
SELECT id, 1, proposer_id, 10, currency, proposer_id, safe_zone_id, meet_at, created_at FROM seed_trades ORDER BY created_at;

INSERT INTO trade_items (trade_id, revision, line_index, owned_card_id, listing_id, from_user_id, quantity, catalog_card_id,
    condition, finish, language, ask_price_amount, ask_price_currency)
SELECT trade.id, 1, 0, owned_card_id, listing_id, owner_id, 1, catalog_card_id, condition, finish, language, ask_price_amount, ask_price_currency
FROM seed_trades trade JOIN listings ON listings.id = listing_id ORDER BY trade.created_at;

INSERT INTO notifications (id, user_id, batch_id, kind, actor_id, trade_id, is_read, created_at)
SELECT pg_temp.build_id(kind, user_index, trade_index), user_id, pg_temp.build_id(kind, user_index, trade_index), kind, actor_id, id,
    state IN ('completed', 'cancelled'), created_at + delay
FROM seed_trades, LATERAL (VALUES ('trade_proposed', owner_id, proposer_id, interval '0'), ('message', proposer_id, owner_id, interval '4 minutes'))
    AS kinds (kind, user_id, actor_id, delay)
ORDER BY created_at;

INSERT INTO value_snapshots (user_id, date, value_usd)
SELECT pg_temp.build_id('user', user_index), (now AT TIME ZONE 'UTC')::date - day_count,
    round((card_count * (2 + pg_temp.draw_fraction(13, user_index, day_count)))::numeric, 4)
FROM seed_constants, seed_users, generate_series(1, 14) AS day_count ORDER BY day_count DESC, user_index;

INSERT INTO exchange_rates (currency, units_per_usd, fetched_at)
SELECT currency, units_per_usd, now
FROM seed_constants, (VALUES ('MXN', 18.4), ('EUR', 0.87), ('COP', 3900), ('PEN', 3.5), ('UYU', 40)) AS rates (currency, units_per_usd)
ON CONFLICT (currency) DO NOTHING;
