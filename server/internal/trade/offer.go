package trade

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/collection"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/money"
	"trocarta/server/internal/safezone"
)

// Offer is one revision of a trade's terms. It never changes once stored.
type Offer struct {
	TradeID     uuid.UUID `gorm:"primaryKey"`
	Revision    int       `gorm:"primaryKey;autoIncrement:false"`
	AuthorID    uuid.UUID
	Items       []Item        `gorm:"foreignKey:TradeID,Revision;references:TradeID,Revision"`
	Cash        money.Columns `gorm:"embedded;embeddedPrefix:cash_"`
	CashPayerID *uuid.UUID
	SafeZoneID  uuid.UUID
	SafeZone    *safezone.Zone
	MeetAt      time.Time
	CreatedAt   time.Time
}

func (Offer) TableName() string { return "trade_offers" }

// Item is one line of an offer. It copies the card's variant and asking price, so that the history
// survives later edits.
type Item struct {
	TradeID     uuid.UUID `gorm:"primaryKey"`
	Revision    int       `gorm:"primaryKey;autoIncrement:false"`
	OwnedCardID uuid.UUID `gorm:"primaryKey"`
	LineIndex   int
	// ListingID is nil when the copies do not come from a listing.
	ListingID  *uuid.UUID
	FromUserID uuid.UUID
	Quantity   int
	Variant    collection.Variant `gorm:"embedded"`
	AskPrice   money.Columns      `gorm:"embedded;embeddedPrefix:ask_price_"`
}

func (Item) TableName() string { return "trade_items" }

func (o *Offer) countItemsFrom(userID uuid.UUID) int {
	return lo.CountBy(o.Items, func(item Item) bool { return item.FromUserID == userID })
}

func (o *Offer) hasCashFrom(userID uuid.UUID) bool {
	return o.CashPayerID != nil && *o.CashPayerID == userID
}

func (o *Offer) getInventoryLines() []listing.Line {
	return lo.Map(o.Items, func(item Item, _ int) listing.Line {
		return listing.Line{OwnedCardID: item.OwnedCardID, ListingID: item.ListingID, Quantity: item.Quantity}
	})
}

type offerKey struct {
	tradeID  uuid.UUID
	revision int
}

// getOffers returns the offers with their items and safe zone, in three queries.
func getOffers(db *gorm.DB, keys []offerKey) (map[offerKey]*Offer, error) {
	keyValues := lo.Map(keys, func(key offerKey, _ int) []any { return []any{key.tradeID, key.revision} })
	var offers []*Offer
	err := db.Preload("SafeZone").
		Preload("Items", func(items *gorm.DB) *gorm.DB { return items.Order("line_index") }).
		Where("(trade_id, revision) IN ?", keyValues).Find(&offers).Error
	return lo.KeyBy(offers, func(offer *Offer) offerKey { return offerKey{offer.TradeID, offer.Revision} }), err
}

func getCurrentOffer(db *gorm.DB, trade *Trade) (*Offer, error) {
	key := offerKey{trade.ID, trade.Revision}
	offers, err := getOffers(db, []offerKey{key})
	return offers[key], err
}
