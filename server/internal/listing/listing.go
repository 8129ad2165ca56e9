// Package listing publishes owned cards, keeps each listing consistent with its card, and finds the
// listings near a user.
package listing

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/money"
)

type Mode string

const (
	ModeTrade  Mode = "trade"
	ModeSell   Mode = "sell"
	ModeEither Mode = "either"
)

type State string

const (
	StateActive State = "active"
	// StateReserved means that accepted trades hold every copy that the listing could offer.
	StateReserved State = "reserved"
	// StateClosed is final. A closed listing has Quantity 0.
	StateClosed State = "closed"
)

// Listing offers copies of one owned card. A card has at most one open listing.
type Listing struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	OwnedCardID uuid.UUID
	Mode        Mode
	State       State
	// Quantity includes ReservedQty.
	Quantity    int
	ReservedQty int
	// AvailableQty is how many copies a new proposal can request.
	AvailableQty int
	// IsWithdrawn means that the owner closed the listing. It then holds only its reserved copies.
	IsWithdrawn bool
	// RemovedAt is when the moderator withdrew the listing, which its owner cannot undo.
	RemovedAt *time.Time
	// AskPrice is for one copy.
	AskPrice       money.Columns `gorm:"embedded;embeddedPrefix:ask_price_"`
	Note           string
	BoostRequested bool
	// Boosted is BoostRequested while the owner is Pro.
	Boosted   bool
	CreatedAt time.Time
	Position  geo.Point `gorm:"embedded"`
	Cell      int
	collection.Variant
	CatalogColumns
}

// CatalogColumns repeats the catalog card's fields that Explore filters by.
type CatalogColumns struct {
	GameID  string
	SetCode string
	NameKey string
}

// alignWithCard derives the variant, the quantities and the state from the listed card.
func (l *Listing) alignWithCard(card *collection.OwnedCard) {
	l.Variant = card.Variant
	if l.IsWithdrawn {
		l.Quantity = l.ReservedQty
	}
	l.Quantity = min(l.Quantity, card.Quantity)
	l.AvailableQty = min(l.Quantity-l.ReservedQty, card.GetAvailableQuantity())
	switch {
	case l.Quantity == 0:
		l.State = StateClosed
	case l.AvailableQty == 0:
		l.State = StateReserved
	default:
		l.State = StateActive
	}
}

// GetListings returns the listings of any user by id, closed ones included. An unknown id is absent.
func GetListings(db *gorm.DB, listingIDs []uuid.UUID) (map[uuid.UUID]*Listing, error) {
	var listings []*Listing
	err := db.Where("id = ANY(?)", database.NewUUIDArray(listingIDs)).Find(&listings).Error
	return lo.KeyBy(listings, func(listing *Listing) uuid.UUID { return listing.ID }), err
}

// CountOpenListings returns the number of active and reserved listings, which count toward the free limit.
func CountOpenListings(db *gorm.DB, userID uuid.UUID) (int, error) {
	return database.CountRows(selectOpenListings(db).Where("user_id = ?", userID))
}

// MoveListings puts all listings of the locked user at the center of their home region. Closed ones
// move too, so that none keeps a former address.
func MoveListings(tx *database.Tx, userID uuid.UUID, center geo.Point) error {
	position := center.Round()
	return tx.Exec("UPDATE listings SET lat = ?, lng = ?, cell = ? WHERE user_id = ?",
		position.Lat, position.Lng, GetCell(position), userID).Error
}

// selectOpenListings spells the state as a literal, which lets a prepared statement use the partial indexes.
func selectOpenListings(db *gorm.DB) *gorm.DB {
	return db.Model(&Listing{}).Where("state <> 'closed'")
}

func selectActiveListings(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Model(&Listing{}).Where("user_id = ? AND state = 'active'", ownerID)
}

func getOwnListing(db *gorm.DB, userID, listingID uuid.UUID) (*Listing, error) {
	return database.TakeRow[Listing](db.Where("id = ? AND user_id = ?", listingID, userID), "listing")
}

// RequireOpen fails when the listing is closed or removed.
func (l *Listing) RequireOpen() error {
	if l.State == StateClosed || l.RemovedAt != nil {
		return apperror.Conflict("listing_unavailable", "listing %s is closed", l.ID).WithOwnedCardID(l.OwnedCardID)
	}
	return nil
}

func requireAvailable(card *collection.OwnedCard, quantity int) error {
	if quantity > card.GetAvailableQuantity() {
		return apperror.Conflict("insufficient_quantity", "quantity %d exceeds the %d available copies", quantity, card.GetAvailableQuantity())
	}
	return nil
}
