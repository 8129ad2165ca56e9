package trade

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/listing"
)

// lineResolver turns the lines that an author submits into items. An author can name their own cards,
// either party's listings, and the other party's cards that the current offer holds.
type lineResolver struct {
	trade    *Trade
	authorID uuid.UUID
	// currentItems is keyed by owned card id.
	currentItems map[uuid.UUID]Item
	listings     map[uuid.UUID]*listing.Listing
	cards        map[uuid.UUID]*collection.OwnedCard
}

func newLineResolver(db *gorm.DB, trade *Trade, authorID uuid.UUID, lines []Line, currentItems []Item) (*lineResolver, error) {
	var listingIDs, cardIDs []uuid.UUID
	for _, line := range lines {
		if (line.ListingID == nil) == (line.OwnedCardID == nil) {
			return nil, apperror.Invalid("items", "a line needs exactly one of listingId and ownedCardId")
		}
		if line.ListingID != nil {
			listingIDs = append(listingIDs, *line.ListingID)
		} else {
			cardIDs = append(cardIDs, *line.OwnedCardID)
		}
	}
	listings, err := listing.GetListings(db, append(listingIDs, getListingIDs(currentItems)...))
	if err != nil {
		return nil, err
	}
	cards, err := collection.GetCards(db, cardIDs)
	if err != nil {
		return nil, err
	}
	return &lineResolver{
		trade:        trade,
		authorID:     authorID,
		currentItems: lo.KeyBy(currentItems, func(item Item) uuid.UUID { return item.OwnedCardID }),
		listings:     listings,
		cards:        cards,
	}, nil
}

func (r *lineResolver) resolveLine(line Line) (Item, error) {
	if line.ListingID != nil {
		return r.resolveListing(*line.ListingID, line.Quantity)
	}
	card := r.cards[*line.OwnedCardID]
	if card != nil && card.UserID == r.authorID {
		return r.resolveOwnCard(card, line.Quantity)
	}
	currentItem, isInOffer := r.currentItems[*line.OwnedCardID]
	if card == nil || !isInOffer {
		return Item{}, apperror.NotFound("owned card")
	}
	if currentItem.ListingID != nil {
		return r.resolveListing(*currentItem.ListingID, line.Quantity)
	}
	// Allowing more copies than their owner offered would reveal how many the owner has.
	if line.Quantity > currentItem.Quantity {
		return Item{}, newQuantityError(card.ID, line.Quantity)
	}
	if card.Variant != currentItem.Variant {
		return Item{}, newCardChangedError(card.ID)
	}
	return buildCardItem(card, line.Quantity)
}

// resolveOwnCard keeps a card on the listing through which it entered the trade, while that is open
// and has the copies.
func (r *lineResolver) resolveOwnCard(card *collection.OwnedCard, quantity int) (Item, error) {
	if listingID := r.currentItems[card.ID].ListingID; listingID != nil {
		if source := r.listings[*listingID]; source.RequireOpen() == nil && quantity <= source.AvailableQty {
			return r.resolveListing(*listingID, quantity)
		}
	}
	return buildCardItem(card, quantity)
}

func (r *lineResolver) resolveListing(listingID uuid.UUID, quantity int) (Item, error) {
	source := r.listings[listingID]
	if source == nil || !r.trade.hasParty(source.UserID) {
		return Item{}, apperror.NotFound("listing")
	}
	if err := source.RequireOpen(); err != nil {
		return Item{}, err
	}
	if quantity > source.AvailableQty {
		return Item{}, newQuantityError(source.OwnedCardID, quantity)
	}
	return Item{
		OwnedCardID: source.OwnedCardID,
		ListingID:   &source.ID,
		FromUserID:  source.UserID,
		Quantity:    quantity,
		Variant:     source.Variant,
		AskPrice:    source.AskPrice,
	}, nil
}

func buildCardItem(card *collection.OwnedCard, quantity int) (Item, error) {
	if quantity > card.GetAvailableQuantity() {
		return Item{}, newQuantityError(card.ID, quantity)
	}
	return Item{OwnedCardID: card.ID, FromUserID: card.UserID, Quantity: quantity, Variant: card.Variant}, nil
}

func getListingIDs(items []Item) []uuid.UUID {
	return lo.FilterMap(items, func(item Item, _ int) (uuid.UUID, bool) { return lo.FromPtr(item.ListingID), item.ListingID != nil })
}

func newQuantityError(ownedCardID uuid.UUID, quantity int) error {
	return apperror.Conflict("insufficient_quantity", "owned card %s has fewer than %d available copies", ownedCardID, quantity).
		WithOwnedCardID(ownedCardID)
}

func newCardChangedError(ownedCardID uuid.UUID) error {
	return apperror.Conflict("card_changed", "owned card %s is no longer what the offer shows", ownedCardID).
		WithOwnedCardID(ownedCardID)
}
