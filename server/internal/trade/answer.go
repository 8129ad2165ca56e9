package trade

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

// AcceptTrade agrees to the other party's offer with the given revision and reserves both sides' cards.
func (s *Service) AcceptTrade(ctx context.Context, userID, tradeID uuid.UUID, revision int) (*View, error) {
	return s.changeTrade(ctx, userID, tradeID, func(tx *database.Tx, trade *Trade, parties Parties) error {
		if err := trade.requireAnswerable(revision); err != nil {
			return err
		}
		offer, err := getCurrentOffer(tx.DB, trade)
		if err != nil {
			return err
		}
		if offer.AuthorID == userID {
			return apperror.Conflict("own_offer", "only the other party can accept revision %d", revision)
		}
		if !offer.MeetAt.After(s.clock()) {
			return apperror.Conflict("meeting_time_passed", "meetAt is not in the future")
		}
		if err := s.requireCommitmentAllowed(tx, parties, trade.ID); err != nil {
			return err
		}
		if err := requireUnchangedItems(tx.DB, offer.Items); err != nil {
			return err
		}
		if err := s.inventory.ReserveCards(tx, offer.getInventoryLines()); err != nil {
			return err
		}
		trade.scheduleReminder(s.clock())
		return s.setState(tx, trade, StateAccepted, chat.KindAccepted, &userID)
	})
}

// DeclineTrade is the owner's refusal of a trade under negotiation. The proposer cancels instead.
// Repeating it changes nothing.
func (s *Service) DeclineTrade(ctx context.Context, userID, tradeID uuid.UUID) (*View, error) {
	return s.changeTrade(ctx, userID, tradeID, func(tx *database.Tx, trade *Trade, _ Parties) error {
		if userID != trade.OwnerID {
			return apperror.Conflict("invalid_trade_state", "only the user with ownerId can decline")
		}
		if trade.State == StateDeclined {
			return nil
		}
		if err := trade.RequireState(negotiatingStates...); err != nil {
			return err
		}
		return s.closeTrade(tx, trade, StateDeclined, chat.KindDeclined, &userID)
	})
}

// CancelTrade ends an open trade. Cancelling a cancelled trade changes nothing.
func (s *Service) CancelTrade(ctx context.Context, userID, tradeID uuid.UUID) (*View, error) {
	return s.changeTrade(ctx, userID, tradeID, func(tx *database.Tx, trade *Trade, _ Parties) error {
		if trade.State == StateCancelled {
			return nil
		}
		if err := trade.RequireState(openStates...); err != nil {
			return err
		}
		return s.closeTrade(tx, trade, StateCancelled, chat.KindCancelled, &userID)
	})
}

// requireUnchangedItems fails when a card was regraded or its listing was closed after the offer.
func requireUnchangedItems(db *gorm.DB, items []Item) error {
	cards, err := collection.GetCards(db, lo.Map(items, func(item Item, _ int) uuid.UUID { return item.OwnedCardID }))
	if err != nil {
		return err
	}
	for _, item := range items {
		if card := cards[item.OwnedCardID]; card == nil || card.Variant != item.Variant {
			return newCardChangedError(item.OwnedCardID)
		}
	}
	listings, err := listing.GetListings(db, getListingIDs(items))
	if err != nil {
		return err
	}
	for _, source := range listings {
		if err := source.RequireOpen(); err != nil {
			return err
		}
	}
	return nil
}
