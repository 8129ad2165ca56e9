package trade

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
)

type Proposal struct {
	// ID comes from the client. Repeating it returns the trade that it created.
	ID uuid.UUID
	// Exactly one of ListingID and PreviousTradeID is set. It determines the other party.
	ListingID       *uuid.UUID
	PreviousTradeID *uuid.UUID
	Terms
}

func (s *Service) ProposeTrade(ctx context.Context, userID uuid.UUID, proposal Proposal) (*View, error) {
	if err := s.expireUserTrades(ctx, userID); err != nil {
		return nil, err
	}
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		origin, err := lockOrigin(tx, userID, proposal)
		if err != nil {
			return err
		}
		var duplicates []Trade
		if err := tx.Where("id = ?", proposal.ID).Find(&duplicates).Error; err != nil {
			return err
		}
		if len(duplicates) == 0 {
			return s.createTrade(tx, origin, proposal)
		}
		if duplicates[0].ProposerID != userID {
			return apperror.NotFound("trade")
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return s.getView(ctx, userID, proposal.ID)
}

// CounterTrade replaces the offer with the given revision. Either party can, its author included.
func (s *Service) CounterTrade(ctx context.Context, userID, tradeID uuid.UUID, revision int, terms Terms) (*View, error) {
	return s.changeTrade(ctx, userID, tradeID, func(tx *database.Tx, trade *Trade, parties Parties) error {
		if err := trade.requireAnswerable(revision); err != nil {
			return err
		}
		if err := s.requireCommitmentAllowed(tx, parties, trade.ID); err != nil {
			return err
		}
		currentOffer, err := getCurrentOffer(tx.DB, trade)
		if err != nil {
			return err
		}
		offer, err := buildOffer(tx.DB, trade, userID, terms, currentOffer.Items, s.clock())
		if err != nil {
			return err
		}
		trade.HasOwnerCountered = trade.HasOwnerCountered || userID == trade.OwnerID
		return s.saveOffer(tx, trade, offer, StateCountered, chat.KindCountered)
	})
}

func (s *Service) createTrade(tx *database.Tx, origin proposalOrigin, proposal Proposal) error {
	parties := origin.parties
	if err := parties.Actor.RequireOnboarded(); err != nil {
		return err
	}
	if err := s.requireCommitmentAllowed(tx, parties, proposal.ID); err != nil {
		return err
	}
	trade := &Trade{
		ID:         proposal.ID,
		ListingID:  origin.listingID,
		ProposerID: parties.Actor.ID,
		OwnerID:    parties.Counterparty.ID,
		CreatedAt:  s.clock(),
	}
	offer, err := buildOffer(tx.DB, trade, trade.ProposerID, proposal.Terms, origin.previousItems, s.clock())
	if err != nil {
		return err
	}
	if trade.ChatChannelID, err = chat.CreateChannel(tx, trade.ProposerID, trade.OwnerID); err != nil {
		return err
	}
	return s.saveOffer(tx, trade, offer, StateProposed, chat.KindProposed)
}

// saveOffer makes offer the trade's current revision.
func (s *Service) saveOffer(tx *database.Tx, trade *Trade, offer *Offer, state State, eventKind chat.Kind) error {
	trade.Revision, trade.MeetAt = offer.Revision, offer.MeetAt
	if err := s.setState(tx, trade, state, eventKind, &offer.AuthorID); err != nil {
		return err
	}
	return tx.Create(offer).Error
}
