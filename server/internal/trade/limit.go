package trade

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
)

// CountOpenTrades returns how many trades count toward userID's free limit.
func CountOpenTrades(db *gorm.DB, userID uuid.UUID, now time.Time) (int, error) {
	return database.CountRows(queryCountedTrades(db, userID, now))
}

// queryCountedTrades selects the open trades that userID proposed, countered or accepted. It leaves out
// unanswered incoming proposals, proposals whose meeting time has passed, and overdue trades.
func queryCountedTrades(db *gorm.DB, userID uuid.UUID, now time.Time) *gorm.DB {
	return queryUserTrades(db, userID).Where(
		"(state IN ? AND meet_at > ?) OR (state IN ? AND meet_at > ? AND (proposer_id = ? OR has_owner_countered))",
		reservingStates, now.Add(-expiryDelay), negotiatingStates, now, userID)
}

// requireCommitmentAllowed guards proposing, countering and accepting, each of which makes the trade
// count for the actor. The limit never blocks a trade that already counts.
func (s *Service) requireCommitmentAllowed(tx *database.Tx, parties Parties, tradeID uuid.UUID) error {
	if err := parties.requireContactAllowed(tx.DB); err != nil {
		return err
	}
	now := s.clock()
	var countedIDs []uuid.UUID
	if err := queryCountedTrades(tx.DB, parties.Actor.ID, now).Pluck("id", &countedIDs).Error; err != nil {
		return err
	}
	if slices.Contains(countedIDs, tradeID) {
		return nil
	}
	return parties.Actor.CheckLimit(account.TradeLimit, len(countedIDs), now)
}
