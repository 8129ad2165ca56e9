package collection

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// CardMovement logs a change of quantity that is not an edit, such as one side of a trade.
// Creating a row logs none: no edit of a row can be older than the row.
type CardMovement struct {
	ID            int64
	OwnedCardID   uuid.UUID
	Version       int64
	QuantityDelta int
}

// Receipt is copies that a user gains without an edit.
type Receipt struct {
	UserID  uuid.UUID
	Variant Variant
	// Quantity is at most MaxQuantity.
	Quantity int
}

type mergeKey struct {
	userID  uuid.UUID
	variant Variant
}

// ListMovements returns the movements of each card in cardIDs.
func ListMovements(db *gorm.DB, cardIDs []uuid.UUID) (map[uuid.UUID][]CardMovement, error) {
	var movements []CardMovement
	err := db.Where("owned_card_id IN ?", cardIDs).Find(&movements).Error
	return lo.GroupBy(movements, func(movement CardMovement) uuid.UUID { return movement.OwnedCardID }), err
}

// MoveCopies changes the card's quantity by quantityDelta and logs the movement.
func (c *Changeset) MoveCopies(card *OwnedCard, quantityDelta int) {
	card.Quantity += quantityDelta
	c.PutCard(card)
	c.movements = append(c.movements, CardMovement{OwnedCardID: card.ID, QuantityDelta: quantityDelta})
}

// ReceiveCopies merges each receipt into a row of the same variant that is not full: an Unfiled one
// first, else the oldest. Copies that find no row, or exceed MaxQuantity, become a new Unfiled row.
func (c *Changeset) ReceiveCopies(db *gorm.DB, receipts []Receipt, now time.Time) error {
	candidates, err := c.listMergeCandidates(db, receipts)
	if err != nil {
		return err
	}
	for _, receipt := range receipts {
		key := mergeKey{receipt.UserID, receipt.Variant}
		remainingQuantity := receipt.Quantity
		if target, isFound := lo.Find(candidates[key], canReceiveCopies); isFound {
			mergedQuantity := min(remainingQuantity, MaxQuantity-target.Quantity)
			c.MoveCopies(target, mergedQuantity)
			remainingQuantity -= mergedQuantity
		}
		if remainingQuantity > 0 {
			card := &OwnedCard{ID: uuid.New(), UserID: receipt.UserID, Variant: receipt.Variant, Quantity: remainingQuantity, CreatedAt: now}
			c.PutCard(card)
			candidates[key] = append([]*OwnedCard{card}, candidates[key]...)
		}
	}
	return nil
}

func canReceiveCopies(card *OwnedCard) bool {
	return !card.IsTombstone() && card.Quantity < MaxQuantity
}

// listMergeCandidates returns the receivers' rows in order of preference, with their unsaved changes.
func (c *Changeset) listMergeCandidates(db *gorm.DB, receipts []Receipt) (map[mergeKey][]*OwnedCard, error) {
	userIDs := lo.UniqMap(receipts, func(receipt Receipt, _ int) uuid.UUID { return receipt.UserID })
	catalogCardIDs := lo.UniqMap(receipts, func(receipt Receipt, _ int) string { return receipt.Variant.CatalogCardID })
	var cards []*OwnedCard
	err := db.Where("user_id IN ? AND catalog_card_id IN ? AND quantity > 0", userIDs, catalogCardIDs).
		Order("folder_id IS NOT NULL, created_at, id").Find(&cards).Error
	return lo.GroupByMap(cards, func(card *OwnedCard) (mergeKey, *OwnedCard) {
		return mergeKey{card.UserID, card.Variant}, lo.ValueOr(c.cards, card.ID, card)
	}), err
}
