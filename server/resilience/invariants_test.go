package resilience

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const reservedItems = `(SELECT item.* FROM trade_items item JOIN trades ON (trades.id, trades.revision) = (item.trade_id, item.revision)
	WHERE state IN ('accepted', 'checking_in')) reserved_items`

// violationQueries select the rows that break each invariant.
var violationQueries = map[string]string{
	"a card's reserved_qty is the sum over accepted trades": `SELECT id, reserved_qty, expected FROM owned_cards
		FULL JOIN (SELECT owned_card_id AS id, sum(quantity) AS expected FROM ` + reservedItems + ` GROUP BY 1) sums USING (id)
		WHERE reserved_qty IS DISTINCT FROM coalesce(expected, 0)`,
	"a listing's reserved_qty is the sum over accepted trades": `SELECT id, reserved_qty FROM listings
		WHERE reserved_qty <> (SELECT coalesce(sum(quantity), 0) FROM ` + reservedItems + ` WHERE listing_id = listings.id)`,
	"an open listing fits its card": `SELECT listing.id, listing.quantity, card.quantity FROM listings listing
		JOIN owned_cards card ON card.id = listing.owned_card_id
		WHERE state <> 'closed' AND (listing.quantity > card.quantity OR available_qty > card.quantity - card.reserved_qty
			OR listing.condition <> card.condition)`,
	"no card is in a deleted folder": `SELECT owned_cards.id FROM owned_cards JOIN folders ON folders.id = folder_id WHERE is_deleted`,
	"a trade's state is its last chat event": `SELECT trades.id, state, kind FROM trades
		LEFT JOIN LATERAL (SELECT kind FROM chat_messages WHERE channel_id = chat_channel_id ORDER BY sequence DESC LIMIT 1) event ON true
		WHERE state IS DISTINCT FROM CASE kind WHEN 'checked_in' THEN 'checking_in' WHEN 'unfulfillable' THEN 'cancelled' ELSE kind END`,
	"no trade event is stored twice": `SELECT channel_id, kind FROM chat_messages WHERE kind <> 'countered'
		GROUP BY channel_id, kind, sender_id HAVING count(*) > 1`,
	"no offer is stored twice": `SELECT author_id, cash_amount FROM trade_offers GROUP BY 1, 2 HAVING count(*) > 1`,
	"trade_count is the number of completed trades": `SELECT id, trade_count FROM users WHERE deleted_at IS NULL
		AND trade_count <> (SELECT count(*) FROM trades WHERE state = 'completed' AND users.id IN (proposer_id, owner_id))`,
	"PostgreSQL counted no deadlock": `SELECT deadlocks FROM pg_stat_database WHERE datname = current_database() AND deadlocks > 0`,
}

// storedRecordsQuery selects every record. A listing that was already closed needs no withdrawal.
const storedRecordsQuery = `
	SELECT user_id, 'folder' AS kind, id AS subject_id FROM folders WHERE NOT is_deleted
	UNION SELECT user_id, 'listing', id FROM listings
	UNION SELECT user_id, note, id FROM listings
	UNION SELECT user_id, 'withdrawal', id FROM listings WHERE is_withdrawn OR state = 'closed'
	UNION SELECT blocker_id, 'block', blocked_id FROM blocks
	UNION SELECT author_id, 'revision ' || revision, trade_id FROM trade_offers
	UNION SELECT unnest(ARRAY[proposer_id, owner_id]), 'cancelled state', id FROM trades WHERE state = 'cancelled'
	UNION SELECT sender_id, kind, trades.id FROM chat_messages JOIN trades ON chat_channel_id = channel_id WHERE sender_id IS NOT NULL`

// assertInvariants stops the replicas, then compares the database with itself and with the ledger.
func (w *workload) assertInvariants() {
	w.stopReplicas()
	for invariant, query := range violationQueries {
		var violations []string
		require.NoError(w.t, w.App.DB.Raw("SELECT violation::text FROM ("+query+") violation").Scan(&violations).Error)
		assert.Empty(w.t, violations, invariant)
	}
	w.assertCardsAreConserved()
	w.assertAcknowledgedWritesAreStored()
}

// assertCardsAreConserved expects each user to own their edits plus what they received minus what they
// gave, and a deleted user to own nothing.
func (w *workload) assertCardsAreConserved() {
	expected := lo.OmitBy(w.ledger.quantities, func(key holding, quantity int) bool { return quantity == 0 || w.ledger.deletedUserIDs[key.UserID] })
	type holdingRow struct {
		UserID        uuid.UUID
		CatalogCardID string
		Quantity      int
	}
	var rows []holdingRow
	const query = "SELECT user_id, catalog_card_id, sum(quantity) AS quantity FROM owned_cards WHERE quantity > 0 GROUP BY 1, 2"
	require.NoError(w.t, w.App.DB.Raw(query).Scan(&rows).Error)
	actual := lo.SliceToMap(rows, func(row holdingRow) (holding, int) { return holding{row.UserID, row.CatalogCardID}, row.Quantity })
	assert.Equal(w.t, expected, actual, "cards are conserved")
}

func (w *workload) assertAcknowledgedWritesAreStored() {
	var records []record
	require.NoError(w.t, w.App.DB.Raw(storedRecordsQuery).Scan(&records).Error)
	for key, isExpected := range w.ledger.isStoredByRecord {
		if !w.ledger.deletedUserIDs[key.UserID] && !w.ledger.deletedUserIDs[key.SubjectID] {
			assert.Equal(w.t, isExpected, lo.Contains(records, key), "acknowledged write is stored: %v", key)
		}
	}
}
