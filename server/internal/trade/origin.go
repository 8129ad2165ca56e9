package trade

import (
	"github.com/google/uuid"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

// proposalOrigin is what a proposal inherits from its listing or its previous trade.
type proposalOrigin struct {
	parties   Parties
	listingID *uuid.UUID
	// previousItems are the items of the previous trade's last offer, which the proposal can name again.
	previousItems []Item
}

// lockOrigin locks the proposer and the other party.
func lockOrigin(tx *database.Tx, proposerID uuid.UUID, proposal Proposal) (proposalOrigin, error) {
	if (proposal.ListingID == nil) == (proposal.PreviousTradeID == nil) {
		return proposalOrigin{}, apperror.Invalid("listingId", "a proposal needs exactly one of listingId and previousTradeId")
	}
	if proposal.ListingID != nil {
		return lockListingOrigin(tx, proposerID, *proposal.ListingID)
	}
	return lockTradeOrigin(tx, proposerID, *proposal.PreviousTradeID)
}

func lockListingOrigin(tx *database.Tx, proposerID, listingID uuid.UUID) (proposalOrigin, error) {
	listings, err := listing.GetListings(tx.DB, []uuid.UUID{listingID})
	if err != nil {
		return proposalOrigin{}, err
	}
	source := listings[listingID]
	if source == nil {
		return proposalOrigin{}, apperror.NotFound("listing")
	}
	if source.UserID == proposerID {
		return proposalOrigin{}, apperror.Conflict("own_listing", "listing %s belongs to the proposer", listingID)
	}
	parties, err := lockParties(tx, proposerID, source.UserID)
	return proposalOrigin{parties: parties, listingID: &listingID}, err
}

func lockTradeOrigin(tx *database.Tx, proposerID, previousTradeID uuid.UUID) (proposalOrigin, error) {
	previousTrade, parties, err := LockTrade(tx, proposerID, previousTradeID)
	if err != nil {
		return proposalOrigin{}, err
	}
	if err := previousTrade.RequireState(StateCancelled, StateDeclined, StateExpired); err != nil {
		return proposalOrigin{}, err
	}
	offer, err := getCurrentOffer(tx.DB, previousTrade)
	if err != nil {
		return proposalOrigin{}, err
	}
	return proposalOrigin{parties: parties, listingID: previousTrade.ListingID, previousItems: offer.Items}, nil
}
