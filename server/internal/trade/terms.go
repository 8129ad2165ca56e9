package trade

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/money"
	"trocarta/server/internal/safezone"
)

const (
	maxLinesPerParty = 100
	maxMeetingDelay  = 365 * 24 * time.Hour
)

// Line names either a listing or an owned card. Its copies move from their owner to the other party.
type Line struct {
	ListingID   *uuid.UUID
	OwnedCardID *uuid.UUID
	Quantity    int
}

type Cash struct {
	money.Money
	PayerID uuid.UUID
}

// Terms is an offer as its author submits it.
type Terms struct {
	Lines      []Line
	Cash       *Cash
	SafeZoneID uuid.UUID
	MeetAt     time.Time
}

// buildOffer validates terms and returns the trade's next revision. currentItems are the items of the
// offer that it replaces or repeats. Both parties must be locked.
func buildOffer(db *gorm.DB, trade *Trade, authorID uuid.UUID, terms Terms, currentItems []Item, now time.Time) (*Offer, error) {
	if err := validateMeeting(db, terms, now); err != nil {
		return nil, err
	}
	offer := &Offer{
		TradeID:    trade.ID,
		Revision:   trade.Revision + 1,
		AuthorID:   authorID,
		SafeZoneID: terms.SafeZoneID,
		MeetAt:     terms.MeetAt,
	}
	if terms.Cash != nil {
		if !terms.Cash.Amount.IsPositive() || !trade.hasParty(terms.Cash.PayerID) {
			return nil, apperror.Invalid("cash", "cash needs a positive amount and a payerId that is one of the parties")
		}
		offer.Cash, offer.CashPayerID = money.NewColumns(&terms.Cash.Money), &terms.Cash.PayerID
	}
	resolver, err := newLineResolver(db, trade, authorID, terms.Lines, currentItems)
	if err != nil {
		return nil, err
	}
	for index, line := range terms.Lines {
		item, err := resolver.resolveLine(line)
		if err != nil {
			return nil, err
		}
		item.LineIndex = index
		offer.Items = append(offer.Items, item)
	}
	if err := validateListingModes(offer, resolver.listings); err != nil {
		return nil, err
	}
	return offer, validateSides(offer, trade)
}

func validateMeeting(db *gorm.DB, terms Terms, now time.Time) error {
	if !terms.MeetAt.After(now) {
		return apperror.New(apperror.KindInvalid, "meeting_time_passed", "meetAt is not in the future")
	}
	if terms.MeetAt.After(now.Add(maxMeetingDelay)) {
		return apperror.Invalid("meetAt", "meetAt is more than a year ahead")
	}
	_, err := safezone.GetApprovedZone(db, terms.SafeZoneID)
	return err
}

// validateListingModes holds the author to the modes of the other party's listings. A mode states what
// the listing's owner expects, so it does not bind that owner's own offer.
func validateListingModes(offer *Offer, listings map[uuid.UUID]*listing.Listing) error {
	for _, item := range offer.Items {
		if item.ListingID == nil || item.FromUserID == offer.AuthorID {
			continue
		}
		mode := listings[*item.ListingID].Mode
		if mode == listing.ModeSell && !offer.hasCashFrom(offer.AuthorID) {
			return apperror.New(apperror.KindInvalid, "cash_required", "listing %s has mode sell and needs cash", item.ListingID).
				WithOwnedCardID(item.OwnedCardID)
		}
		if mode == listing.ModeTrade && offer.countItemsFrom(offer.AuthorID) == 0 {
			return apperror.New(apperror.KindInvalid, "cards_required", "listing %s has mode trade and needs cards", item.ListingID).
				WithOwnedCardID(item.OwnedCardID)
		}
	}
	return nil
}

func validateSides(offer *Offer, trade *Trade) error {
	if duplicates := lo.FindDuplicatesBy(offer.Items, func(item Item) uuid.UUID { return item.OwnedCardID }); len(duplicates) > 0 {
		return apperror.Invalid("items", "owned card %s is in more than one line", duplicates[0].OwnedCardID)
	}
	for _, partyID := range []uuid.UUID{trade.ProposerID, trade.OwnerID} {
		lineCount := offer.countItemsFrom(partyID)
		if lineCount == 0 && !offer.hasCashFrom(partyID) {
			return apperror.New(apperror.KindInvalid, "empty_offer", "user %s gives neither cards nor cash", partyID)
		}
		if lineCount > maxLinesPerParty {
			return apperror.Invalid("items", "user %s gives %d lines, expected at most %d", partyID, lineCount, maxLinesPerParty)
		}
	}
	return nil
}
