package trade

import (
	"context"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
	"trocarta/server/internal/events"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/notification"
)

type Service struct {
	db            *gorm.DB
	inventory     *listing.Inventory
	chats         *chat.Service
	notifications *notification.Service
	publisher     *events.Publisher
	clock         database.Clock
	logger        *slog.Logger
}

func NewService(db *gorm.DB, inventory *listing.Inventory, chats *chat.Service, notifications *notification.Service, publisher *events.Publisher, clock database.Clock, logger *slog.Logger) *Service {
	return &Service{db: db, inventory: inventory, chats: chats, notifications: notifications, publisher: publisher, clock: clock, logger: logger}
}

// Parties are a trade's two users, both locked, as seen by the one who acts.
type Parties struct {
	Actor        *account.User
	Counterparty *account.User
}

// LockTrade locks both parties of one of userID's trades and returns the trade as it is under that lock.
func LockTrade(tx *database.Tx, userID, tradeID uuid.UUID) (*Trade, Parties, error) {
	trade, err := getUserTrade(tx.DB, userID, tradeID)
	if err != nil {
		return nil, Parties{}, err
	}
	parties, err := lockParties(tx, userID, trade.GetCounterpartyID(userID))
	if err != nil {
		return nil, Parties{}, err
	}
	trade, err = getUserTrade(tx.DB, userID, tradeID)
	return trade, parties, err
}

func lockParties(tx *database.Tx, actorID, counterpartyID uuid.UUID) (Parties, error) {
	users, err := account.LockUsers(tx, actorID, counterpartyID)
	if err != nil {
		return Parties{}, err
	}
	if !users[actorID].IsActive() {
		return Parties{}, apperror.Unauthorized("the account is suspended or deleted")
	}
	return Parties{Actor: users[actorID], Counterparty: users[counterpartyID]}, nil
}

// requireContactAllowed guards the actions that advance a trade. Ending one is always allowed.
func (p Parties) requireContactAllowed(db *gorm.DB) error {
	if !p.Counterparty.IsActive() {
		return apperror.Conflict("listing_unavailable", "the other party's account is suspended or deleted")
	}
	return account.RequireNotBlocked(db, p.Actor.ID, p.Counterparty.ID)
}

// changeTrade runs one action of userID under the parties' lock and returns the resulting view.
func (s *Service) changeTrade(ctx context.Context, userID, tradeID uuid.UUID, action func(*database.Tx, *Trade, Parties) error) (*View, error) {
	if err := s.expireUserTrades(ctx, userID); err != nil {
		return nil, err
	}
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		trade, parties, err := LockTrade(tx, userID, tradeID)
		if err != nil {
			return err
		}
		return action(tx, trade, parties)
	})
	if err != nil {
		return nil, err
	}
	return s.getView(ctx, userID, tradeID)
}

// saveTrade stores the trade and tells both parties once it has committed.
func (s *Service) saveTrade(tx *database.Tx, trade *Trade) error {
	s.publisher.PublishAfterCommit(tx, events.Event{
		Kind:         events.KindTradeChanged,
		RecipientIDs: []uuid.UUID{trade.ProposerID, trade.OwnerID},
		SubjectID:    trade.ID,
	})
	return tx.Save(trade).Error
}

// setState saves the trade in state, records eventKind in its chat and notifies of it.
// actorID is nil when the server acts.
func (s *Service) setState(tx *database.Tx, trade *Trade, state State, eventKind chat.Kind, actorID *uuid.UUID) error {
	trade.State = state
	if err := s.saveTrade(tx, trade); err != nil {
		return err
	}
	if err := s.chats.AddTradeEvent(tx, trade.ChatChannelID, eventKind, actorID); err != nil {
		return err
	}
	return s.notifyOfEvent(tx, trade, eventKind, actorID)
}

// closeTrade ends an open trade without a handover and releases what it reserved.
func (s *Service) closeTrade(tx *database.Tx, trade *Trade, state State, eventKind chat.Kind, actorID *uuid.UUID) error {
	if slices.Contains(reservingStates, trade.State) {
		offer, err := getCurrentOffer(tx.DB, trade)
		if err != nil {
			return err
		}
		if err := s.inventory.ReleaseCards(tx, offer.getInventoryLines()); err != nil {
			return err
		}
	}
	return s.setState(tx, trade, state, eventKind, actorID)
}
