package accountdata

// Every query names its columns, so that a new secret column is not exported by accident.
// Amounts are cast to text, since a JSON reader would parse a number as a float.

const isOwnTrade = `(trades.proposer_id = @user OR trades.owner_id = @user)`

const printingColumns = `catalog_card_id, cards.game_id, cards.name, cards.set_code, cards.set_name, cards.number`

const printingJoin = ` JOIN catalog_cards AS cards ON cards.id = catalog_card_id `

const profileQuery = `
	SELECT id, display_name, avatar_key, game_ids, currency, shares_watchlist_overlap, muted_topics, terms_accepted_at,
		pro_expires_at, has_used_trial, billing_account_id, rating_sum, rating_count, trade_count, created_at
	FROM users WHERE id = @user`

const messagesQuery = `
	SELECT messages.id, trades.id AS trade_id, sender_id, kind, text_ciphertext, is_flagged, messages.created_at
	FROM trades JOIN chat_messages AS messages ON channel_id = chat_channel_id
	WHERE ` + isOwnTrade + ` ORDER BY trades.created_at, trades.id, sequence`

// listQueries holds the query of each array in the document, by key.
var listQueries = map[string]string{
	"regions": `
		SELECT id, name, lat, lng, radius_km, is_home, created_at FROM regions WHERE user_id = @user ORDER BY created_at`,
	"sessions": `
		SELECT created_at, expires_at, language AS push_language
		FROM sessions LEFT JOIN push_tokens ON session_id = sessions.id WHERE user_id = @user ORDER BY created_at`,
	"folders": `
		SELECT id, name, sort_order, is_deleted FROM folders WHERE user_id = @user ORDER BY sort_order, id`,
	"cards": `
		SELECT owned_cards.id, folder_id, ` + printingColumns + `, condition, finish, language, quantity, reserved_qty,
			est_price_amount::text, est_price_currency, created_at
		FROM owned_cards` + printingJoin + `WHERE user_id = @user ORDER BY created_at, owned_cards.id`,
	"imports": `
		SELECT id, state, file_name, format, total_quantity, matched_quantity, unconfirmed_quantity, unresolved_quantity,
			skipped_quantity, kept_quantity, created_at, committed_at
		FROM imports WHERE user_id = @user ORDER BY created_at`,
	"import_rows": `
		SELECT import_id, line, name, printing, game_id, quantity, status, cause, invalid_value, catalog_card_id, condition,
			finish, language, folder_name, price_amount::text, price_currency
		FROM imports JOIN import_rows ON import_id = imports.id WHERE user_id = @user ORDER BY created_at, import_id, row_index`,
	"listings": `
		SELECT listings.id, owned_card_id, ` + printingColumns + `, condition, finish, language, mode, state, quantity,
			reserved_qty, ask_price_amount::text, ask_price_currency, note, boosted, lat, lng, created_at, removed_at,
			ARRAY(SELECT photo_id FROM listing_photos WHERE listing_id = listings.id ORDER BY sort_index) AS photo_keys
		FROM listings` + printingJoin + `WHERE user_id = @user ORDER BY created_at`,
	"trades": `
		SELECT trades.id, listing_id, proposer_id, owner_id, users.display_name AS counterparty_name, state, revision,
			meet_at, proposer_check_in_at, owner_check_in_at, completed_at, trades.created_at
		FROM trades JOIN users ON users.id IN (proposer_id, owner_id) AND users.id <> @user
		WHERE ` + isOwnTrade + ` ORDER BY trades.created_at`,
	"trade_offers": `
		SELECT trade_id, offers.revision, author_id, cash_amount::text, cash_currency, cash_payer_id,
			safe_zones.name AS safe_zone_name, offers.meet_at, offers.created_at
		FROM trades JOIN trade_offers AS offers ON trade_id = trades.id JOIN safe_zones ON safe_zones.id = safe_zone_id
		WHERE ` + isOwnTrade + ` ORDER BY trades.created_at, trade_id, offers.revision`,
	"trade_items": `
		SELECT trade_id, items.revision, from_user_id, ` + printingColumns + `, condition, finish, language, quantity,
			ask_price_amount::text, ask_price_currency
		FROM trades JOIN trade_items AS items ON trade_id = trades.id` + printingJoin + `
		WHERE ` + isOwnTrade + ` ORDER BY trades.created_at, trade_id, items.revision, line_index`,
	"ratings": `
		SELECT id, trade_id, rater_id, ratee_id, stars, comment, created_at
		FROM ratings WHERE rater_id = @user OR ratee_id = @user ORDER BY created_at`,
	"watchlist": `
		SELECT ` + printingColumns + `, is_printing_pinned, alerts_on, created_at
		FROM watch_items` + printingJoin + `WHERE user_id = @user ORDER BY created_at`,
	"blocks": `
		SELECT blocked_id, display_name AS blocked_name, blocks.created_at
		FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = @user ORDER BY blocks.created_at`,
	"reports": `
		SELECT id, target_user_id, target_display_name, reason, details, listing_id, trade_id, message_id, rating_id, state,
			created_at, resolved_at
		FROM reports WHERE reporter_id = @user ORDER BY created_at`,
	"suggested_zones": `
		SELECT id, name, category, lat, lng, approval_state, created_at
		FROM safe_zones WHERE suggested_by = @user ORDER BY created_at`,
	"notifications": `
		SELECT id, kind, actor_id, trade_id, listing_id, catalog_card_id, is_read, created_at
		FROM notifications WHERE user_id = @user ORDER BY created_at`,
	"purchases": `
		SELECT store, product_id, status, is_trial, will_renew, expires_at, checked_at
		FROM purchases WHERE user_id = @user ORDER BY expires_at`,
	"value_history": `
		SELECT date, value_usd::text FROM value_snapshots WHERE user_id = @user ORDER BY date`,
	"photos": `
		SELECT id AS key, purpose, touched_at FROM photos WHERE user_id = @user ORDER BY touched_at`,
}
