package trade

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
)

const pageSize = 30

// Scope narrows a list of trades. The zero value selects all.
type Scope string

const (
	ScopeOpen   Scope = "open"
	ScopeClosed Scope = "closed"
)

// View is a trade as one of its parties sees it.
type View struct {
	*Trade
	Offer *Offer
	// PreviousOffer is set while the state is StateCountered.
	PreviousOffer *Offer
	Counterparty  *account.User
	Chat          chat.Summary
}

type sortKey struct {
	UpdatedAt time.Time
	ID        uuid.UUID
}

func (s *Service) GetTrade(ctx context.Context, userID, tradeID uuid.UUID) (*View, error) {
	if err := s.expireUserTrades(ctx, userID); err != nil {
		return nil, err
	}
	return s.getView(ctx, userID, tradeID)
}

// GetStoredTrade does not check the caller. It serves the delivery of an event, which names its recipients.
func (s *Service) GetStoredTrade(ctx context.Context, tradeID uuid.UUID) (*Trade, error) {
	return database.TakeRow[Trade](s.db.WithContext(ctx).Where("id = ?", tradeID), "trade")
}

// ListTrades returns userID's trades, the most recently changed first.
func (s *Service) ListTrades(ctx context.Context, userID uuid.UUID, scope Scope, cursor *string) (database.Page[View], error) {
	lastKey, err := database.DecodeCursor[sortKey](cursor)
	if err != nil {
		return database.Page[View]{}, err
	}
	if err := s.expireUserTrades(ctx, userID); err != nil {
		return database.Page[View]{}, err
	}
	db := s.db.WithContext(ctx)
	query := queryUserTrades(db, userID).Order("updated_at DESC, id DESC").Limit(pageSize + 1)
	switch scope {
	case ScopeOpen:
		query = query.Where("state IN ?", openStates)
	case ScopeClosed:
		query = query.Where("state NOT IN ?", openStates)
	}
	if lastKey != nil {
		query = query.Where("(updated_at, id) < (?, ?)", lastKey.UpdatedAt, lastKey.ID)
	}
	var trades []*Trade
	if err := query.Find(&trades).Error; err != nil || len(trades) == 0 {
		return database.Page[View]{}, err
	}
	views, err := s.buildViews(db, userID, trades)
	if err != nil {
		return database.Page[View]{}, err
	}
	return database.NewPage(views, pageSize, func(view View) sortKey { return sortKey{view.UpdatedAt, view.ID} })
}

// CountUnreadMessages covers all of userID's trades, open and closed.
func (s *Service) CountUnreadMessages(ctx context.Context, userID uuid.UUID) (int, error) {
	if err := s.expireUserTrades(ctx, userID); err != nil {
		return 0, err
	}
	db := s.db.WithContext(ctx)
	return s.chats.CountUnread(db, userID, queryUserTrades(db, userID).Select("chat_channel_id"))
}

func (s *Service) getView(ctx context.Context, userID, tradeID uuid.UUID) (*View, error) {
	db := s.db.WithContext(ctx)
	trade, err := getUserTrade(db, userID, tradeID)
	if err != nil {
		return nil, err
	}
	views, err := s.buildViews(db, userID, []*Trade{trade})
	if err != nil {
		return nil, err
	}
	return &views[0], nil
}

// buildViews runs the same number of queries for any number of trades.
func (s *Service) buildViews(db *gorm.DB, userID uuid.UUID, trades []*Trade) ([]View, error) {
	var offerKeys []offerKey
	var counterpartyIDs, channelIDs []uuid.UUID
	for _, trade := range trades {
		offerKeys = append(offerKeys, offerKey{trade.ID, trade.Revision})
		if trade.State == StateCountered {
			offerKeys = append(offerKeys, offerKey{trade.ID, trade.Revision - 1})
		}
		counterpartyIDs = append(counterpartyIDs, trade.GetCounterpartyID(userID))
		channelIDs = append(channelIDs, trade.ChatChannelID)
	}
	offers, err := getOffers(db, offerKeys)
	if err != nil {
		return nil, err
	}
	counterparties, err := account.GetUsers(db, counterpartyIDs...)
	if err != nil {
		return nil, err
	}
	summaries, err := s.chats.GetSummaries(db, userID, channelIDs)
	if err != nil {
		return nil, err
	}
	return lo.Map(trades, func(trade *Trade, _ int) View {
		return View{
			Trade:         trade,
			Offer:         offers[offerKey{trade.ID, trade.Revision}],
			PreviousOffer: offers[offerKey{trade.ID, trade.Revision - 1}],
			Counterparty:  counterparties[trade.GetCounterpartyID(userID)],
			Chat:          summaries[trade.ChatChannelID],
		}
	}), nil
}
