package accountdata

// isOwnChannel goes through the channel's trade, whose parties are indexed.
const isOwnChannel = `id IN (SELECT chat_channel_id FROM trades WHERE ` + isOwnTrade + `)`

// hasDeletedCounterparty matches the user's trades that nobody can open after this deletion.
const hasDeletedCounterparty = isOwnTrade + ` AND EXISTS (
	SELECT FROM users WHERE users.id IN (proposer_id, owner_id) AND deleted_at IS NOT NULL)`

// deletionStatements are in foreign key order. The schema's cascades delete the dependent rows.
var deletionStatements = []string{
	// Sending a message locks its channel and no user.
	`SELECT FROM chat_channels WHERE ` + isOwnChannel + ` ORDER BY id FOR NO KEY UPDATE`,

	`DELETE FROM reports WHERE reporter_id = @user OR target_user_id = @user`,
	`DELETE FROM blocks WHERE blocker_id = @user OR blocked_id = @user`,
	`DELETE FROM ratings WHERE ratee_id = @user`,
	`UPDATE ratings SET rater_id = NULL, comment = NULL WHERE rater_id = @user`,

	`DELETE FROM chat_messages WHERE kind = 'text' AND sender_id = @user
		AND channel_id IN (SELECT id FROM chat_channels WHERE ` + isOwnChannel + `)`,
	// A channel's summary and read markers expect last_sequence to name a stored message.
	`UPDATE chat_channels SET (last_sequence, first_read_sequence, second_read_sequence) = (
		SELECT max(sequence), least(first_read_sequence, max(sequence)), least(second_read_sequence, max(sequence))
		FROM chat_messages WHERE channel_id = chat_channels.id
	) WHERE ` + isOwnChannel,
	`DELETE FROM chat_messages WHERE channel_id IN (SELECT chat_channel_id FROM trades WHERE ` + hasDeletedCounterparty + `)`,
	`WITH deleted_trades AS (DELETE FROM trades WHERE ` + hasDeletedCounterparty + ` RETURNING chat_channel_id)
		DELETE FROM chat_channels WHERE id IN (SELECT chat_channel_id FROM deleted_trades)`,

	`DELETE FROM listing_alerts WHERE listing_id IN (SELECT id FROM listings WHERE user_id = @user)`,
	`DELETE FROM listings WHERE user_id = @user`,
	`DELETE FROM owned_cards WHERE user_id = @user`,
	`DELETE FROM folders WHERE user_id = @user`,
	`DELETE FROM collection_edit_results WHERE user_id = @user`,
	`DELETE FROM collection_versions WHERE user_id = @user`,
	`DELETE FROM imports WHERE user_id = @user`,
	`DELETE FROM value_snapshots WHERE user_id = @user`,

	`DELETE FROM watch_items WHERE user_id = @user`,
	`DELETE FROM notifications WHERE user_id = @user OR actor_id = @user`,
	`DELETE FROM purchases WHERE user_id = @user`,
	`DELETE FROM regions WHERE user_id = @user`,
	`UPDATE safe_zones SET suggested_by = NULL WHERE suggested_by = @user`,
}

// clearUserStatement leaves only the id, which the counterparties' trades refer to.
const clearUserStatement = `
	UPDATE users SET email_hash = NULL, email_ciphertext = NULL, display_name = DEFAULT, avatar_key = NULL,
		game_ids = DEFAULT, currency = 'USD', shares_watchlist_overlap = DEFAULT, muted_topics = DEFAULT,
		terms_accepted_at = NULL,
		pro_expires_at = NULL, has_used_trial = DEFAULT, billing_account_id = DEFAULT,
		rating_sum = DEFAULT, rating_count = DEFAULT, trade_count = DEFAULT,
		suspended_at = NULL, created_at = @now, deleted_at = @now
	WHERE id = @user`
