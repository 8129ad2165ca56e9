package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/events"
)

// ReductionHook runs after the commit of an edit that lowered or regraded a card of userID, or
// changed one of their listings. Open proposals may then be impossible to meet.
type ReductionHook func(ctx context.Context, userID uuid.UUID)

// Inventory changes owned cards together with their listings, inside the caller's transaction.
// The caller has locked the owner of every card.
type Inventory struct {
	publisher *events.Publisher
	clock     database.Clock
}

func NewInventory(publisher *events.Publisher, clock database.Clock) *Inventory {
	return &Inventory{publisher: publisher, clock: clock}
}

// Line is copies of one owned card in a trade. ListingID is set when they come from its listing.
type Line struct {
	OwnedCardID uuid.UUID
	ListingID   *uuid.UUID
	Quantity    int
}

// SaveChanges saves changes, and makes the listings of the changed cards shrink, close or follow a regrade.
func (i *Inventory) SaveChanges(tx *database.Tx, changes *collection.Changeset) error {
	return i.saveChanges(tx, changes, nil)
}

// ReserveCards holds copies for an accepted trade. It fails with insufficient_quantity when a card or
// a listing has fewer available than its lines add up to.
func (i *Inventory) ReserveCards(tx *database.Tx, lines []Line) error {
	stock, err := loadStock(tx, lines)
	if err != nil {
		return err
	}
	for _, line := range lines {
		card, listing := stock.adjustReservation(line, line.Quantity)
		if card.ReservedQty > card.Quantity || listing != nil && listing.ReservedQty > listing.Quantity {
			return apperror.Conflict("insufficient_quantity", "owned card %s has fewer than %d copies available", card.ID, line.Quantity)
		}
	}
	return i.saveChanges(tx, stock.changes, stock.listings)
}

// ReleaseCards undoes ReserveCards.
func (i *Inventory) ReleaseCards(tx *database.Tx, lines []Line) error {
	stock, err := loadStock(tx, lines)
	if err != nil {
		return err
	}
	for _, line := range lines {
		stock.adjustReservation(line, -line.Quantity)
	}
	return i.saveChanges(tx, stock.changes, stock.listings)
}

// TransferCards moves the reserved copies of each line from its owner to the other of the two users.
func (i *Inventory) TransferCards(tx *database.Tx, lines []Line, firstUserID, secondUserID uuid.UUID) error {
	stock, err := loadStock(tx, lines)
	if err != nil {
		return err
	}
	receiverIDs := map[uuid.UUID]uuid.UUID{firstUserID: secondUserID, secondUserID: firstUserID}
	var receipts []collection.Receipt
	for _, line := range lines {
		card, listing := stock.adjustReservation(line, -line.Quantity)
		stock.changes.MoveCopies(card, -line.Quantity)
		if listing != nil {
			listing.Quantity -= line.Quantity
		}
		receipts = append(receipts, collection.Receipt{UserID: receiverIDs[card.UserID], Variant: card.Variant, Quantity: line.Quantity})
	}
	if err := stock.changes.ReceiveCopies(tx.DB, receipts, i.clock()); err != nil {
		return err
	}
	return i.saveChanges(tx, stock.changes, stock.listings)
}

// saveChanges writes a listing of changedListings in place of its stored row.
func (i *Inventory) saveChanges(tx *database.Tx, changes *collection.Changeset, changedListings map[uuid.UUID]*Listing) error {
	if err := changes.Save(tx, i.publisher); err != nil {
		return err
	}
	listings, err := listOpenListings(tx.DB, lo.Keys(changes.GetCards()))
	if err != nil {
		return err
	}
	for index, listing := range listings {
		listings[index] = lo.ValueOr(changedListings, listing.ID, listing)
	}
	return updateListings(tx, listings, changes.GetCards())
}

// tradeStock holds the rows that a trade's lines name.
type tradeStock struct {
	cards    map[uuid.UUID]*collection.OwnedCard
	listings map[uuid.UUID]*Listing
	changes  *collection.Changeset
}

func loadStock(tx *database.Tx, lines []Line) (*tradeStock, error) {
	cards, err := collection.GetCards(tx.DB, lo.Map(lines, func(line Line, _ int) uuid.UUID { return line.OwnedCardID }))
	if err != nil {
		return nil, err
	}
	listings, err := GetListings(tx.DB, lo.FilterMap(lines, func(line Line, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(line.ListingID), line.ListingID != nil
	}))
	if err != nil {
		return nil, err
	}
	for _, line := range lines {
		if cards[line.OwnedCardID] == nil {
			return nil, fmt.Errorf("owned card %s does not exist", line.OwnedCardID)
		}
		if line.ListingID != nil && lo.FromPtr(listings[*line.ListingID]).OwnedCardID != line.OwnedCardID {
			return nil, fmt.Errorf("listing %s does not list owned card %s", line.ListingID, line.OwnedCardID)
		}
	}
	return &tradeStock{cards: cards, listings: listings, changes: collection.NewChangeset()}, nil
}

// adjustReservation returns the line's card, and its listing or nil, with quantityDelta more copies reserved.
func (s *tradeStock) adjustReservation(line Line, quantityDelta int) (*collection.OwnedCard, *Listing) {
	card := s.cards[line.OwnedCardID]
	card.ReservedQty += quantityDelta
	s.changes.PutCard(card)
	if line.ListingID == nil {
		return card, nil
	}
	listing := s.listings[*line.ListingID]
	listing.ReservedQty += quantityDelta
	return card, listing
}
