package trade

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
)

// ListOpenCounterpartyIDs returns the users who have an open trade with userID.
func ListOpenCounterpartyIDs(db *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	trades, err := listOpenTrades(db, userID)
	return lo.UniqMap(trades, func(trade *Trade, _ int) uuid.UUID { return trade.GetCounterpartyID(userID) }), err
}

// CancelOpenTrades cancels each open trade of userID. The caller has locked userID and every counterparty.
func (s *Service) CancelOpenTrades(tx *database.Tx, userID uuid.UUID) error {
	trades, err := listOpenTrades(tx.DB, userID)
	if err != nil {
		return err
	}
	for _, trade := range trades {
		if err := s.closeTrade(tx, trade, StateCancelled, chat.KindCancelled, nil); err != nil {
			return err
		}
	}
	return nil
}

func listOpenTrades(db *gorm.DB, userID uuid.UUID) ([]*Trade, error) {
	var trades []*Trade
	err := queryUserTrades(db, userID).Where("state IN ?", openStates).Find(&trades).Error
	return trades, err
}
